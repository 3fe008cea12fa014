import { buildProductIndex } from '../products';
import { createRow } from './draft';
import { changeProduct, fillLotNumbers, splitRow, toggleZone } from './rows';

const FORMAT = { currency: 'USD', locale: 'en-US' };
const PRODUCTS = buildProductIndex([]);
const CHEEKS = ['cheekL', 'cheekR'];

const createBotoxRow = (zoneId, lotNumber = '') =>
  createRow({ zoneIds: [zoneId], productId: 'botox', lotNumber });

describe('toggleZone', () => {
  it('selects both sides of a pair as one row', () => {
    expect(toggleZone([], 'cheekR', FORMAT)).toMatchObject([{ zoneIds: CHEEKS }]);
  });

  it('clears only the tapped side and keeps the other side’s half', () => {
    const rows = [createRow({ zoneIds: CHEEKS, amountText: '2', priceText: '900' })];

    expect(toggleZone(rows, 'cheekL', FORMAT)).toMatchObject([
      { zoneIds: ['cheekR'], amountText: '1', priceText: '$450' },
    ]);
  });

  it('joins a side to its empty opposite row', () => {
    const rows = [createRow({ zoneIds: ['cheekR'] })];

    expect(toggleZone(rows, 'cheekL', FORMAT)).toMatchObject([{ zoneIds: CHEEKS }]);
  });

  it('gives a side its own row when the opposite row has values', () => {
    const rows = [createRow({ zoneIds: ['cheekR'], amountText: '1' })];

    expect(toggleZone(rows, 'cheekL', FORMAT)).toMatchObject([
      { zoneIds: ['cheekR'], amountText: '1' },
      { zoneIds: ['cheekL'], amountText: '' },
    ]);
  });

  it('gives a new row the previous row’s product but not its amount', () => {
    const rows = [{ ...createBotoxRow('forehead'), amountText: '20' }];

    expect(toggleZone(rows, 'chin', FORMAT)[1]).toMatchObject({
      productId: 'botox',
      amountText: '',
    });
  });
});

it('gives the remainder of a split pair to the left side', () => {
  const rows = [createRow({ zoneIds: CHEEKS, amountText: '0.555', priceText: '0.01' })];

  expect(splitRow(rows, 0, FORMAT)).toMatchObject([
    { zoneIds: ['cheekL'], amountText: '0.278', priceText: '$0.01' },
    { zoneIds: ['cheekR'], amountText: '0.277', priceText: '$0' },
  ]);
});

describe('changeProduct', () => {
  it('also fills rows that have no product, and no others', () => {
    const rows = [
      createRow({ zoneIds: ['lips'] }),
      createBotoxRow('chin'),
      createRow({ zoneIds: CHEEKS }),
    ];

    const productIds = changeProduct(rows, 0, PRODUCTS.get('juvederm')).map((row) => row.productId);

    expect(productIds).toEqual(['juvederm', 'botox', 'juvederm']);
  });

  it('switches to the unit of the new product', () => {
    const [row] = changeProduct([createBotoxRow('chin')], 0, PRODUCTS.get('sculptra'));

    expect(row.unitType).toBe('vial');
  });

  it.each([
    ['juvedermVoluma', 'syringe'],
    ['botox', 'units'],
  ])('for %s, gives an amount typed in syringes the unit %s', (productId, expectedUnitType) => {
    const rows = [
      createRow({ zoneIds: ['lips'], productId: 'juvederm', amountText: '1', unitType: 'syringe' }),
    ];

    expect(changeProduct(rows, 0, PRODUCTS.get(productId))[0].unitType).toBe(expectedUnitType);
  });

  it('drops a lot number that came from another row', () => {
    const rows = [createBotoxRow('forehead', 'C48'), createBotoxRow('lips', 'C48')];

    expect(changeProduct(rows, 1, PRODUCTS.get('juvederm'))[1].lotNumber).toBe('');
  });
});

it('copies a lot number only to empty rows of the same product', () => {
  const rows = [
    createBotoxRow('forehead', 'C48'),
    createBotoxRow('glabella'),
    createBotoxRow('chin', 'D77'),
    createRow({ zoneIds: ['lips'], productId: 'juvederm' }),
  ];

  expect(fillLotNumbers(rows, 0).map((row) => row.lotNumber)).toEqual(['C48', 'C48', 'D77', '']);
});
