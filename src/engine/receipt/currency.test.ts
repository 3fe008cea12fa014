import { parseReceipt } from './parseReceipt';

describe('receipt currency', () => {
  it.each([
    ['Total £50.00', 'en-US', 'GBP'],
    ['Total $50.00', 'en-CA', 'CAD'],
    ['Total $50.00', 'en-GB', 'USD'],
    ['Total A$50.00', 'en-US', 'AUD'],
    ['Total $50.00 CAD', 'en-US', 'CAD'],
    ['Vitamin A $5.00 Total $50.00', 'en-US', 'USD'],
    ['Total 50,00', 'de-DE', 'EUR'],
    ['Total 50.00', 'de-CH', 'CHF'],
    ['Total 50.00', 'en', null],
  ])('of "%s" in %s is %s', (line, locale, expected) => {
    expect(parseReceipt([line], { locale, today: '2027-01-10' }).currency).toBe(expected);
  });
});
