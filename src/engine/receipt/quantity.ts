import { toMajorUnits } from '../format';
import type { Count } from './counts';
import type { ItemBlock } from './itemBlocks';
import type { Price } from './prices';
import { hasCharge, type Row } from './rows';

/** How many of something the line sells. */
export type Quantity = Pick<Count, 'kind' | 'value'>;

/** A bare number above this is a billing code. */
const MAX_BARE_QUANTITY = 500;
/** A table has few price columns, and the limit keeps the pairwise search small. */
const MAX_PRICE_COUNT = 6;
/** As in "1. Botox" and "2) Voluma". */
const LIST_NUMBER = /^\d+[.)] /;

/** True when `value` times one of `prices` gives another. */
function isMultiplier(value: number, prices: readonly Price[]): boolean {
  return prices.some((unitPrice) =>
    prices.some(
      (linePrice) =>
        linePrice !== unitPrice &&
        linePrice.cents > 0 &&
        Math.abs(value * unitPrice.cents - linePrice.cents) < 1,
    ),
  );
}

/** A quantity column may be printed with 2 decimals, which makes it look like a price. */
function findPriceLikeQuantity(
  { rows, columnTitles }: ItemBlock,
  currency: string,
): Quantity | null {
  const prices = rows.find((row) => row.prices.length >= 2)?.prices.slice(0, MAX_PRICE_COUNT) ?? [];
  const columnIndex = columnTitles.indexOf('quantity');
  const followsUnitPrice = columnIndex > columnTitles.indexOf('price') && prices.length > 2;
  const price = prices[followsUnitPrice ? 1 : 0];
  if (!price || price.hasCurrencyMark) return null;

  const value = toMajorUnits(price.cents, currency);
  const otherPrices = prices.filter((other) => other !== price);
  const isOnlyUnmarked = columnIndex !== -1 && otherPrices.every((other) => other.hasCurrencyMark);
  return isOnlyUnmarked || isMultiplier(value, otherPrices) ? { kind: 'quantity', value } : null;
}

/** A bare number is a quantity between the name and the price, or first in an unnumbered row. */
function findBareQuantity(row: Row, { columnTitles }: ItemBlock): Count | undefined {
  const counts = row.counts.filter(
    ({ kind, value }) => kind === 'bare' && value <= MAX_BARE_QUANTITY,
  );
  const nameEndIndex = row.products[0]?.endIndex ?? 0;
  const priceIndex = hasCharge(row) ? (row.prices.at(-1)?.tokenIndex ?? 0) : 0;
  const countAfterName = counts.findLast(
    ({ tokenIndex }) => tokenIndex > 0 && tokenIndex >= nameEndIndex && tokenIndex < priceIndex,
  );
  const isNumbered = columnTitles[0] === 'position' || LIST_NUMBER.test(row.text);
  const canStartWithQuantity = !isNumbered && (row.products.length > 0 || row.prices.length > 0);
  return (
    countAfterName ?? counts.find(({ tokenIndex }) => canStartWithQuantity && tokenIndex === 0)
  );
}

/** A unit price and a line total imply the quantity, which OCR drops when it is a lone digit. */
function deriveQuantity(prices: readonly Price[], { columnTitles }: ItemBlock): Quantity | null {
  const rate = columnTitles.includes('quantity')
    ? prices[0]
    : prices.find((price) => price.isPerUnit);
  const charge = prices.findLast((price) => !price.isRate);
  const value = rate && charge && rate !== charge ? charge.cents / rate.cents : 0;
  return Number.isInteger(value) && value > 0 ? { kind: 'quantity', value } : null;
}

/** Tries the most reliable evidence first: a count that multiplies one price into another. */
export function findQuantity(block: ItemBlock, currency: string): Quantity | null {
  const counts = block.rows.flatMap((row) => row.counts);
  const prices = block.rows.flatMap((row) => row.prices).slice(0, MAX_PRICE_COUNT);
  return (
    counts.findLast(({ value }) => isMultiplier(value, prices)) ??
    findPriceLikeQuantity(block, currency) ??
    counts.find((count) => count.kind === 'quantity') ??
    block.rows.map((row) => findBareQuantity(row, block)).find(Boolean) ??
    (counts.length === 0 ? deriveQuantity(prices, block) : null)
  );
}
