import { buildDraft } from '../../../test/buildDraft';
import { buildProductIndex, getProduct } from '../products';
import { changeProduct } from './rows';

it.each([
  ['syringe', 'juvedermVoluma', 'syringe'],
  ['syringe', 'botox', 'units'],
])('changes a typed amount in %s, for %s, to %s', (unitType, productId, expectedUnitType) => {
  const { rows } = buildDraft({ rows: [{ productId: 'juvederm', amountText: '1', unitType }] });
  const product = getProduct(buildProductIndex([]), productId);

  expect(changeProduct(rows, 0, product)[0].unitType).toBe(expectedUnitType);
});
