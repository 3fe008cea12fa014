import { compareStrings } from './collections';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Trims `text` and collapses its inner whitespace. */
export function cleanName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** A comparison key that ignores case, accents, spacing and the style of apostrophe. */
export function normalizeName(name: string): string {
  return cleanName(name)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function compareNames(first: string, second: string): number {
  return compareStrings(normalizeName(first), normalizeName(second));
}

export function findByName<Item>(
  items: readonly Item[],
  name: string,
  getName: (item: Item) => string,
): Item | undefined {
  const normalizedName = normalizeName(name);
  return items.find((item) => normalizeName(getName(item)) === normalizedName);
}
