import { coversIndex } from './phrases';
import { readCents, type MoneyFormat, type Price } from './prices';
import { hasItemCharge, type ColumnTitle, type Row } from './rows';

/** A line can exceed the total by the discounts on the whole receipt. */
const MAX_LINE_TO_TOTAL_RATIO = 1.25;
/** A single bare digit is a quantity. */
const MIN_BARE_PRICE_LENGTH = 2;

function removeCounts(row: Row, tokenIndexes: readonly number[]): Row['counts'] {
  return row.counts.filter(({ tokenIndex }) => !tokenIndexes.includes(tokenIndex));
}

/** In "1 150,00" the 1 is a thousands group, unless it is the quantity or ends the name. */
function isThousandsGroup(row: Row, price: Price, columnTitles: readonly ColumnTitle[]): boolean {
  const groupIndex = price.tokenIndex - 1;
  const isFirstCount = !row.counts.some(({ tokenIndex }) => tokenIndex < groupIndex);
  const isFollowedByTotal = price !== row.prices.at(-1);
  const isQuantity = isFirstCount && (columnTitles.includes('quantity') || isFollowedByTotal);
  return !isQuantity && !coversIndex(row.products, groupIndex);
}

/** Reads "1 150,00" as one price where the total allows it. */
export function joinThousandsGroups(
  row: Row,
  columnTitles: readonly ColumnTitle[],
  totalCents: number | null,
): Row {
  const maxCents = (totalCents ?? 0) * MAX_LINE_TO_TOTAL_RATIO;
  const groupedPrices = row.prices.filter(
    (price) =>
      (price.groupedCents ?? Infinity) <= maxCents && isThousandsGroup(row, price, columnTitles),
  );
  return {
    ...row,
    prices: row.prices.map((price) =>
      groupedPrices.includes(price)
        ? { ...price, cents: price.groupedCents ?? price.cents }
        : price,
    ),
    counts: removeCounts(
      row,
      groupedPrices.map((price) => price.tokenIndex - 1),
    ),
  };
}

function promoteBarePrice(row: Row, totalCents: number, format: MoneyFormat): Row {
  const tokenIndex = row.tokens.length - 1;
  const text = row.tokens[tokenIndex]?.text ?? '';
  const isBare = row.counts.some(
    (count) => count.kind === 'bare' && count.tokenIndex === tokenIndex,
  );
  if (!isBare || row.products.length === 0 || text.length < MIN_BARE_PRICE_LENGTH) return row;
  const cents = readCents(text, format);
  if (cents === null || cents > totalCents * MAX_LINE_TO_TOTAL_RATIO) return row;

  const price: Price = {
    cents,
    tokenIndex,
    groupedCents: null,
    isNegative: false,
    isRate: false,
    isPerUnit: false,
    hasCurrencyMark: false,
  };
  return { ...row, prices: [...row.prices, price], counts: removeCounts(row, [tokenIndex]) };
}

/** An informal receipt ends each item with a bare integer: "Botox 24u forehead 288". */
export function promoteBarePrices(
  rows: readonly Row[],
  totalCents: number | null,
  format: MoneyFormat,
): readonly Row[] {
  if (rows.some(hasItemCharge) || totalCents === null) return rows;
  return rows.map((row) => promoteBarePrice(row, totalCents, format));
}
