import { findCounts } from './counts';
import { listValues } from './phrases';
import { isBranded, isRefinement, resolveProduct } from './product';
import { hasOnlyAmounts, type ColumnTitle, type Row } from './rows';
import { findDateLabels } from './vocabulary/dates';
import { findZoneAreas } from './zones';

/** The rows that describe one injectable: its name, wrapped text, dose, price and lot. */
export interface ItemBlock {
  rows: Row[];
  /** The titles of the table that the item is in, if any. */
  columnTitles: ColumnTitle[];
  /** The index of the first receipt row below the block. */
  endIndex: number;
}

const MAX_BLOCK_ROW_COUNT = 7;

export function hasCharge(row: Row): boolean {
  return row.prices.some((price) => !price.isRate);
}

/** "Botox with numbing cream, 20 units" is an injection; "Botox serum, 30 mL" is not. */
function isExcluded(row: Row): boolean {
  if (!row.hasExclusion) return false;
  const hasInjectedDose = findCounts(row).some(
    ({ kind, value }) => kind === 'units' || kind === 'syringe' || (kind === 'mL' && value <= 4),
  );
  const isCharged = row.products.length > 0 && hasCharge(row);
  return !(isCharged && hasInjectedDose);
}

function isUpcomingHeading(row: Row | undefined): boolean {
  if (!row || row.dates.length + row.prices.length + row.products.length > 0) return false;
  return findDateLabels(row.tokens)[0]?.value === 'upcoming' && row.tokens.length <= 4;
}

function canDescribeItem(row: Row): boolean {
  return row.summaryEntries.length + row.columnTitles.length === 0 && !isExcluded(row);
}

/** True when `row` multiplies out a unit price from the block, as in "20 units $240". */
function isExtension(blockRows: readonly Row[], row: Row): boolean {
  const unitCents = blockRows.flatMap(({ prices }) => prices).at(-1)?.cents ?? 0;
  return [...blockRows, row]
    .flatMap(findCounts)
    .some(({ value }) => value > 1 && value * unitCents === row.prices.at(-1)?.cents);
}

function hasMarkedCount(row: Row): boolean {
  return findCounts(row).some(({ kind }) => kind !== 'bare');
}

/** True for a row such as "20 @ 12.00 240.00", which prices the name above it. */
function isPriceDetail(row: Row | undefined): boolean {
  if (!row || !hasCharge(row) || row.products.length > 0 || !canDescribeItem(row)) return false;
  return hasOnlyAmounts(row) || hasMarkedCount(row);
}

function continuesBlock({ rows }: ItemBlock, row: Row, nextRow: Row | undefined): boolean {
  if (rows.length >= MAX_BLOCK_ROW_COUNT) return false;
  const isBlockCharged = rows.some(hasCharge);
  if (row.products.length === 0)
    return !isBlockCharged || !hasCharge(row) || isExtension(rows, row);

  const blockProduct = resolveProduct(rows.flatMap(({ products }) => listValues(products)));
  const rowProduct = resolveProduct(listValues(row.products));
  const hasOwnCharge = hasCharge(row) || isPriceDetail(nextRow);
  if (!blockProduct || !rowProduct || (isBlockCharged && hasOwnCharge)) return false;
  if (blockProduct === rowProduct)
    return isBlockCharged || !rows.some(hasMarkedCount) || !hasMarkedCount(row);
  return (
    isRefinement(blockProduct, rowProduct) ||
    (!isBranded(rowProduct) && isRefinement(rowProduct, blockProduct))
  );
}

/** True when `row` prices one more area under a heading such as "Botox". */
function isFurtherArea({ rows: [heading, ...detailRows] }: ItemBlock, row: Row): boolean {
  const isPricedArea = (candidate: Row): boolean =>
    candidate.products.length === 0 &&
    hasCharge(candidate) &&
    findZoneAreas(candidate.tokens).length > 0;
  return !!heading && !hasCharge(heading) && detailRows.some(isPricedArea) && isPricedArea(row);
}

/** A brand without a price may be a detail of the service above it: "Lip augmentation $600". */
function includeServiceAbove(
  block: ItemBlock,
  rows: readonly Row[],
  firstFreeIndex: number,
): ItemBlock {
  const serviceIndex = block.endIndex - block.rows.length - 1;
  const service = rows[serviceIndex];
  if (!service || serviceIndex < firstFreeIndex || block.rows.some(hasCharge)) return block;
  const isService = hasCharge(service) && canDescribeItem(service) && !hasOnlyAmounts(service);
  return isService ? { ...block, rows: [service, ...block.rows] } : block;
}

export function findItemBlocks(rows: readonly Row[]): ItemBlock[] {
  const blocks: ItemBlock[] = [];
  let columnTitles: ColumnTitle[] = [];

  for (const [index, row] of rows.entries()) {
    if (row.columnTitles.length > 0) columnTitles = row.columnTitles;
    if (!canDescribeItem(row)) continue;

    const lastBlock = blocks.at(-1);
    const openBlock = lastBlock?.endIndex === index ? lastBlock : undefined;
    if (openBlock && isFurtherArea(openBlock, row)) {
      blocks.push({
        rows: [...openBlock.rows.slice(0, 1), row],
        columnTitles,
        endIndex: index + 1,
      });
    } else if (openBlock && continuesBlock(openBlock, row, rows[index + 1])) {
      openBlock.rows.push(row);
      openBlock.endIndex = index + 1;
    } else if (row.products.length > 0 && !isUpcomingHeading(rows[index - 1])) {
      blocks.push({ rows: [row], columnTitles, endIndex: index + 1 });
    }
  }
  return blocks.map((block, index) =>
    includeServiceAbove(block, rows, blocks[index - 1]?.endIndex ?? 0),
  );
}
