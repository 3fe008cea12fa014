import type { CalendarDate } from '@/types/primitives';
import type { ParsedReceipt } from '@/types/receipt';

import { sumBy } from '../collections';
import { FALLBACK_CURRENCY } from '../document';
import { findCurrency } from './currency';
import { findDate } from './date';
import { isReceiptUsable } from './isReceiptUsable';
import { findItems } from './items';
import { listValues } from './phrases';
import { findProviderName } from './provider';
import { readRows } from './rows';
import { readTextRows, type TextRow } from './textRows';
import { findTotal } from './total';
import { findOfferTitles } from './vocabulary/items';

export const MAX_RECEIPT_LINE_COUNT = 500;
export const MAX_RECEIPT_CHARACTER_COUNT = 50_000;

const TITLE_ROW_COUNT = 5;
const MAX_TITLE_TOKEN_COUNT = 6;

function createEmptyReceipt(): ParsedReceipt {
  return { date: null, providerName: null, currency: null, totalCents: null, items: [] };
}

function exceedsLimits(lines: readonly string[]): boolean {
  return (
    lines.length > MAX_RECEIPT_LINE_COUNT ||
    sumBy(lines, (line) => line.length) > MAX_RECEIPT_CHARACTER_COUNT
  );
}

/** A price list or an estimate looks like a receipt but records no treatment. */
function isOffer(rows: readonly TextRow[]): boolean {
  return rows
    .slice(0, TITLE_ROW_COUNT)
    .some(
      ({ tokens }) =>
        tokens.length <= MAX_TITLE_TOKEN_COUNT &&
        listValues(findOfferTitles(tokens)).includes('offer'),
    );
}

/**
 * Reads a visit from printed rows. Input that is over the limits or unusable gives a result with
 * every field empty. Prices have the minor digits of `FALLBACK_CURRENCY` when `currency` is null.
 */
export function parseReceipt(
  lines: string[],
  { locale, today }: { locale: string; today: CalendarDate },
): ParsedReceipt {
  if (exceedsLimits(lines)) return createEmptyReceipt();
  const textRows = readTextRows(lines);
  if (isOffer(textRows)) return createEmptyReceipt();

  const currency = findCurrency(textRows, locale);
  const format = { currency: currency ?? FALLBACK_CURRENCY, locale };
  const rows = readRows(textRows, format);
  const totalCents = findTotal(rows);
  const items = findItems(rows, totalCents, format);
  const hasPrice = totalCents !== null || items.some((item) => item.priceCents !== null);

  const receipt = {
    date: findDate(rows, { locale, today, currency }),
    providerName: findProviderName(rows),
    currency: hasPrice ? currency : null,
    totalCents,
    items,
  };
  return isReceiptUsable(receipt) ? receipt : createEmptyReceipt();
}
