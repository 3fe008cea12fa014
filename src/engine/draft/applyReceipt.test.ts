import { buildDraft } from '../../../test/buildDraft';
import { buildProductIndex } from '../products';
import { applyReceipt } from './applyReceipt';

const CONTEXT = {
  locale: 'en-US',
  products: buildProductIndex([]),
  providers: [],
  createId: () => 'new',
};

function scanReceipt(draft, { items = [], ...fields }) {
  const itemDefaults = { productId: 'botox', amount: 30, unitType: 'units', priceCents: 36000 };
  const receipt = {
    date: null,
    providerName: null,
    currency: 'USD',
    totalCents: null,
    items: items.map((item) => ({ ...itemDefaults, lotNumber: null, zoneIds: [], ...item })),
    ...fields,
  };
  return applyReceipt(draft, receipt, CONTEXT);
}

it('gives each zone of a line an equal share', () => {
  const items = [{ zoneIds: ['browL', 'browR', 'forehead'] }];

  expect(scanReceipt(buildDraft({ rows: [] }), { items }).rows).toMatchObject([
    { zoneIds: ['forehead'], amountText: '10', priceText: '$120' },
    { zoneIds: ['browL', 'browR'], amountText: '20', priceText: '$240' },
  ]);
});

it('keeps rows and notes that the receipt does not mention', () => {
  const draft = scanReceipt(buildDraft({ notes: 'Typed' }), { items: [{ zoneIds: ['chin'] }] });

  expect(draft).toMatchObject({
    notes: 'Typed',
    rows: [{ zoneIds: ['forehead'], amountText: '20' }, { zoneIds: ['chin'] }],
  });
});

it('replaces the row of a zone that the receipt names', () => {
  const { rows } = scanReceipt(buildDraft(), { items: [{ zoneIds: ['forehead'] }] });

  expect(rows).toMatchObject([{ zoneIds: ['forehead'], amountText: '30' }]);
});

it('leaves a second line for the same zone unassigned', () => {
  const items = [{ zoneIds: ['lips'] }, { zoneIds: ['lips'], productId: 'juvederm' }];

  const { rows } = scanReceipt(buildDraft({ rows: [] }), { items });

  expect(rows.map((row) => row.zoneIds)).toEqual([['lips'], []]);
});

it('omits an amount whose unit does not fit the product', () => {
  const { rows } = scanReceipt(buildDraft({ rows: [] }), { items: [{ unitType: 'mL' }] });

  expect(rows).toMatchObject([{ amountText: '', unitType: 'units' }]);
});

it('reads a total without a currency in the currency of the draft', () => {
  const draft = buildDraft({ currency: 'JPY', rows: [] });

  expect(scanReceipt(draft, { currency: null, totalCents: 4500000 }).totalText).toBe('¥45,000');
});

it('keeps a typed lot number that the receipt does not state', () => {
  const draft = buildDraft({ rows: [{ lotNumber: 'C123' }] });

  expect(scanReceipt(draft, { items: [{ zoneIds: ['forehead'] }] }).rows[0].lotNumber).toBe('C123');
});

it.each([
  ['total', { totalText: '240' }],
  ['perUnit', { rateTexts: { botox_units: '12' } }],
])('keeps the price of a row typed in %s mode when a priced line is added', (priceMode, fields) => {
  const draft = buildDraft({ priceMode, rows: [{ priceText: '' }], ...fields });

  const { rows } = scanReceipt(draft, { items: [{ zoneIds: ['chin'] }] });

  expect(rows.map((row) => row.priceText)).toEqual(['$240', '$360']);
});

it('keeps the date of an earlier scan marked when a second scan gives only a total', () => {
  const draft = scanReceipt(buildDraft(), { date: '2027-01-05' });

  expect(scanReceipt(draft, { totalCents: 24000 }).scanned.date).toBe('2027-01-05');
});
