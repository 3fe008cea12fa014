import * as v from 'valibot';

import { MIN_VISIT_DATE } from '@/types/limits';
import { calendarDateSchema, type CalendarDate } from '@/types/primitives';

import { getLocaleCurrency, getRegion } from './currency';
import { findDateLabel } from './dateLabel';
import type { DateMention } from './dateMentions';
import type { Row } from './rows';

interface DateOptions {
  locale: string;
  today: CalendarDate;
  currency: string | null;
}

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR'];

/** Best first; null is a date without a label. Other labels rule a date out. */
const LABELS_BY_PREFERENCE = ['treatment', 'sale', null, 'secondary'] as const;

/** A date such as 25/12 or 12/25 determines the order for the whole receipt. */
function isMonthFirst(rows: readonly Row[], { locale, currency }: DateOptions): boolean {
  const mentions = rows.flatMap((row) => row.dates).filter((mention) => mention.isOrderUnknown);
  const canOnlyBeDay = (text: string): boolean => Number(text) > 12 && Number(text) <= 31;
  const decisiveMention = mentions.find(
    ({ day, month }) => canOnlyBeDay(day) !== canOnlyBeDay(month),
  );
  if (decisiveMention) return canOnlyBeDay(decisiveMention.month);

  const isForeignReceipt = currency !== getLocaleCurrency(locale) && currency !== 'USD';
  return MONTH_FIRST_REGIONS.includes(getRegion(locale) ?? '') && !isForeignReceipt;
}

function toDate(mention: DateMention, isMonthFirstReceipt: boolean): CalendarDate | null {
  const isSwapped =
    mention.isOrderUnknown &&
    (Number(mention.month) > 12 || (isMonthFirstReceipt && Number(mention.day) <= 12));
  const [month, day] = isSwapped ? [mention.day, mention.month] : [mention.month, mention.day];
  const year = mention.year.length === 2 ? `20${mention.year}` : mention.year;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return v.is(calendarDateSchema, date) ? date : null;
}

/** The treatment date if one is printed, otherwise the sale date. Never after `today`. */
export function findDate(rows: readonly Row[], options: DateOptions): CalendarDate | null {
  const isMonthFirstReceipt = isMonthFirst(rows, options);
  const candidates = rows.flatMap((row, rowIndex) =>
    row.dates.flatMap((mention, dateIndex) => {
      const date = toDate(mention, isMonthFirstReceipt);
      if (!date || date < MIN_VISIT_DATE || date > options.today) return [];
      return { date, label: findDateLabel(row, dateIndex, rows[rowIndex - 1]) };
    }),
  );
  const [bestCandidate] = LABELS_BY_PREFERENCE.flatMap((label) =>
    candidates.filter((candidate) => candidate.label === label),
  );
  return bestCandidate?.date ?? null;
}
