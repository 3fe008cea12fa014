import * as fc from 'fast-check';

import { isReceiptUsable } from './isReceiptUsable';
import { parseReceipt } from './parseReceipt';

const OPTIONS = { locale: 'en-US', today: '2027-01-10' };
const EMPTY_RECEIPT = {
  date: null,
  providerName: null,
  currency: null,
  totalCents: null,
  items: [],
};

describe('parseReceipt', () => {
  it('reads every field of a clear receipt', () => {
    const lines = [
      'Larkspur Aesthetics',
      'Nov 14, 2026',
      'Botox - Forehead 20 units $240.00',
      'Lot #: C8841C3 Exp: 04/2028',
      'Total $240.00',
    ];

    expect(parseReceipt(lines, OPTIONS)).toEqual({
      date: '2026-11-14',
      providerName: 'Larkspur Aesthetics',
      currency: 'USD',
      totalCents: 24000,
      items: [
        {
          productId: 'botox',
          amount: 20,
          unitType: 'units',
          priceCents: 24000,
          lotNumber: 'C8841C3',
          zoneIds: ['forehead'],
        },
      ],
    });
  });

  it.each([
    ['no lines', []],
    ['arbitrary text', ['Shopping List', 'milk', 'eggs']],
    ['a price list', ['Price list', 'Botox 3 areas $300', 'Juvederm 1 mL $650']],
    ['an estimate', ['Estimate 11/14/2026', 'Botox 20 units $240.00', 'Total $240.00']],
  ])('returns an empty result for %s', (_, lines) => {
    expect(parseReceipt(lines, OPTIONS)).toEqual(EMPTY_RECEIPT);
  });

  it('does not read "please quote" as the title of a quote', () => {
    const lines = ['Please quote invoice number', 'Total $240.00'];

    expect(parseReceipt(lines, OPTIONS).totalCents).toBe(24000);
  });

  it('reads 500 lines', () => {
    expect(parseReceipt(Array(500).fill('Total $5.00'), OPTIONS).totalCents).toBe(500);
  });

  it('returns an empty result for 501 lines', () => {
    expect(parseReceipt(Array(501).fill('Total $5.00'), OPTIONS)).toEqual(EMPTY_RECEIPT);
  });

  it('reads 50,000 characters', () => {
    expect(parseReceipt(['Total $5.00', 'a'.repeat(49_989)], OPTIONS).totalCents).toBe(500);
  });

  it('returns an empty result for 50,001 characters', () => {
    expect(parseReceipt(['Total $5.00', 'a'.repeat(49_990)], OPTIONS)).toEqual(EMPTY_RECEIPT);
  });
});

describe('parseReceipt on generated text', () => {
  const RECEIPT_WORDS = [
    'Botox|Juvederm Ultra|Sculptra|filler|units|ml|syringe|half|x|@|per unit|$|€|¥|-|(|)|%',
    'Total|Subtotal|Tip|Discount|Deposit|Cash|Change|Balance due|Date|Lot|Dr|Clinic|Provider:',
    'forehead|Nov|Item Qty Price',
  ].flatMap((words) => words.split('|'));
  const word = fc.oneof(
    fc.constantFrom(...RECEIPT_WORDS),
    fc.constantFrom(...RECEIPT_WORDS),
    fc.nat(30).map(String),
    fc.nat().map(String),
    fc.nat(200_000).map((cents) => (cents / 100).toFixed(2)),
    fc
      .tuple(fc.nat(32), fc.nat(32), fc.integer({ min: 1980, max: 2040 }))
      .map((parts) => parts.join('/')),
  );
  const line = fc.oneof(
    { weight: 5, arbitrary: fc.array(word, { maxLength: 7 }).map((words) => words.join(' ')) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
  const receipts = fc.sample(
    fc.tuple(
      fc.array(line, { maxLength: 12 }),
      fc.constantFrom('en-US', 'de-DE', 'ja-JP', 'ar-KW', 'en'),
    ),
    3000,
  );
  const parseAll = () =>
    receipts.map(([lines, locale]) => parseReceipt(lines, { ...OPTIONS, locale }));

  it('never throws', () => {
    expect(parseAll).not.toThrow();
  });

  it('never gives a future date', () => {
    const dates = parseAll().flatMap(({ date }) => date ?? []);

    expect(dates.length).toBeGreaterThan(500);
    expect(dates.filter((date) => date > '2027-01-10')).toEqual([]);
  });

  it('gives only non-negative integer prices', () => {
    const prices = parseAll()
      .flatMap(({ totalCents, items }) => [totalCents, ...items.map((item) => item.priceCents)])
      .filter((cents) => cents !== null);

    expect(prices.length).toBeGreaterThan(500);
    expect(prices.filter((cents) => !Number.isSafeInteger(cents) || cents < 0)).toEqual([]);
  });
});

describe('isReceiptUsable', () => {
  it('rejects a provider name alone', () => {
    expect(isReceiptUsable({ ...EMPTY_RECEIPT, providerName: 'Shopping List' })).toBe(false);
  });

  it('accepts a date alone', () => {
    expect(isReceiptUsable({ ...EMPTY_RECEIPT, date: '2026-11-14' })).toBe(true);
  });

  it('accepts a total of zero', () => {
    expect(isReceiptUsable({ ...EMPTY_RECEIPT, totalCents: 0 })).toBe(true);
  });
});
