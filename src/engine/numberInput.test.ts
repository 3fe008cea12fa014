import * as fc from 'fast-check';

import { formatMoney, formatNumber } from './format';
import { parseAmount, parseMoney } from './numberInput';

const LOCALES = [
  'en-US en-GB en-IN en-SE en-DK de-DE de-AT de-CH fr-FR fr-CH',
  'es-ES pt-BR sv-SE pl-PL ja-JP ko-KR ar-EG ar-KW fa-IR he-IL',
].flatMap((locales) => locales.split(' '));

describe('parseMoney', () => {
  it.each([
    ['249,50', 'EUR', 'de-DE', 24950],
    ['249,50', 'EUR', 'en-US', 24950],
    ['19.99', 'USD', 'en-US', 1999],
    ['$1,200', 'USD', 'en-US', 120000],
    ['1.200,00 €', 'EUR', 'de-DE', 120000],
    ['1.200,00 €', 'EUR', 'en-US', 120000],
    ['1.200', 'EUR', 'de-DE', 120000],
    ['€1,200', 'EUR', 'en-SE', 120000],
    ['85,125', 'KWD', 'fr-CH', 85125],
    ['1.200', 'USD', 'en-US', 120],
    ['1 250,5', 'EUR', 'fr-FR', 125050],
    ["CHF 1'200.–", 'CHF', 'de-CH', 120000],
    ['1,00,000', 'INR', 'en-IN', 10000000],
    [' 240 usd ', 'USD', 'en-US', 24000],
    ['$.50', 'USD', 'en-US', 50],
    ['240.', 'USD', 'en-US', 24000],
    ['0', 'USD', 'en-US', 0],
    ['45000', 'JPY', 'en-US', 45000],
    ['４５０００', 'JPY', 'ja-JP', 45000],
    ['85.125', 'KWD', 'en-US', 85125],
    ['240', 'USD', 'en-US', 24000],
  ])('parses "%s" %s in %s as %d minor units', (text, currency, locale, expected) => {
    expect(parseMoney(text, { currency, locale })).toBe(expected);
  });

  it.each(['', '$', '-5', '$-5', 'abc', '1k', '1e3', '1.2.3', '12,34,5', '20 20', '1.999', '2+2'])(
    'rejects "%s"',
    (text) => {
      expect(parseMoney(text, { currency: 'USD', locale: 'en-US' })).toBeNull();
    },
  );

  it('rejects a fraction in a currency without minor units', () => {
    expect(parseMoney('450.5', { currency: 'JPY', locale: 'en-US' })).toBeNull();
  });

  it('returns the value that formatMoney formatted', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 99_999_999 }),
        fc.constantFrom('USD', 'EUR', 'GBP', 'JPY', 'KWD', 'CHF', 'SEK', 'BRL', 'AED', 'XOF'),
        fc.constantFrom(...LOCALES),
        (cents, currency, locale) => {
          const text = formatMoney({ cents, currency }, locale);
          expect(parseMoney(text, { currency, locale })).toBe(cents);
        },
      ),
      { numRuns: 3000 },
    );
  });
});

describe('parseAmount', () => {
  it.each([
    ['0,5', 'de-DE', 0.5],
    ['0,5', 'en-US', 0.5],
    ['.5', 'de-DE', 0.5],
    ['0,125', 'en-US', 0.125],
    ['1,125', 'en-US', 1125],
    ['1,125', 'de-DE', 1.125],
    [' 20 ', 'en-US', 20],
  ])('parses "%s" in %s as %d', (text, locale, expected) => {
    expect(parseAmount(text, { locale })).toBe(expected);
  });

  it.each(['', '.', '-1', '0.1234', '1/2', 'twenty'])('rejects "%s"', (text) => {
    expect(parseAmount(text, { locale: 'en-US' })).toBeNull();
  });

  it('returns the value that formatNumber formatted', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 9_999_000 }),
        fc.constantFrom(...LOCALES),
        (thousandths, locale) => {
          const amount = thousandths / 1000;
          expect(parseAmount(formatNumber(amount, locale), { locale })).toBe(amount);
        },
      ),
      { numRuns: 2000 },
    );
  });
});
