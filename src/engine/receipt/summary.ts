import { listValues, type TagOf } from './phrases';
import { readCents, type MoneyFormat, type Price } from './prices';
import type { TextRow } from './textRows';
import type { Token } from './tokens';
import { findSummaryTerms } from './vocabulary/summary';

export type SummaryKind =
  | 'total'
  | 'subtotal'
  | 'due'
  | 'tax'
  | 'discount'
  | 'tip'
  | 'payment'
  | 'change'
  | 'rounding'
  | 'informational';

type SummaryTerm = TagOf<typeof findSummaryTerms>;

/** A labelled amount that is not an item, such as "Sales tax $3.30". */
export interface SummaryEntry {
  kind: SummaryKind;
  cents: number;
}

/** For a label with several terms, the first of these wins: "Change due" is change. */
const KINDS_BY_PRECEDENCE = [
  'change',
  'rounding',
  'tip',
  'discount',
  'subtotal',
  'tax',
  'due',
  'payment',
  'total',
] as const;

/** A longer token between two prices is an unknown label, not a currency mark or tax code. */
const MAX_COLUMN_MARK_LENGTH = 3;

/** "Total GST" is a tax, but "Total incl. GST" is a total and "Total excl. GST" a subtotal. */
function applyQualifier(kind: SummaryKind, terms: readonly SummaryTerm[]): SummaryKind {
  const firstTerm = terms.find((term) => term !== 'including' && term !== 'excluding');
  const isSum =
    firstTerm === 'total' ||
    firstTerm === 'due' ||
    (firstTerm === 'amount' && !terms.includes('payment'));
  if (!isSum) return kind;
  if (terms.includes('excluding')) return kind === 'tip' ? 'total' : 'subtotal';
  if (!terms.includes('including')) return kind;
  return firstTerm === 'due' ? 'due' : 'total';
}

export function classifyLabel(tokens: readonly Token[]): SummaryKind | null {
  const terms = listValues(findSummaryTerms(tokens));
  const kind = KINDS_BY_PRECEDENCE.find((candidate) => terms.includes(candidate));
  if (!kind) return null;
  if (kind === 'discount' || !terms.includes('informational')) return applyQualifier(kind, terms);

  // In "Qty: 2 Total" the number ends one field, and the label of the amount starts after it.
  const numberIndex = tokens.findLastIndex(
    (token, index) => token.kind === 'number' && tokens[index + 1]?.text !== '%',
  );
  if (numberIndex === -1) return 'informational';
  return classifyLabel(tokens.slice(numberIndex + 1)) ?? 'informational';
}

/** A total may be a bare integer, as in "Total 408". */
function readBareTotal({ tokens }: TextRow, format: MoneyFormat): SummaryEntry[] {
  const [lastWord, number] = tokens.slice(-2);
  if (!lastWord || number?.kind !== 'number' || classifyLabel([lastWord]) !== 'total') return [];
  const cents = readCents(number.text, format);
  const kind = classifyLabel(tokens);
  return kind && cents !== null ? [{ kind, cents }] : [];
}

/** Each price takes the label to its left. Of several columns under a label, the largest counts. */
export function findSummaryEntries(
  row: TextRow,
  prices: readonly Price[],
  format: MoneyFormat,
): SummaryEntry[] {
  if (prices.length === 0) return readBareTotal(row, format);

  const entries: SummaryEntry[] = [];
  let labelStartIndex = 0;
  for (const price of prices) {
    const labelTokens = row.tokens.slice(labelStartIndex, price.tokenIndex);
    const kind = classifyLabel(labelTokens);
    const cents = price.groupedCents ?? price.cents;
    const previousEntry = entries.at(-1);
    const isNextColumn = labelTokens.every(({ text }) => text.length <= MAX_COLUMN_MARK_LENGTH);
    if (kind) {
      entries.push({ kind, cents });
    } else if (previousEntry && isNextColumn) {
      previousEntry.cents = Math.max(previousEntry.cents, cents);
    }
    labelStartIndex = price.tokenIndex + 1;
  }
  if (entries.length > 0) return entries;

  // The label can also follow an amount that starts the row, as in "$500.00 paid".
  const [price] = prices;
  const kind = price && price.tokenIndex <= 1 ? classifyLabel(row.tokens) : null;
  return price && kind ? [{ kind, cents: price.cents }] : [];
}
