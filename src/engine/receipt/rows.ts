import type { Product } from '@/types/product';

import { findCounts, type Count } from './counts';
import { findCurrencies } from './currency';
import { coversIndex, listValues, type PhraseMatch, type TagOf } from './phrases';
import { findPrices, type MoneyFormat, type Price } from './prices';
import { findRowProducts } from './product';
import { classifyLabel, findSummaryEntries, type SummaryEntry } from './summary';
import type { TextRow } from './textRows';
import { findColumnTitles, findItemExclusions } from './vocabulary/items';

export type ColumnTitle = TagOf<typeof findColumnTitles>;

/** A printed row with everything that more than one field needs from it. */
export interface Row extends TextRow {
  prices: Price[];
  products: PhraseMatch<Product>[];
  counts: Count[];
  /** True when a word marks the row as a retail product, another service or a notice. */
  hasExclusion: boolean;
  /** Empty unless the row is the header of a table. */
  columnTitles: ColumnTitle[];
  summaryEntries: SummaryEntry[];
}

/** True when `row` has a price that is an amount charged and not a rate. */
export function hasCharge(row: Row): boolean {
  return row.prices.some((price) => !price.isRate);
}

/** True for a charge that is not a total, tax, discount or payment. */
export function hasItemCharge(row: Row): boolean {
  return row.summaryEntries.length === 0 && hasCharge(row);
}

export function hasMarkedCount(row: Row): boolean {
  return row.counts.some(({ kind }) => kind !== 'bare');
}

/** True when the row has no word other than a currency mark. */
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

function readRow(textRow: TextRow, format: MoneyFormat): Row {
  const prices = findPrices(textRow, format);
  const products = findRowProducts(textRow.tokens, prices);
  return {
    ...textRow,
    prices,
    products,
    counts: findCounts(textRow, prices, products),
    hasExclusion: findItemExclusions(textRow.tokens).some(
      ({ startIndex }) => !coversIndex(products, startIndex),
    ),
    columnTitles: readColumnTitles(textRow),
    summaryEntries: findSummaryEntries(textRow, prices, format),
  };
}

/** "Botox promo $199" is an item above the subtotal and a discount below it. */
function isItem(row: Row, previousRow: Row | undefined, isBelowSubtotal: boolean): boolean {
  if (row.products.length > 0) {
    return !row.hasExclusion && (!isBelowSubtotal || hasMarkedCount(row));
  }
  // "20 units, 10% off $216" prices the product above it.
  const followsUnpricedProduct = !!previousRow?.products.length && !hasCharge(previousRow);
  return followsUnpricedProduct && hasMarkedCount(row);
}

/** An amount that stands alone takes its label from the row above. */
function readEntryWithLabelAbove(row: Row, labelRow: Row | undefined): SummaryEntry[] {
  const [price] = row.prices;
  if (!price || !labelRow || !hasOnlyAmounts(row)) return [];
  const { prices, products, columnTitles, tokens } = labelRow;
  const isLabel = prices.length === 0 && products.length === 0 && columnTitles.length === 0;
  const kind = isLabel ? classifyLabel(tokens) : null;
  return kind ? [{ kind, cents: price.groupedCents ?? price.cents }] : [];
}

function resolveSummaryEntries(
  row: Row,
  previousRow: Row | undefined,
  isBelowSubtotal: boolean,
): SummaryEntry[] {
  const lastPrice = row.prices.at(-1);
  if (!lastPrice?.isNegative && isItem(row, previousRow, isBelowSubtotal)) return [];
  if (row.summaryEntries.length > 0) return row.summaryEntries;

  const entries = readEntryWithLabelAbove(row, previousRow);
  const isUnlabelledReduction = entries.length === 0 && lastPrice?.isNegative;
  return isUnlabelledReduction ? [{ kind: 'discount', cents: lastPrice.cents }] : entries;
}

export function readRows(textRows: readonly TextRow[], format: MoneyFormat): Row[] {
  const rows = textRows.map((textRow) => readRow(textRow, format));
  const subtotalIndex = rows.findLastIndex((row) => row.summaryEntries[0]?.kind === 'subtotal');
  return rows.map((row, index) => {
    const isBelowSubtotal = subtotalIndex !== -1 && index > subtotalIndex;
    return { ...row, summaryEntries: resolveSummaryEntries(row, rows[index - 1], isBelowSubtotal) };
  });
}
