import { isUpcomingHeading } from './dateLabel';
import { coversIndex, listValues } from './phrases';
import { isRefinement, resolveProduct } from './product';
import { hasCharge, hasMarkedCount, hasOnlyAmounts, type ColumnTitle, type Row } from './rows';
import { findMeasures } from './vocabulary/items';
import { findZoneAreas } from './zones';

/** The rows that describe one injectable: its name, wrapped text, dose, price and lot. */
export interface ItemBlock {
  rows: Row[];
  /** The titles of the table that the item is in, if any. */
  columnTitles: ColumnTitle[];
  /** The index of the first receipt row below the block. */
  endIndex: number;
}

const MAX_BLOCK_ROW_COUNT = 10;
/** A larger volume is a bottle of skin care. */
const MAX_INJECTED_ML = 4;

/** "Botox with numbing, 20 units $240" is an injection; "Botox serum, 30 mL $98" is not. */
function isExcluded(row: Row): boolean {
  const hasInjectedDose = row.counts.some(
    ({ kind, value }) =>
      kind === 'units' || kind === 'syringe' || (kind === 'mL' && value <= MAX_INJECTED_ML),
  );
  return row.hasExclusion && !(row.products.length > 0 && hasCharge(row) && hasInjectedDose);
}

function canDescribeItem(row: Row): boolean {
  return row.summaryEntries.length === 0 && row.columnTitles.length === 0 && !isExcluded(row);
}

/** True for a row such as "20 @ 12.00 240.00", which prices the name above it. */
function isPriceDetail(row: Row | undefined): boolean {
  if (!row || !hasCharge(row) || row.products.length > 0 || !canDescribeItem(row)) return false;
  const measures = findMeasures(row.tokens);
  const otherTokens = row.tokens.filter((_, index) => !coversIndex(measures, index));
  return hasOnlyAmounts({ ...row, tokens: otherTokens });
}

/** True when the last price of `row` is the last price of `rowsAbove` times a printed count. */
function isMultiple(rowsAbove: readonly Row[], row: Row): boolean {
  const unitCents = rowsAbove.flatMap(({ prices }) => prices).at(-1)?.cents ?? 0;
  return [...rowsAbove, row]
    .flatMap(({ counts }) => counts)
    .some(({ value }) => value > 1 && value * unitCents === row.prices.at(-1)?.cents);
}

/** True unless `row` starts another item, by naming another product or having its own price. */
function continuesBlock({ rows }: ItemBlock, row: Row, nextRow: Row | undefined): boolean {
  if (rows.length >= MAX_BLOCK_ROW_COUNT) return false;
  const isBlockCharged = rows.some(hasCharge);
  const hasOwnCharge = hasCharge(row) || isPriceDetail(nextRow);
  const rowProduct = resolveProduct(listValues(row.products));
  if (!rowProduct) return !isBlockCharged || !hasOwnCharge || isMultiple(rows, row);

  const blockProduct = resolveProduct(rows.flatMap(({ products }) => listValues(products)));
  if (!blockProduct || (isBlockCharged && hasOwnCharge)) return false;
  // Two doses of one product, neither with a price, are two entries of a treatment record.
  const isSecondEntry = !isBlockCharged && rows.some(hasMarkedCount) && hasMarkedCount(row);
  if (isSecondEntry && blockProduct === rowProduct) return false;
  return isRefinement(blockProduct, rowProduct) || isRefinement(rowProduct, blockProduct);
}

function isPricedArea(row: Row): boolean {
  return row.products.length === 0 && hasCharge(row) && findZoneAreas(row.tokens).length > 0;
}

/** The heading, such as "Botox", when `row` prices one more area below it. */
function findSharedHeading({ rows: [heading, ...areaRows] }: ItemBlock, row: Row): Row | null {
  const isHeading = heading && !hasCharge(heading) && areaRows.some(isPricedArea);
  return isHeading && isPricedArea(row) ? heading : null;
}

/**
 * The row above a product belongs to it when it is the service that the product was used for
 * ("Lip augmentation $600") or, on some receipts, the product's "2 x 440,00".
 */
function includeRowAbove(block: ItemBlock, rowAbove: Row | undefined): ItemBlock {
  if (!rowAbove || !canDescribeItem(rowAbove) || rowAbove.prices.length === 0) return block;
  const chargedRow = block.rows.find(hasCharge);
  const belongsToBlock = chargedRow
    ? !hasCharge(rowAbove) && isMultiple([rowAbove], chargedRow)
    : hasCharge(rowAbove) && !hasOnlyAmounts(rowAbove);
  return belongsToBlock ? { ...block, rows: [rowAbove, ...block.rows] } : block;
}

/** True for a "2 x 440,00" that multiplies into the price of the row below it. */
function isQuantityOfNextRow(row: Row, nextRow: Row | undefined): boolean {
  if (hasCharge(row) || row.products.length > 0) return false;
  if (!nextRow || hasOnlyAmounts(nextRow)) return false;
  return /^\d+ ?x/i.test(row.text) && isMultiple([row], nextRow);
}

export function findItemBlocks(rows: readonly Row[]): ItemBlock[] {
  const blocks: ItemBlock[] = [];
  let columnTitles: ColumnTitle[] = [];

  for (const [index, row] of rows.entries()) {
    const [previousRow, nextRow] = [rows[index - 1], rows[index + 1]];
    if (row.columnTitles.length > 0) columnTitles = row.columnTitles;
    if (!canDescribeItem(row) || isQuantityOfNextRow(row, nextRow)) continue;

    const endIndex = index + 1;
    const lastBlock = blocks.at(-1);
    const openBlock = lastBlock?.endIndex === index ? lastBlock : undefined;
    const heading = openBlock && findSharedHeading(openBlock, row);
    if (heading) {
      blocks.push({ rows: [heading, row], columnTitles, endIndex });
    } else if (openBlock && continuesBlock(openBlock, row, nextRow)) {
      openBlock.rows.push(row);
      openBlock.endIndex = endIndex;
    } else if (row.products.length > 0 && !isUpcomingHeading(previousRow)) {
      blocks.push({ rows: [row], columnTitles, endIndex });
    }
  }

  return blocks.map((block, blockIndex) => {
    const indexAbove = block.endIndex - block.rows.length - 1;
    const isRowAboveUnassigned = indexAbove >= (blocks[blockIndex - 1]?.endIndex ?? 0);
    return isRowAboveUnassigned ? includeRowAbove(block, rows[indexAbove]) : block;
  });
}
