import type { Product } from '@/types/product';

import { findCurrencies } from './currency';
import { coversIndex, listValues, type PhraseMatch } from './phrases';
import { findPrices, type MoneyFormat, type Price } from './prices';
import { findProducts } from './product';
import { classifyLabel, findSummaryEntries, type SummaryEntry } from './summary';
import type { TextRow } from './textRows';
import { findColumnTitles, findItemExclusions } from './vocabulary/items';

export type ColumnTitle = ReturnType<typeof findColumnTitles>[number]['value'];

/** A printed row with everything that more than one field needs from it. */
export interface Row extends TextRow {
  prices: Price[];
  products: PhraseMatch<Product>[];
  /** True when a word marks the row as a retail product, another service or a notice. */
  hasExclusion: boolean;
  summaryEntries: SummaryEntry[];
  /** Empty unless the row is the header of a table. */
  columnTitles: ColumnTitle[];
}

export function hasOnlyAmounts({ tokens }: TextRow): boolean {
  const marks = findCurrencies(tokens);
  return tokens.every((token, index) => token.kind !== 'word' || coversIndex(marks, index));
}

function readColumnTitles({ tokens }: TextRow): ColumnTitle[] {
  if (tokens.some((token) => token.kind === 'number')) return [];
  const titles = listValues(findColumnTitles(tokens));
  const isHeader = titles.includes('description') || titles.includes('quantity');
  return isHeader && titles.includes('price') ? titles : [];
}

/** A reduction is a summary row even if it names a product; "Botox, 10% off $432" is an item. */
function isItemRow(row: Row): boolean {
  return row.products.length > 0 && !row.hasExclusion && !row.prices.at(-1)?.isNegative;
}

function readRow(textRow: TextRow, format: MoneyFormat): Row {
  const prices = findPrices(textRow, format);
  const products = findProducts(textRow.tokens);
  const columnTitles = readColumnTitles(textRow);
  const hasExclusion = findItemExclusions(textRow.tokens).some(
    ({ startIndex }) => !coversIndex(products, startIndex),
  );
  const row: Row = { ...textRow, prices, products, hasExclusion, columnTitles, summaryEntries: [] };
  if (isItemRow(row)) return row;

  const summaryEntries = findSummaryEntries(textRow, prices, format);
  const lastPrice = prices.at(-1);
  const isUnlabelledReduction = summaryEntries.length === 0 && lastPrice?.isNegative;
  return {
    ...row,
    summaryEntries: isUnlabelledReduction
      ? [{ kind: 'discount', cents: lastPrice.cents }]
      : summaryEntries,
  };
}

/** Gives an amount that stands alone the label from the row above it. */
function inheritLabel(row: Row, previousRow: Row | undefined): Row {
  const [price] = row.prices;
  if (!price || !previousRow || !hasOnlyAmounts(row)) return row;
  const { prices, products, columnTitles, tokens } = previousRow;
  if (prices.length + products.length + columnTitles.length > 0) return row;
  const kind = classifyLabel(tokens);
  return kind
    ? { ...row, summaryEntries: [{ kind, cents: price.groupedCents ?? price.cents }] }
    : row;
}

export function readRows(textRows: readonly TextRow[], format: MoneyFormat): Row[] {
  return textRows
    .map((textRow) => readRow(textRow, format))
    .map((row, index, rows) => inheritLabel(row, rows[index - 1]));
}
