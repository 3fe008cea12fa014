import { changeCurrency, changePriceMode, getRowPrices } from './prices';
import { buildDraft } from '../../../test/buildDraft';

const buildPerUnitDraft = (rows, rateText = '12') =>
  buildDraft({ priceMode: 'perUnit', rateTexts: { botox_units: rateText }, rows });

it('splits one total equally between form rows, counting a pair once', () => {
  const rows = [{}, {}, { zoneIds: ['browL', 'browR'] }];
  const draft = buildDraft({ priceMode: 'total', totalText: '100.00', rows });

  expect(getRowPrices(draft, 'en-US')).toEqual([3334, 3333, 3333]);
});

it('makes per-unit rows sum to the rate times the whole amount', () => {
  const draft = buildPerUnitDraft([{ amountText: '0.5' }, { amountText: '0.5' }], '333.33');

  expect(getRowPrices(draft, 'en-US')).toEqual([16667, 16666]);
});

it('uses the typed price in per-unit mode when the amount is unknown', () => {
  const draft = buildPerUnitDraft([{ isAmountUnknown: true, priceText: '95' }]);

  expect(getRowPrices(draft, 'en-US')).toEqual([9500]);
});

it('carries computed prices into empty price fields only', () => {
  const draft = buildPerUnitDraft([{ priceText: '' }, { priceText: '199' }]);

  const { rows } = changePriceMode(draft, 'perZone', 'en-US');

  expect(rows.map((row) => row.priceText)).toEqual(['$240', '199']);
});

it.each([
  ['$240', 'JPY', '¥240'],
  ['$19.99', 'EUR', '€19.99'],
  ['$19.99', 'JPY', '19.99'],
])('relabels %s in %s as %s', (priceText, currency, expectedText) => {
  const draft = buildDraft({ rows: [{ priceText }] });

  expect(changeCurrency(draft, currency, 'en-US').rows[0].priceText).toBe(expectedText);
});
