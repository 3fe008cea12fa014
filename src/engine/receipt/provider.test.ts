import { parseReceipt } from './parseReceipt';

describe('receipt provider', () => {
  it.each([
    ['skips a document title', ['TAX INVOICE', 'Saltbush Clinic'], 'Saltbush Clinic'],
    ['prefers the clinic', ['Dr Owen Maddox', 'Thornfield Clinic'], 'Thornfield Clinic'],
    ['drops titles and credentials', ['Provider: Dr. Priya Raman, MD'], 'Priya Raman'],
    ['drops a greeting', ['Welcome to Willow Spa!'], 'Willow Spa'],
    ['drops an address', ['Hautzentrum Nord · Uferstr. 9'], 'Hautzentrum Nord'],
    ['joins the two rows of a logo', ['Lumen', 'Medical Aesthetics'], 'Lumen Medical Aesthetics'],
    ['capitalizes an upper-case name', ['BIRCHMOUNT MD'], 'Birchmount MD'],
    ['repairs misread letters', ['lronw00d Clinic'], 'Ironwood Clinic'],
    ['keeps a number in a business name', ['Studio 22 Aesthetics'], 'Studio 22 Aesthetics'],
    ['keeps a number that ends a word', ['Skin101 Clinic'], 'Skin101 Clinic'],
    ['keeps an ordinal', ['21st Century Dermatology'], '21st Century Dermatology'],
    ['is not the customer', ['Bill to', 'Olivia Trent'], null],
    ['is not a product', ['Botox Cosmetic', '20 @ 12.00 240.00'], null],
  ])('%s', (_, lines, expected) => {
    const receipt = parseReceipt([...lines, 'Total $240.00'], {
      locale: 'en-US',
      today: '2027-01-10',
    });

    expect(receipt.providerName).toBe(expected);
  });
});
