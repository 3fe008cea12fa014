import type { Product } from '@/types/product';
import type { ReceiptItem } from '@/types/receipt';

import { findAmount } from './amount';
import { findItemBlocks, type ItemBlock } from './itemBlocks';
import { findLinePrice } from './linePrice';
import { listValues } from './phrases';
import { joinThousandsGroups, promoteBarePrices } from './priceRepair';
import type { MoneyFormat } from './prices';
import { findProducts, isBranded, resolveProduct } from './product';
import { findQuantity } from './quantity';
import { hasCharge, hasItemCharge, type Row } from './rows';
import { findZoneIds } from './zones';

/** Far above any discount, and below the factor of 100 that a lost decimal separator causes. */
const MAX_PRICE_TO_TOTAL_RATIO = 20;

/** A wrapped name continues on the next row, after the first row's quantity and prices. */
function findBlockProduct(rows: readonly Row[]): Product | null {
  const wrappedProducts = rows.flatMap((row, index) => {
    const name = row.products.at(-1);
    const nextTokens = rows[index + 1]?.tokens ?? [];
    if (!name || nextTokens[0]?.kind !== 'word') return [];
    const nameTokens = row.tokens.slice(name.startIndex, name.endIndex);
    return findProducts([...nameTokens, ...nextTokens]).slice(0, 1);
  });
  const products = listValues(rows.flatMap((row) => row.products));
  return resolveProduct([...products, ...listValues(wrappedProducts)]);
}

function readItem(
  block: ItemBlock,
  receiptRows: readonly Row[],
  currency: string,
): ReceiptItem | null {
  const { rows } = block;
  const product = findBlockProduct(rows);
  if (!product) return null;

  const quantity = findQuantity(block, currency);
  const { amount, unitType } = findAmount(rows, quantity, product);
  const priceCents = findLinePrice(block, quantity?.value ?? amount, receiptRows);
  const lotNumber = rows.find((row) => row.lotNumber)?.lotNumber ?? null;

  // A heading, an appointment type or an advertisement names a product but records nothing.
  // A price of 0 counts only for a branded product.
  const isCharged = priceCents !== null && (priceCents > 0 || isBranded(product));
  if (!isCharged && amount === null && lotNumber === null) return null;
  const zoneIds = findZoneIds(rows.map((row) => row.tokens));
  return { productId: product.id, amount, unitType, priceCents, lotNumber, zoneIds };
}

/** A priced product below the last total is an advertisement, if there are items above it. */
function removeFooterOffers(blocks: readonly ItemBlock[], rows: readonly Row[]): ItemBlock[] {
  const totalIndex = rows.findLastIndex((row) =>
    row.summaryEntries.some(({ kind }) => kind === 'total' || kind === 'subtotal'),
  );
  const hasItemsAbove = rows.slice(0, Math.max(totalIndex, 0)).some(hasCharge);
  const isOffer = (block: ItemBlock): boolean =>
    block.endIndex > totalIndex && block.rows.some((row) => row.prices.length > 0);
  return blocks.filter((block) => !(hasItemsAbove && isOffer(block)));
}

/** Treatment notes repeat a charged product to give its dose, lot or zones. */
function mergeNotes(items: readonly ReceiptItem[]): ReceiptItem[] {
  const chargedItems = items.filter((item) => item.priceCents !== null);
  const isNote = (item: ReceiptItem): boolean =>
    item.priceCents === null && chargedItems.some(({ productId }) => productId === item.productId);
  const notes = items.filter(isNote);

  return items
    .filter((item) => !notes.includes(item))
    .map((item) => {
      const isSameProduct = ({ productId }: ReceiptItem): boolean => productId === item.productId;
      const note = notes.find(isSameProduct);
      if (!note) return item;
      const lotNumber = item.lotNumber ?? note.lotNumber;
      // With several charged lines of the product, the note's dose and zones could belong to any.
      const isOnlyPair = items.filter(isSameProduct).length === 2;
      if (!isOnlyPair) return { ...item, lotNumber };
      const { amount, unitType } = item.amount === null ? note : item;
      const { zoneIds } = item.zoneIds.length === 0 ? note : item;
      return { ...item, amount, unitType, lotNumber, zoneIds };
    });
}

/** When a receipt names one treatment and prices nothing else, its first sum is that price. */
function priceSoleItem(items: ReceiptItem[], rows: readonly Row[]): ReceiptItem[] {
  const [item, otherItem] = items;
  if (!item || otherItem || item.priceCents !== null || rows.some(hasItemCharge)) return items;
  const sum = rows
    .flatMap((row) => row.summaryEntries)
    .find(({ kind }) => kind === 'subtotal' || kind === 'total');
  return [{ ...item, priceCents: sum?.cents ?? null }];
}

function removeMisreadPrice(item: ReceiptItem, totalCents: number | null): ReceiptItem {
  const isMisread = !!totalCents && (item.priceCents ?? 0) > totalCents * MAX_PRICE_TO_TOTAL_RATIO;
  return isMisread ? { ...item, priceCents: null } : item;
}

/** One item per injectable line, in printed order. */
export function findItems(
  printedRows: readonly Row[],
  totalCents: number | null,
  format: MoneyFormat,
): ReceiptItem[] {
  const rows = promoteBarePrices(printedRows, totalCents, format);
  const items = removeFooterOffers(findItemBlocks(rows), rows).flatMap((block) => {
    const blockRows = block.rows.map((row) =>
      joinThousandsGroups(row, block.columnTitles, totalCents),
    );
    return readItem({ ...block, rows: blockRows }, rows, format.currency) ?? [];
  });
  return priceSoleItem(mergeNotes(items), rows).map((item) => removeMisreadPrice(item, totalCents));
}
