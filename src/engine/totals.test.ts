import { formatDoseTotals, listBrands, sumDoses, sumPrices } from './totals';
import { buildTreatment, deriveLog } from '../../test/builders';

const buildRecords = (zones) =>
  deriveLog({ treatments: [buildTreatment({ zones })] }).visits[0].records;
const formatTotals = (zones) => formatDoseTotals(sumDoses(buildRecords(zones)), 'en-US');

it('adds 0.1 mL and 0.2 mL to exactly 0.3', () => {
  const records = buildRecords([0.1, 0.2].map((amount) => ({ productId: 'juvederm', amount })));

  expect(sumDoses(records).amounts.mL).toBe(0.3);
});

it('sums units and mL separately', () => {
  const zones = [{ amount: 20 }, { productId: 'juvederm', amount: 1 }];

  expect(formatTotals(zones)).toEqual(['20 units', '1 mL']);
});

it('converts syringes to mL when the product has a size', () => {
  const zones = [{ productId: 'juvedermUltra2', unitType: 'syringe', amount: 2 }];

  expect(formatTotals(zones)).toEqual(['1.1 mL']);
});

it('counts syringes when the product has no size', () => {
  const zones = [{ productId: 'juvederm', unitType: 'syringe', amount: 2 }];

  expect(formatTotals(zones)).toEqual(['2 syringes']);
});

it('totals each currency separately', () => {
  const prices = [
    { currency: 'JPY', priceCents: 45000 },
    { currency: 'KWD', priceCents: 85125 },
    { currency: 'USD', priceCents: 24000 },
    { currency: 'JPY', priceCents: 5000 },
  ];

  expect(sumPrices(prices)).toEqual([
    { currency: 'JPY', cents: 50000 },
    { currency: 'KWD', cents: 85125 },
    { currency: 'USD', cents: 24000 },
  ]);
});

it('counts a brand family once and an unknown brand not at all', () => {
  const productIds = ['juvedermVoluma', 'skinvive', 'unknownFiller'];

  expect(listBrands(buildRecords(productIds.map((productId) => ({ productId }))))).toEqual([
    'Juvéderm',
  ]);
});
