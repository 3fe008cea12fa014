import * as v from 'valibot';

import { MIN_VISIT_DATE } from '@/types/limits';
import { calendarDateSchema, type CalendarDate } from '@/types/primitives';

import { getLocaleCurrency, getRegion } from './currency';
import type { DateMention } from './dateMentions';
import { listValues } from './phrases';
import type { Row } from './rows';
import type { Token } from './tokens';
import { findDateLabels } from './vocabulary/dates';

type DateLabel = ReturnType<typeof findDateLabels>[number]['value'];

interface DateOptions {
  locale: string;
  today: CalendarDate;
  currency: string | null;
}

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR'];

/** For a date with several labels, the first of these wins: "Next appointment" is upcoming. */
const LABELS_BY_PRECEDENCE = ['upcoming', 'unrelated', 'treatment', 'secondary', 'sale'] as const;

/** Best first; null is a date without a label. Other labels rule a date out. */
const LABELS_BY_PREFERENCE = ['treatment', 'sale', null, 'secondary'] as const;

/** A word further from the date than this belongs to another column or sentence. */
const MAX_LABEL_TOKEN_COUNT = 7;

/** A date such as 25/12 or 12/25 settles the order for the whole receipt. */
function isMonthFirst(rows: readonly Row[], { locale, currency }: DateOptions): boolean {
  const mentions = rows.flatMap((row) => row.dates).filter((mention) => mention.isOrderUnknown);
  const isOnlyDay = (text: string): boolean => Number(text) > 12 && Number(text) <= 31;
  const decisiveMention = mentions.find(({ day, month }) => isOnlyDay(day) !== isOnlyDay(month));
  if (decisiveMention) return isOnlyDay(decisiveMention.month);

  const isForeignReceipt = currency !== getLocaleCurrency(locale) && currency !== 'USD';
  return MONTH_FIRST_REGIONS.includes(getRegion(locale) ?? '') && !isForeignReceipt;
}

function toDate(mention: DateMention, isMonthFirstReceipt: boolean): CalendarDate | null {
  const isSwapped =
    mention.isOrderUnknown &&
    (Number(mention.month) > 12 || (isMonthFirstReceipt && Number(mention.day) <= 12));
  const [month, day] = isSwapped ? [mention.day, mention.month] : [mention.month, mention.day];
  const date = `${mention.year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return v.is(calendarDateSchema, date) ? date : null;
}

function readLabel(tokens: readonly Token[]): DateLabel | null {
  const labels = listValues(findDateLabels(tokens));
  // "Date" directly before the value starts a new field unless a word qualifies it.
  const lastNumberIndex = tokens.findLastIndex((token) => token.kind === 'number');
  const nearLabels = listValues(findDateLabels(tokens.slice(lastNumberIndex + 1)));
  const relevantLabels = nearLabels.length > 0 ? nearLabels : labels;
  return LABELS_BY_PRECEDENCE.find((label) => relevantLabels.includes(label)) ?? null;
}

/** Reads a heading, or column titles such as "Invoice date  Due date", above a row of dates. */
function readLabelAbove(row: Row, dateIndex: number, heading: Row | undefined): DateLabel | null {
  if (!heading || heading.dates.length > 0) return null;
  if (heading.tokens.some((token) => token.kind === 'number')) return null;
  if (row.dates.length === 1) {
    const label = readLabel(heading.tokens);
    const startsWithSaleDate = findDateLabels(heading.tokens)[0]?.value === 'sale';
    return startsWithSaleDate && label === 'unrelated' && heading.tokens.length > 3
      ? 'sale'
      : label;
  }
  const matches = findDateLabels(heading.tokens);
  const titles = matches.filter(
    (match, index) => match.value !== 'sale' || matches[index - 1]?.endIndex !== match.startIndex,
  );
  return titles.length === row.dates.length ? (titles[dateIndex]?.value ?? null) : null;
}

function getLabel(row: Row, dateIndex: number, previousRow: Row | undefined): DateLabel | null {
  const labelStart = row.dates[dateIndex - 1]?.end ?? 0;
  const labelEnd = row.dates[dateIndex]?.start ?? 0;
  const tokensBefore = row.tokens.filter(({ start }) => start >= labelStart && start < labelEnd);
  const ownLabel = readLabel(tokensBefore.slice(-MAX_LABEL_TOKEN_COUNT));
  if (ownLabel) return ownLabel;

  const labelAbove = readLabelAbove(row, dateIndex, previousRow);
  if (labelAbove === 'upcoming') return labelAbove;
  if (row.products.length > 0 && row.prices.length > 0) return 'treatment';
  if (row.summaryEntries.some((entry) => entry.kind === 'payment')) return 'secondary';
  return labelAbove;
}

/** The treatment date if one is printed, otherwise the sale date. Never after `today`. */
export function findDate(rows: readonly Row[], options: DateOptions): CalendarDate | null {
  const isMonthFirstReceipt = isMonthFirst(rows, options);
  const candidates = rows.flatMap((row, rowIndex) =>
    row.dates.flatMap((mention, dateIndex) => {
      const date = toDate(mention, isMonthFirstReceipt);
      if (!date || date < MIN_VISIT_DATE || date > options.today) return [];
      return { date, label: getLabel(row, dateIndex, rows[rowIndex - 1]) };
    }),
  );
  const [bestCandidate] = LABELS_BY_PREFERENCE.flatMap((label) =>
    candidates.filter((candidate) => candidate.label === label),
  );
  return bestCandidate?.date ?? null;
}
