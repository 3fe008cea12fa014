import type { CalendarDate } from '@/types/primitives';

import { getRateKey, hasTypedPrice, type VisitDraft } from './draft';
import {
  getAmountError,
  getDateError,
  getLotError,
  getNotesError,
  getPriceError,
  getPriceLimitError,
} from './fieldErrors';
import { getRowPrices } from './prices';

export const NO_ZONE_MESSAGE = 'Choose at least one zone.';

export interface DraftRules {
  locale: string;
  maxDate: CalendarDate;
}

/** A stored visit can be dated after `today` once the user travels west, and must stay editable. */
export function getMaxDate(today: CalendarDate, original?: { date: CalendarDate }): CalendarDate {
  return original && original.date > today ? original.date : today;
}

/** Returns the messages for the user by field path, such as `rows.0.amountText`, in form order. */
export function validateDraft(
  draft: VisitDraft,
  { locale, maxDate }: DraftRules,
): Map<string, string> {
  const { rows, priceMode } = draft;
  const format = { currency: draft.currency, locale };
  const prices = getRowPrices(draft, locale);
  const errors = new Map<string, string>();

  function addError(path: string, message: string | null): void {
    if (message !== null) errors.set(path, message);
  }

  addError('date', getDateError(draft.date, maxDate));
  addError('notes', getNotesError(draft.notes, locale));
  if (rows.length === 0) addError('rows', NO_ZONE_MESSAGE);
  if (priceMode === 'total') addError('totalText', getPriceError(draft.totalText, format));

  rows.forEach((row, index) => {
    const path = `rows.${index}`;
    if (row.zoneIds.length === 0) {
      addError(`${path}.zoneIds`, 'Choose the zones for this line, or discard it.');
      return;
    }
    if (row.productId === null) addError(`${path}.productId`, 'Choose a product.');
    if (!row.isAmountUnknown) {
      addError(`${path}.amountText`, getAmountError(row.amountText, locale, row.zoneIds.length));
    }
    if (hasTypedPrice(row, priceMode)) {
      addError(`${path}.priceText`, getPriceError(row.priceText, format));
    } else if (priceMode === 'perUnit' && row.productId !== null) {
      const rateKey = getRateKey(row);
      const rateError = getPriceError(draft.rateTexts[rateKey] ?? '', format);
      addError(`rateTexts.${rateKey}`, rateError ?? getPriceLimitError(prices[index] ?? 0, format));
    }
    addError(`${path}.lotNumber`, getLotError(row.lotNumber));
  });
  return errors;
}
