import { BUILT_IN_PRODUCTS } from '@/data/products';
import type { Product } from '@/types/product';

import { getUniqueValues } from '../collections';
import { createPhraseFinder, listPhrases, type PhraseMatch } from './phrases';
import { tokenize, type Token } from './tokens';
import { EXTRA_PRODUCT_NAMES } from './vocabulary/items';

/** Shorter brand words are one edit away from ordinary words: Voluma and volume. */
const MIN_CORRECTABLE_LENGTH = 7;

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

let correctableKeys: string[] | undefined;

function getCorrectableKeys(): string[] {
  correctableKeys ??= getUniqueValues(
    BUILT_IN_PRODUCTS.filter(isBranded)
      .flatMap((product) => tokenize(product.brandName))
      .map((token) => token.key)
      .filter((key) => key.length >= MIN_CORRECTABLE_LENGTH),
  );
  return correctableKeys;
}

/** True when at most one inserted, deleted or replaced character separates the two keys. */
function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const firstSkipCount = first.length >= second.length ? 1 : 0;
  const secondSkipCount = second.length >= first.length ? 1 : 0;
  return first.slice(index + firstSkipCount) === second.slice(index + secondSkipCount);
}

function correctSpelling(token: Token): Token {
  if (token.kind !== 'word' || token.key.length < MIN_CORRECTABLE_LENGTH - 1) return token;
  const key = getCorrectableKeys().find((brandKey) => isWithinOneEdit(brandKey, token.key));
  return key ? { ...token, key } : token;
}

export function isBranded(product: Product): boolean {
  return product.brandFamily !== null;
}

export function findProducts(tokens: readonly Token[]): PhraseMatch<Product>[] {
  return findExactProducts(tokens.map(correctSpelling));
}

/** True when `specific` can be what `general` refers to: "filler" or "Juvéderm" for Voluma. */
export function isRefinement(general: Product, specific: Product): boolean {
  if (general === specific) return true;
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
  const isCompatible = (specific: Product): boolean =>
    candidates.every((general) => isRefinement(general, specific));
  const isUnknownBrandOfAll = (product: Product): boolean =>
    !isBranded(product) && candidates.every(({ category }) => category === product.category);
  if (candidates.length === 0) return null;
  return candidates.find(isCompatible) ?? BUILT_IN_PRODUCTS.find(isUnknownBrandOfAll) ?? null;
}
