import { countDaysBetween } from '../calendarDate';
import { getUniqueValues } from '../collections';
import type { Visit } from '../visits';

/**
 * The mean gap between distinct visit dates, rounded to whole days and without touch-ups; null
 * for fewer than two dates. `visits` must be ordered newest first.
 */
export function getAverageIntervalDays(
  visits: readonly Visit[],
  touchUpVisitIds: ReadonlySet<string>,
): number | null {
  const [newestDate, ...olderDates] = getUniqueValues(
    visits.filter((visit) => !touchUpVisitIds.has(visit.id)).map((visit) => visit.date),
  );
  const oldestDate = olderDates[olderDates.length - 1];
  if (!newestDate || !oldestDate) return null;
  return Math.round(countDaysBetween(oldestDate, newestDate) / olderDates.length);
}
