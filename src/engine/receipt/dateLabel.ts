import { listValues, type TagOf } from './phrases';
import type { Row } from './rows';
import type { Token } from './tokens';
import { findDateLabels } from './vocabulary/dates';

type DateLabel = TagOf<typeof findDateLabels>;

/** Of several labels, the first of these wins: "Next appointment" is upcoming. */
const LABELS_BY_PRECEDENCE = ['upcoming', 'unrelated', 'treatment', 'secondary', 'sale'] as const;

/** A word further from the date than this belongs to another column or sentence. */
const MAX_LABEL_TOKEN_COUNT = 7;
const MAX_HEADING_TOKEN_COUNT = 5;

function listLabels(tokens: readonly Token[]): DateLabel[] {
  return listValues(findDateLabels(tokens));
}

function chooseLabel(labels: readonly DateLabel[]): DateLabel | null {
  return LABELS_BY_PRECEDENCE.find((label) => labels.includes(label)) ?? null;
}

function isNumber(token: Token): boolean {
  return token.kind === 'number';
}

function readLabelBefore(row: Row, dateIndex: number): DateLabel | null {
  const start = row.dates[dateIndex - 1]?.end ?? 0;
  const end = row.dates[dateIndex]?.start ?? 0;
  const tokens = row.tokens
    .filter((token) => token.start >= start && token.start < end)
    .slice(-MAX_LABEL_TOKEN_COUNT);
  // The end of a range has the label of its start.
  if (tokens.length === 0 && dateIndex > 0) return readLabelBefore(row, dateIndex - 1);
  // A label before a number belongs to that number, except in "Next visit 3:30 PM 20 Nov".
  const nearLabel = chooseLabel(listLabels(tokens.slice(tokens.findLastIndex(isNumber) + 1)));
  return nearLabel ?? (listLabels(tokens).includes('upcoming') ? 'upcoming' : null);
}

/** Reads a heading, or column titles such as "Invoice date  Due date", above a row of dates. */
function readLabelAbove(row: Row, dateIndex: number, heading: Row | undefined): DateLabel | null {
  if (!heading || heading.dates.length > 0 || heading.tokens.some(isNumber)) return null;
  const labels = listLabels(heading.tokens);
  if (row.dates.length > 1) {
    return labels.length === row.dates.length ? (labels[dateIndex] ?? null) : null;
  }
  if (isUpcomingHeading(heading)) return 'upcoming';
  // Otherwise the row above is a label only if it is short and the date starts its own row.
  const isLabel = heading.tokens.length <= MAX_HEADING_TOKEN_COUNT && row.dates[0]?.start === 0;
  return isLabel ? chooseLabel(labels) : null;
}

export function isUpcomingHeading(row: Row | undefined): boolean {
  if (!row || row.dates.length > 0 || row.prices.length > 0 || row.products.length > 0)
    return false;
  const isShort = row.tokens.length <= MAX_HEADING_TOKEN_COUNT;
  return isShort && listLabels(row.tokens).includes('upcoming');
}

/** What the date at `dateIndex` of `row` refers to, or null when it has no label. */
export function findDateLabel(
  row: Row,
  dateIndex: number,
  previousRow: Row | undefined,
): DateLabel | null {
  const labelBefore = readLabelBefore(row, dateIndex);
  if (labelBefore) return labelBefore;

  const labelAbove = readLabelAbove(row, dateIndex, previousRow);
  if (labelAbove === 'upcoming') return labelAbove;
  if (row.products.length > 0 && row.prices.length > 0) return 'treatment';
  if (row.summaryEntries.some((entry) => entry.kind === 'payment')) return 'secondary';
  return labelAbove;
}
