import { sumBy } from '../collections';
import { listValues } from './phrases';
import { hasCharge, hasOnlyAmounts, type Row } from './rows';
import type { SummaryEntry, SummaryKind } from './summary';
import { findSummaryTerms } from './vocabulary/summary';

type Entries = readonly SummaryEntry[];

/** Cash rounding moves a total by less than this. */
const MAX_ROUNDING_CENTS = 10;

function sumCentsOfKind(entries: Entries, kind: SummaryKind): number {
  return sumBy(entries, (entry) => (entry.kind === kind ? entry.cents : 0));
}

function isTotal({ kind, cents }: SummaryEntry): boolean {
  return kind === 'total' || (kind === 'due' && cents > 0);
}

/** A tax table or a tip guide has totals of its own, so reading ends at its heading. */
function listEntries(rows: readonly Row[]): SummaryEntry[] {
  const entries: SummaryEntry[] = [];
  for (const row of rows) {
    const isAppendix = listValues(findSummaryTerms(row.tokens)).includes('appendix');
    if (isAppendix && entries.length > 0) break;
    entries.push(...row.summaryEntries);
  }
  return entries;
}

/** The index of the last total before payment starts; later totals are balances or copies. */
function findTotalIndex(entries: Entries): number {
  const lastSubtotalIndex = entries.findLastIndex((entry) => entry.kind === 'subtotal');
  let totalIndex = -1;
  for (const [index, entry] of entries.entries()) {
    const totalCents = entries[totalIndex]?.cents ?? 0;
    const isPayment = entry.kind === 'payment' || entry.kind === 'change';
    if (isPayment && totalCents > 0 && index > lastSubtotalIndex) break;

    // A "Rounding" row prints either the adjustment or the rounded total.
    const isRoundedTotal =
      entry.kind === 'rounding' &&
      entry.cents > MAX_ROUNDING_CENTS &&
      Math.abs(entry.cents - totalCents) < MAX_ROUNDING_CENTS;
    const isZeroAfterTotal = entry.cents === 0 && totalCents > 0;
    // Directly below a total, a smaller amount due reflects a payment that was not recognized.
    const isRemainder =
      entry.kind === 'due' && index === totalIndex + 1 && entry.cents < totalCents;
    if ((isTotal(entry) && !isZeroAfterTotal && !isRemainder) || isRoundedTotal) totalIndex = index;
  }
  return totalIndex;
}

/** The last subtotal less later discounts: with later taxes added, then with taxes included. */
function computeFromSubtotal(entries: Entries): number[] {
  const subtotalIndex = entries.findLastIndex((entry) => entry.kind === 'subtotal');
  const subtotal = entries[subtotalIndex];
  if (!subtotal) return [];
  const adjustments = entries.slice(subtotalIndex);
  const discountedCents = subtotal.cents - sumCentsOfKind(adjustments, 'discount');
  return [discountedCents + sumCentsOfKind(adjustments, 'tax'), discountedCents];
}

/** Subtracts a tip from the printed total, and adds a deposit that was deducted from it. */
function adjustTotal(total: SummaryEntry, precedingEntries: Entries): number {
  const computedTotals = computeFromSubtotal(precedingEntries);
  if (computedTotals.includes(total.cents)) return total.cents;

  const tipCents = precedingEntries.findLast((entry) => entry.kind === 'tip')?.cents ?? 0;
  const centsWithoutTip = total.cents - tipCents;
  const centsWithPayments = centsWithoutTip + sumCentsOfKind(precedingEntries, 'payment');
  return total.kind === 'due' || computedTotals.includes(centsWithPayments)
    ? centsWithPayments
    : centsWithoutTip;
}

/** Without a printed total, the subtotal or else the payment gives it. */
function inferTotal(entries: Entries): number | null {
  const [computedTotal] = computeFromSubtotal(entries);
  if (computedTotal !== undefined) return computedTotal;

  // One payment is often printed twice, as "Visa" and as "Amount paid".
  const payments = entries.filter((entry) => entry.kind === 'payment').map((entry) => entry.cents);
  if (payments.length === 0) return null;
  const largestCents = Math.max(...payments);
  const otherCents = sumBy(payments, (cents) => cents) - largestCents;
  const isRepeated = otherCents === largestCents;
  const paidCents = isRepeated ? largestCents : largestCents + otherCents;
  return paidCents - sumCentsOfKind(entries, 'change') - sumCentsOfKind(entries, 'tip');
}

/** A price without a known label is the total if it is the sum of the others, or the only one. */
function findUnlabelledTotal(rows: readonly Row[]): number | null {
  const chargedRows = rows.filter(hasCharge);
  const getCents = (row: Row): number => row.prices.at(-1)?.cents ?? 0;
  const sumCents = sumBy(chargedRows, getCents);
  const isSumOfOthers = (row: Row): boolean => getCents(row) * 2 === sumCents;
  const isOnlyAmount = (row: Row): boolean =>
    chargedRows.length === 1 &&
    (hasOnlyAmounts(row) || findSummaryTerms(row.tokens)[0]?.value === 'amount');

  const totalRow = chargedRows.findLast(
    (row) => row.products.length === 0 && (isSumOfOthers(row) || isOnlyAmount(row)),
  );
  return totalRow ? getCents(totalRow) : null;
}

/** The grand total after discounts and tax, before any tip, deposit or other payment. */
export function findTotal(rows: readonly Row[]): number | null {
  const entries = listEntries(rows);
  const totalIndex = findTotalIndex(entries);
  const total = entries[totalIndex];
  const cents = total
    ? adjustTotal(total, entries.slice(0, totalIndex))
    : (inferTotal(entries) ?? findUnlabelledTotal(rows));
  return cents !== null && cents >= 0 ? cents : null;
}
