import { CURRENCY_NAMES } from '@/data/currencies';

import { groupBy } from '../collections';
import type { PhraseMatch } from './phrases';
import type { TextRow } from './textRows';
import { areAdjoining, type Token } from './tokens';
import {
  CURRENCIES_BY_SHARED_SIGN,
  EURO_REGIONS,
  findCurrencyMarks,
} from './vocabulary/currencies';

export function getRegion(locale: string): string | null {
  return /-([A-Z]{2})\b/.exec(locale)?.[1] ?? null;
}

/** The ISO 4217 code of a national currency starts with the country's ISO 3166 code. */
export function getLocaleCurrency(locale: string): string | null {
  const region = getRegion(locale);
  if (!region) return null;
  if (EURO_REGIONS.includes(region)) return 'EUR';
  return Object.keys(CURRENCY_NAMES).find((code) => code.startsWith(region)) ?? null;
}

/** A country prefix adjoins its sign: "A$349" is Australian, but "Vitamin A $349" is not. */
export function findCurrencies(tokens: readonly Token[]): PhraseMatch<string>[] {
  return findCurrencyMarks(tokens).map((match) => {
    const signIndex = match.endIndex - 1;
    const hasDetachedPrefix =
      signIndex > match.startIndex && !areAdjoining(tokens[match.startIndex], tokens[signIndex]);
    return hasDetachedPrefix ? { ...match, value: 'dollar', startIndex: signIndex } : match;
  });
}

function listMarksBesidePrices({ tokens }: TextRow): string[] {
  // "Cad. 04/2028" is a Spanish expiry date, not Canadian dollars.
  const isAmount = (token?: Token): boolean => token?.kind === 'number' && !/[/:]/.test(token.text);
  return findCurrencies(tokens)
    .filter((mark) => isAmount(tokens[mark.startIndex - 1]) || isAmount(tokens[mark.endIndex]))
    .map((mark) => mark.value);
}

/** The most frequent currency beside a number. `locale` resolves a shared or missing sign. */
export function findCurrency(rows: readonly TextRow[], locale: string): string | null {
  const localeCurrency = getLocaleCurrency(locale);
  const marks = [...groupBy(rows.flatMap(listMarksBesidePrices), (mark) => mark).values()]
    .sort((first, second) => second.length - first.length)
    .map(([mark]) => mark);
  const [mostFrequentMark] = marks;
  if (!mostFrequentMark) return localeCurrency;

  const candidates = CURRENCIES_BY_SHARED_SIGN[mostFrequentMark];
  if (!candidates) return mostFrequentMark;
  const codesByPreference = [...marks, localeCurrency, ...candidates];
  return codesByPreference.find((code) => code !== null && candidates.includes(code)) ?? null;
}
