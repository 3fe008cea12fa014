import { findCounts } from './counts';
import { hasCharge, type ItemBlock } from './itemBlocks';
import { coversIndex, listValues } from './phrases';
import { readCents, type MoneyFormat } from './prices';
import type { Row } from './rows';
import { findPriceNotes } from './vocabulary/items';

export interface LinePrice {
  cents: number;
  /** The index of a token that belongs to the price but looks like a quantity, or -1. */
  numberIndex: number;
}

export interface PriceContext {
  rows: readonly Row[];
  totalCents: number | null;
  format: MoneyFormat;
}

function listPriceNotes(rows: readonly Row[]): string[] {
  return rows.flatMap((row) => listValues(findPriceNotes(row.tokens)));
}

function readCharge(
  row: Row,
  { columnTitles }: ItemBlock,
  totalCents: number | null,
): LinePrice | null {
  const charges = row.prices.filter((price) => !price.isRate && !price.isNegative);
  // A last column of tax or balance comes after the line total.
  const price =
    columnTitles.at(-1) === 'adjustment' && charges.length > 1
      ? charges.reduce((largest, charge) => (charge.cents >= largest.cents ? charge : largest))
      : charges.at(-1);
  if (!price) return null;

  // In "1 150,00" the 1 is a thousands group unless it is a quantity or ends the product's name.
  const groupIndex = price.tokenIndex - 1;
  const { groupedCents } = price;
  const hasOtherCount = findCounts(row).some(({ tokenIndex }) => tokenIndex !== groupIndex);
  const isGrouped =
    groupedCents !== null &&
    groupedCents <= (totalCents ?? 0) * 1.25 &&
    !coversIndex(row.products, groupIndex) &&
    (hasOtherCount || !columnTitles.includes('quantity')) &&
    !charges.some(
      (other) => other !== price && other.cents === price.cents && other.groupedCents === null,
    );
  return isGrouped
    ? { cents: groupedCents, numberIndex: groupIndex }
    : { cents: price.cents, numberIndex: -1 };
}

/** An informal receipt ends the row with a bare integer: "Botox 24u forehead 288". */
function readBareCharge(row: Row, { totalCents, format }: PriceContext): LinePrice | null {
  const numberIndex = row.tokens.length - 1;
  const isBare = findCounts(row).some(
    ({ kind, tokenIndex }) => kind === 'bare' && tokenIndex === numberIndex,
  );
  const text = row.tokens[numberIndex]?.text ?? '';
  const cents = isBare && text.length >= 2 ? readCents(text, format) : null;
  return cents !== null && cents <= (totalCents ?? 0) ? { cents, numberIndex } : null;
}

/** The printed line total, before any discount on a row below it. */
export function findLinePrice(block: ItemBlock, context: PriceContext): LinePrice | null {
  const chargedRow = block.rows.findLast(hasCharge);
  if (chargedRow) return readCharge(chargedRow, block, context.totalCents);
  if (listPriceNotes(block.rows).includes('free')) return { cents: 0, numberIndex: -1 };

  const hasFormalPrices = context.rows.some(
    (row) => row.summaryEntries.length === 0 && hasCharge(row),
  );
  if (hasFormalPrices) return null;
  return block.rows.map((row) => readBareCharge(row, context)).find(Boolean) ?? null;
}

function isPercentageOf(row: Row, discountCents: number, lineCents: number): boolean {
  const percentage = Number(/(\d{1,2}) ?%/.exec(row.text)?.[1]);
  return Math.abs((lineCents * percentage) / 100 - discountCents) < 1;
}

/** A discount below the last item is for the whole receipt unless something ties it to the line. */
export function findLineDiscount(
  block: ItemBlock,
  lineCents: number,
  rows: readonly Row[],
): number {
  const row = rows[block.endIndex];
  const [entry] = row?.summaryEntries ?? [];
  if (!row || entry?.kind !== 'discount' || entry.cents > lineCents) return 0;
  // Beside a regular price, the line total already reflects the discount.
  if (listPriceNotes(block.rows).includes('regularPrice')) return 0;

  const nextPricedRow = rows.slice(block.endIndex + 1).find((other) => other.prices.length > 0);
  const isBetweenItems = nextPricedRow?.summaryEntries.length === 0;
  const isTiedToLine =
    row.products.length > 0 ||
    listPriceNotes([row]).includes('lineDiscount') ||
    isPercentageOf(row, entry.cents, lineCents);
  return isBetweenItems || isTiedToLine ? entry.cents : 0;
}
