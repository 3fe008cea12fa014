import { parseReceipt } from './parseReceipt';

function parseTotal(lines: string[]): number | null {
  return parseReceipt(lines, { locale: 'en-US', today: '2027-01-10' }).totalCents;
}

describe('receipt total', () => {
  it.each([
    ['includes tax', ['Subtotal 400.00', 'Tax 100.00', 'Total 500.00']],
    ['follows a discount', ['Total 550.00', 'Discount -50.00', 'Amount due 500.00']],
    ['excludes a tip above it', ['Subtotal 500.00', 'Tip 75.00', 'Total 575.00']],
    ['excludes a tip below it', ['Total 500.00', 'Tip 75.00', 'Total 575.00']],
    ['includes a deducted deposit', ['Subtotal 500.00', 'Deposit -50.00', 'Total 450.00']],
    ['is not the balance', ['Total 500.00', 'Visa 300.00', 'Total due 200.00']],
    ['is not the cash tendered', ['Cash 600.00', 'Change 100.00']],
    ['is not a total of savings', ['Total 500.00', 'Total savings 20.00']],
    ['is not a total of tax', ['Total incl. GST 500.00', 'Total GST 45.45']],
    ['is not in the tax table', ['Total 500.00', 'VAT summary', 'Total 416.67 83.33']],
    ['is not in a tip guide', ['Total 500.00', 'Suggested tip', '15% 75.00 Total 575.00']],
    ['can be on the row below its label', ['Total', '$500.00']],
    ['can be a bare integer', ['Total 500']],
    ['can be an unlabelled sum', ['Botox $200.00', 'Peel $300.00', 'Altogether $500.00']],
    ['can have a misread label', ['T0TA1 $5OO.00']],
  ])('%s', (_, lines) => {
    expect(parseTotal(lines)).toBe(50000);
  });

  it.each(['$1,250.00', '1.250,00 €', '1 250,00 €', "CHF 1'250.00", '1.250 €', '$1, 250 00'])(
    'reads %s in any locale',
    (text) => {
      const receipt = parseReceipt([`Total ${text}`], { locale: 'en-US', today: '2027-01-10' });

      expect(receipt.totalCents).toBe(125000);
    },
  );

  it.each([
    ['Rp 1,250,000.00', 125_000_000],
    ['1.250.000,00', 125_000_000],
    ['₹1,20,000.00', 12_000_000],
    ['$1.250.00', 125_000],
    ['01,250.00', 125_000],
  ])('reads the group separators of %s', (text, expectedCents) => {
    expect(parseTotal([`Total ${text}`])).toBe(expectedCents);
  });

  it('uses the minor unit of the currency', () => {
    expect(parseTotal(['Total ¥45,000'])).toBe(45000);
  });
});
