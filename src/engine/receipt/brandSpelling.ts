import { BUILT_IN_PRODUCTS } from '@/data/products';

import { tokenize, type Token } from './tokens';

/** Shorter brand words are one edit away from ordinary words: Voluma and volume. */
const MIN_CORRECTABLE_LENGTH = 7;
const MIN_ABBREVIATION_LENGTH = 3;

let brandNameKeys: string[][] | undefined;

function getBrandNameKeys(): string[][] {
  brandNameKeys ??= BUILT_IN_PRODUCTS.filter(({ brandFamily }) => brandFamily !== null).map(
    ({ brandName }) => tokenize(brandName).map((token) => token.key),
  );
  return brandNameKeys;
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

function correctTypo(token: Token): Token {
  // A typo can drop one letter of the brand word.
  if (token.kind !== 'word' || token.key.length < MIN_CORRECTABLE_LENGTH - 1) return token;
  const isCorrection = (key: string): boolean =>
    key.length >= MIN_CORRECTABLE_LENGTH && isWithinOneEdit(key, token.key);
  const key = getBrandNameKeys()
    .find((keys) => keys.some(isCorrection))
    ?.find(isCorrection);
  return key ? { ...token, key } : token;
}

/** The only two-word brand name that the pair abbreviates, as in "JUV VOLB". */
function expandPair(first: Token | undefined, second: Token | undefined): string[] | null {
  if (!first || !second) return null;
  if (Math.min(first.key.length, second.key.length) < MIN_ABBREVIATION_LENGTH) return null;
  const [name, otherName] = getBrandNameKeys().filter(
    (keys) =>
      keys.length === 2 && keys[0]?.startsWith(first.key) && keys[1]?.startsWith(second.key),
  );
  return name && !otherName ? name : null;
}

/** Replaces the keys of misspelled and truncated brand words with the catalogue's. */
export function correctBrandSpelling(tokens: readonly Token[]): Token[] {
  const words = tokens.map(correctTypo);
  const pairs = words.map((word, index) => expandPair(word, words[index + 1]));
  return words.map((word, index) => ({
    ...word,
    key: pairs[index]?.[0] ?? pairs[index - 1]?.[1] ?? word.key,
  }));
}
