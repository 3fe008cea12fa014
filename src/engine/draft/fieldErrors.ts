import {
  AMOUNT_DECIMAL_COUNT,
  MAX_AMOUNT,
  MAX_LOT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MIN_VISIT_DATE,
} from '@/types/limits';
import type { CalendarDate } from '@/types/primitives';

import { getYear } from '../calendarDate';
import { formatNumber, getMaxPriceCents, getMinorDigitCount } from '../format';
import { cleanName } from '../names';
import { parseAmount, parseMoney } from '../numberInput';
import { toThousandths } from '../split';
import { formatPriceText, type NumberFormat } from './draft';

// Each function returns the message for the user, or null when the value is valid.

const NEGATIVE_NUMBER = /^\D*[-−–]\D*\d/;
const MAX_SYRINGE_SIZE_ML = 20;

export function getDateError(date: CalendarDate, maxDate: CalendarDate): string | null {
  if (date > maxDate) return 'The date can’t be in the future.';
  return date < MIN_VISIT_DATE ? `Choose a date from ${getYear(MIN_VISIT_DATE)} onwards.` : null;
}

export function getNotesError(notes: string, locale: string): string | null {
  return notes.trim().length > MAX_NOTES_LENGTH
    ? `Keep notes to ${formatNumber(MAX_NOTES_LENGTH, locale)} characters or fewer.`
    : null;
}

export function getLotError(lotNumber: string): string | null {
  return lotNumber.trim().length > MAX_LOT_LENGTH
    ? `Keep the lot number to ${MAX_LOT_LENGTH} characters or fewer.`
    : null;
}

export function getProductNameError(name: string): string | null {
  if (cleanName(name) === '') return 'Enter the product’s name.';
  return cleanName(name).length > MAX_NAME_LENGTH
    ? `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`
    : null;
}

/** `zoneCount` is the number of zones that share the amount. */
export function getAmountError(text: string, locale: string, zoneCount = 1): string | null {
  if (text.trim() === '') return 'Enter the amount, or choose “I wasn’t told”.';
  const amount = parseAmount(text, { locale });
  if (amount === 0 || NEGATIVE_NUMBER.test(text)) return 'The amount must be more than 0.';
  if (amount === null) {
    return `Enter the amount as a number, with up to ${AMOUNT_DECIMAL_COUNT} decimals.`;
  }
  if (amount > MAX_AMOUNT) return `The amount can be up to ${formatNumber(MAX_AMOUNT, locale)}.`;
  return toThousandths(amount) < zoneCount ? 'That amount is too small for both sides.' : null;
}

export function getPriceLimitError(cents: number, format: NumberFormat): string | null {
  const maxCents = getMaxPriceCents(format.currency);
  return cents > maxCents ? `The price can be up to ${formatPriceText(maxCents, format)}.` : null;
}

export function getPriceError(text: string, format: NumberFormat): string | null {
  if (text.trim() === '') return 'Enter the price, or 0 if it was free.';
  if (NEGATIVE_NUMBER.test(text)) return 'The price can’t be negative.';
  const cents = parseMoney(text, format);
  if (cents !== null) return getPriceLimitError(cents, format);
  const digitCount = getMinorDigitCount(format.currency);
  return digitCount === 0
    ? 'Enter the price as a whole number.'
    : `Enter the price as a number, with up to ${digitCount} decimals.`;
}

/** The size is optional, so blank text is valid. */
export function getSyringeSizeError(text: string, locale: string): string | null {
  const sizeMl = parseAmount(text, { locale }) ?? 0;
  const isValid = text.trim() === '' || (sizeMl > 0 && sizeMl <= MAX_SYRINGE_SIZE_ML);
  return isValid ? null : `Enter a size above 0 and up to ${MAX_SYRINGE_SIZE_ML} mL.`;
}
