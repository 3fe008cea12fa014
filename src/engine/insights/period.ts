import { addMonths } from 'date-fns/addMonths';

import type { CalendarDate } from '@/types/primitives';

import { addCalendarDays, getYear, toCalendarDate, toLocalDate } from '../calendarDate';
import type { Visit } from '../visits';

/** The span of time that Insights covers. */
interface Period {
  /** Newest first. */
  visits: readonly Visit[];
  /** The first day of each month of the monthly chart. */
  months: CalendarDate[];
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

function listMonths(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const months: CalendarDate[] = [];
  let month = getMonthStart(startDate);
  while (month <= endDate) {
    months.push(month);
    month = toCalendarDate(addMonths(toLocalDate(month), 1));
  }
  return months;
}

export function buildYearPeriod(visits: readonly Visit[], year: number): Period {
  return {
    visits: visits.filter((visit) => getYear(visit.date) === year),
    months: listMonths(`${year}-01-01`, `${year}-12-31`),
  };
}

/** Visits aged 0 to `windowDays` days. A visit dated after `today` has age 0, as in countdowns. */
export function buildRecentPeriod(
  visits: readonly Visit[],
  windowDays: number,
  today: CalendarDate,
): Period {
  const startDate = addCalendarDays(today, -windowDays);
  const newestDate = visits[0]?.date ?? today;
  return {
    visits: visits.filter((visit) => visit.date >= startDate),
    months: listMonths(startDate, newestDate > today ? newestDate : today),
  };
}
