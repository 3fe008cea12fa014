import { MAX_DURATION_DAYS, MAX_REMINDER_LEAD_DAYS, MIN_DURATION_DAYS } from '@/types/limits';

import { formatNumber } from './format';
import { parseAmount } from './numberInput';

/** Both ends are included. */
export interface DayRange {
  min: number;
  max: number;
}

export const DURATION_RANGE: DayRange = { min: MIN_DURATION_DAYS, max: MAX_DURATION_DAYS };
export const LEAD_RANGE: DayRange = { min: 0, max: MAX_REMINDER_LEAD_DAYS };

/** Returns null unless `text` is a whole number within `range`. */
export function parseDayCount(text: string, range: DayRange, locale: string): number | null {
  const dayCount = parseAmount(text, { locale });
  if (dayCount === null || !Number.isInteger(dayCount)) return null;
  return dayCount >= range.min && dayCount <= range.max ? dayCount : null;
}

export function formatDayRangeError({ min, max }: DayRange, locale: string): string {
  return `Choose between ${formatNumber(min, locale)} and ${formatNumber(max, locale)} days.`;
}
