import { MINOR_DIGIT_EXCEPTIONS } from '@/data/currencies';
import { AMOUNT_DECIMAL_COUNT, MAX_PRICE_MAJOR_UNITS } from '@/types/limits';
import type { CalendarDate } from '@/types/primitives';

import { getYear } from './calendarDate';

export interface Money {
  /** In the minor unit of `currency`. */
  cents: number;
  currency: string;
}

// `new Date('YYYY-MM-DD')` is UTC midnight, and the app groups dates by Gregorian month and year.
const CALENDAR_OPTIONS = { timeZone: 'UTC', calendar: 'gregory' };

const DATE_STYLES = {
  monthDay: { month: 'short', day: 'numeric' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  weekday: { weekday: 'long' },
  monthYear: { year: 'numeric', month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

export function getMinorDigitCount(currency: string): number {
  return MINOR_DIGIT_EXCEPTIONS[currency] ?? 2;
}

export function toMajorUnits(cents: number, currency: string): number {
  return cents / 10 ** getMinorDigitCount(currency);
}

export function getMaxPriceCents(currency: string): number {
  return MAX_PRICE_MAJOR_UNITS * 10 ** getMinorDigitCount(currency);
}

/** Omits the fraction of a whole amount: "$240", but "$19.99". */
export function formatMoney({ cents, currency }: Money, locale: string): string {
  const majorUnits = toMajorUnits(cents, currency);
  const digitCount = Number.isInteger(majorUnits) ? 0 : getMinorDigitCount(currency);
  return getOrCreate(
    numberFormats,
    `${locale} ${currency} ${digitCount}`,
    () =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  ).format(majorUnits);
}

export function formatNumber(value: number, locale: string): string {
  return getOrCreate(
    numberFormats,
    locale,
    () => new Intl.NumberFormat(locale, { maximumFractionDigits: AMOUNT_DECIMAL_COUNT }),
  ).format(value);
}

export function formatDate(
  date: CalendarDate,
  locale: string,
  style: DateStyle = 'medium',
): string {
  return getOrCreate(
    dateFormats,
    `${locale} ${style}`,
    () => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], ...CALENDAR_OPTIONS }),
  ).format(new Date(date));
}

/** Omits the year when it is the year of `today`. */
export function formatShortDate(date: CalendarDate, locale: string, today: CalendarDate): string {
  return formatDate(date, locale, getYear(date) === getYear(today) ? 'monthDay' : 'medium');
}

export function formatDateOrToday(date: CalendarDate, locale: string, today: CalendarDate): string {
  return date === today ? 'Today' : formatDate(date, locale);
}

/** For nouns whose plural adds "s": "1 visit", "2 visits". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
