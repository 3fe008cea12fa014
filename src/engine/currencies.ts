import { CURRENCY_NAMES } from '@/data/currencies';

import { getUniqueValues } from './collections';

/** Ordered by code. Always lists `currentCurrency`, since a device can report an unknown one. */
export function listCurrencyOptions(currentCurrency: string): { value: string; label: string }[] {
  return getUniqueValues([...Object.keys(CURRENCY_NAMES), currentCurrency])
    .sort()
    .map((code) => {
      const name = CURRENCY_NAMES[code];
      return { value: code, label: name ? `${code} · ${name}` : code };
    });
}
