import type { ItemBlock } from './itemBlocks';
import { listValues } from './phrases';
import { hasCharge, hasItemCharge, type Row } from './rows';
import { findPriceNotes } from './vocabulary/items';

/** A percentage discount is rounded, at most to a whole currency unit. */
const MAX_DISCOUNT_ROUNDING_CENTS = 50;

function listPriceNotes(rows: readonly Row[]): string[] {
  return rows.flatMap((row) => listValues(findPriceNotes(row.tokens)));
}

/** The last price of the block, unless the table puts tax or a running balance after it. */
function findPrintedCents({ rows, columnTitles }: ItemBlock): number | null {
  const charges = (rows.findLast(hasCharge)?.prices ?? [])
    .filter((price) => !price.isRate && !price.isNegative)
    .map((price) => price.cents);
  const lastTitle = columnTitles.at(-1);
  if (charges.length > 1 && lastTitle === 'balance') return Math.max(...charges.slice(0, -1));
  if (charges.length > 1 && lastTitle === 'adjustment') return Math.max(...charges);
  return charges.at(-1) ?? null;
}

/** For a line without a printed total. */
function computeCents(
  { rows }: ItemBlock,
  pricedCount: number | null,
  receiptRows: readonly Row[],
): number | null {
  if (listPriceNotes(rows).includes('free')) return 0;
  const rate = rows.flatMap((row) => row.prices).find((price) => price.isRate);
  if (!rate || !pricedCount) return null;

  const cents = Math.round(rate.cents * pricedCount);
  // In "20 units @ $240" the price is the line total if 20 times that would be more than twice
  // every sum on the receipt.
  const sums = receiptRows.flatMap((row) => row.summaryEntries);
  const isLineTotal =
    !rate.isPerUnit && sums.length > 0 && sums.every((sum) => sum.cents * 2 < cents);
  return isLineTotal ? rate.cents : cents;
}

function isPercentageOf(row: Row, discountCents: number, lineCents: number): boolean {
  const percentage = Number(/(\d{1,2}) ?%/.exec(row.text)?.[1]);
  return Math.abs((lineCents * percentage) / 100 - discountCents) <= MAX_DISCOUNT_ROUNDING_CENTS;
}

/** A discount below the last of several items is for all, unless something ties it to the line. */
function findDiscountCents(block: ItemBlock, lineCents: number, rows: readonly Row[]): number {
  const row = rows[block.endIndex];
  const [entry] = row?.summaryEntries ?? [];
  if (!row || entry?.kind !== 'discount' || entry.cents > lineCents) return 0;
  // Beside a regular price, the line total already reflects the discount.
  if (listPriceNotes([...block.rows, row]).includes('regularPrice')) return 0;

  const nextChargedRow = rows.slice(block.endIndex + 1).find(hasCharge);
  const isBetweenItems = nextChargedRow !== undefined && hasItemCharge(nextChargedRow);
  const isOnlyItem = !rows.slice(0, block.endIndex - block.rows.length).some(hasItemCharge);
  const isTiedToLine =
    row.products.length > 0 ||
    listPriceNotes([row]).includes('lineDiscount') ||
    isPercentageOf(row, entry.cents, lineCents);
  return isBetweenItems || isOnlyItem || isTiedToLine ? entry.cents : 0;
}

/** The line total after a discount on that line only. `pricedCount` multiplies a unit price. */
export function findLinePrice(
  block: ItemBlock,
  pricedCount: number | null,
  receiptRows: readonly Row[],
): number | null {
  const cents = findPrintedCents(block) ?? computeCents(block, pricedCount, receiptRows);
  return cents === null ? null : cents - findDiscountCents(block, cents, receiptRows);
}
