import { BUILT_IN_PRODUCTS } from '@/data/products';
import type { Product } from '@/types/product';

import { getUniqueValues } from '../collections';
import { correctBrandSpelling } from './brandSpelling';
import { createPhraseFinder, listPhrases, type PhraseMatch } from './phrases';
import type { Price } from './prices';
import type { Token } from './tokens';
import { EXTRA_PRODUCT_NAMES, findMeasures } from './vocabulary/items';

const findExactProducts = createPhraseFinder(() => {
  const extraNames = listPhrases(EXTRA_PRODUCT_NAMES);
  return BUILT_IN_PRODUCTS.flatMap((product) =>
    [
      product.brandName,
      ...product.aliases,
      ...extraNames.filter(([, id]) => id === product.id).map(([name]) => name),
    ].map((name) => [name, product] as const),
  );
});

export function isBranded(product: Product): boolean {
  return product.brandFamily !== null;
}

export function findProducts(tokens: readonly Token[]): PhraseMatch<Product>[] {
  return findExactProducts(correctBrandSpelling(tokens));
}

/** True when the number at `index` has a unit, or multiplies one price of the row into another. */
function isCount(tokens: readonly Token[], index: number, prices: readonly Price[]): boolean {
  if (tokens[index]?.kind !== 'number') return false;
  const [measure] = findMeasures(tokens.slice(index + 1, index + 2));
  if (measure?.value === 'mL' || measure?.value === 'syringe') return true;
  const [unitPrice, linePrice] = [prices[0], prices.at(-1)];
  // One token, the currency mark, may lie between the count and the unit price.
  const isBeforePrices = unitPrice !== linePrice && (unitPrice?.tokenIndex ?? 0) <= index + 2;
  return (
    isBeforePrices && Number(tokens[index]?.text) * (unitPrice?.cents ?? 0) === linePrice?.cents
  );
}

/** "Juvéderm Ultra 2" is a product, but in "Juvéderm Ultra 2 syringes" the 2 is the amount. */
export function findRowProducts(
  tokens: readonly Token[],
  prices: readonly Price[],
): PhraseMatch<Product>[] {
  return findProducts(tokens).map((match) => {
    const lastIndex = match.endIndex - 1;
    if (!isCount(tokens, lastIndex, prices)) return match;
    const shorterMatch = findProducts(tokens.slice(0, lastIndex)).at(-1);
    return shorterMatch?.endIndex === lastIndex ? shorterMatch : match;
  });
}

/** True when `specific` can be what `general` refers to: "filler" or "Juvéderm" for Voluma. */
export function isRefinement(general: Product, specific: Product): boolean {
  if (!isBranded(general)) {
    return (general.category === 'neurotoxin') === (specific.category === 'neurotoxin');
  }
  return (
    specific.brandName.startsWith(general.brandName) || general.brandName === specific.brandFamily
  );
}

/** The one product that all of `products` can refer to; "Botox/Dysport" is an unknown brand. */
export function resolveProduct(products: readonly Product[]): Product | null {
  const candidates = getUniqueValues(products);
  if (candidates.length === 0) return null;
  const refinesAll = (specific: Product): boolean =>
    candidates.every((general) => isRefinement(general, specific));
  const isUnknownBrandOfAll = (product: Product): boolean =>
    !isBranded(product) && candidates.every(({ category }) => category === product.category);
  return candidates.find(refinesAll) ?? BUILT_IN_PRODUCTS.find(isUnknownBrandOfAll) ?? null;
}
