import { getMinorDigitCount } from '../format';
import { findCounts, type Count } from './counts';
import { hasCharge, type ItemBlock } from './itemBlocks';
import type { Price } from './prices';
import type { Row } from './rows';

/** A bare number above this is a billing code. */
const MAX_BARE_QUANTITY = 500;

function isProductOf(quantity: number, unitCents: number, lineCents: number): boolean {
  return Math.abs(quantity * unitCents - lineCents) < 1;
}

/** The count that multiplies an earlier price of the block into a later one. */
function findMultiplier(counts: readonly Count[], prices: readonly Price[]): Count | undefined {
  return counts.findLast(({ value }) =>
    prices.some((unitPrice) =>
      prices.some(
        (linePrice) =>
          linePrice !== unitPrice &&
          linePrice.cents > 0 &&
          isProductOf(value, unitPrice.cents, linePrice.cents),
      ),
    ),
  );
}

/** A quantity column may be printed with 2 decimals, which makes it look like a price. */
function findPriceLikeQuantity(
  { rows, columnTitles }: ItemBlock,
  currency: string,
): number | undefined {
  const prices = rows.find((row) => row.prices.length >= 2)?.prices ?? [];
  const quantityIndex = columnTitles.indexOf('quantity');
  const price = prices[quantityIndex > columnTitles.indexOf('price') ? 1 : 0];
  if (!price || price.hasCurrencyMark || price === prices.at(-1)) return undefined;

  const quantity = price.cents / 10 ** getMinorDigitCount(currency);
  const others = prices.filter((other) => other !== price);
  const isConfirmed = findMultiplier([{ kind: 'bare', value: quantity, tokenIndex: 0 }], others);
  const isOnlyUnmarked = others.every((other) => other.hasCurrencyMark);
  return isConfirmed || (quantityIndex !== -1 && isOnlyUnmarked) ? quantity : undefined;
}

/** A bare number is a quantity beside the prices, or at the start of a row that has no numbering. */
function findBareQuantity(
  row: Row,
  { columnTitles }: ItemBlock,
  priceGroupIndex: number,
): Count | undefined {
  const counts = findCounts(row).filter(
    ({ kind, value, tokenIndex }) =>
      kind === 'bare' && value <= MAX_BARE_QUANTITY && tokenIndex !== priceGroupIndex,
  );
  const isNumbered = columnTitles[0] === 'position' || /^\d+[.)] /.test(row.text);
  const isAfterName = ({ tokenIndex }: Count): boolean =>
    hasCharge(row) &&
    tokenIndex >= (row.products[0]?.endIndex ?? 0) &&
    tokenIndex < (row.prices.at(-1)?.tokenIndex ?? 0);
  const isLeading = ({ tokenIndex }: Count): boolean =>
    tokenIndex === 0 && !isNumbered && row.products.length + row.prices.length > 0;
  return (
    counts.findLast((count) => count.tokenIndex > 0 && isAfterName(count)) ?? counts.find(isLeading)
  );
}

/** The number of things sold on the line, or the dose that its unit price applies to. */
export function findQuantity(
  block: ItemBlock,
  priceGroupIndex: number,
  currency: string,
): Pick<Count, 'kind' | 'value'> | undefined {
  const counts = block.rows.flatMap(findCounts);
  // A table has few price columns, and the limit keeps the pairwise search small.
  const prices = block.rows.flatMap((row) => row.prices).slice(0, 6);
  const priceLikeQuantity = findPriceLikeQuantity(block, currency);
  if (priceLikeQuantity) return { kind: 'quantity', value: priceLikeQuantity };

  return (
    findMultiplier(counts, prices) ??
    counts.find((count) => count.kind === 'quantity') ??
    block.rows.map((row) => findBareQuantity(row, block, priceGroupIndex)).find(Boolean)
  );
}
