import type { Product } from '@/types/product';
import type { ReceiptItem } from '@/types/receipt';

import { findAmount } from './amount';
import { findItemBlocks, type ItemBlock } from './itemBlocks';
import { findLineDiscount, findLinePrice, type PriceContext } from './linePrice';
import { listValues } from './phrases';
import { findProducts, isBranded, resolveProduct } from './product';
import { findQuantity } from './quantity';
import type { Row } from './rows';
import { findZoneIds } from './zones';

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

function readItem(block: ItemBlock, context: PriceContext): ReceiptItem | null {
  const { rows } = block;
  const product = findBlockProduct(rows);
  if (!product) return null;

  const linePrice = findLinePrice(block, context);
  const quantity = findQuantity(block, linePrice?.numberIndex ?? -1, context.format.currency);
  const rateCents = rows.flatMap((row) => row.prices).find((price) => price.isRate)?.cents;
  const { amount, unitType } = findAmount(rows, quantity, product);
  const pricedCount = quantity?.value ?? amount;
  const lineCents =
    linePrice?.cents ?? (rateCents && pricedCount ? Math.round(rateCents * pricedCount) : null);
  const lotNumber = rows.find((row) => row.lotNumber)?.lotNumber ?? null;

  // A heading, an appointment type or an advertisement names a product but records nothing.
  const isCharged = isBranded(product) ? lineCents !== null : !!lineCents;
  if (!isCharged && amount === null && lotNumber === null) return null;
  return {
    productId: product.id,
    amount,
    unitType,
    priceCents: lineCents && lineCents - findLineDiscount(block, lineCents, context.rows),
    lotNumber,
    zoneIds: findZoneIds(rows.map((row) => row.tokens)),
  };
}

/** Treatment notes repeat a charged product to give its dose, lot or zones. */
function mergeNotes(items: readonly ReceiptItem[]): ReceiptItem[] {
  const chargedItems = items.filter((item) => item.priceCents !== null);
  const isNote = (item: ReceiptItem): boolean =>
    item.priceCents === null && chargedItems.some(({ productId }) => productId === item.productId);
  const notes = items.filter(isNote);

  return items
    .filter((item) => !isNote(item))
    .map((item) => {
      const isSameProduct = ({ productId }: ReceiptItem): boolean => productId === item.productId;
      const note = notes.find(isSameProduct);
      if (!note) return item;
      const lotNumber = item.lotNumber ?? note.lotNumber;
      const isOnlyPair = items.filter(isSameProduct).length === 2;
      if (!isOnlyPair) return { ...item, lotNumber };
      const { amount, unitType } = item.amount === null ? note : item;
      const { zoneIds } = item.zoneIds.length === 0 ? note : item;
      return { ...item, amount, unitType, lotNumber, zoneIds };
    });
}

/** One item per injectable line, in printed order. */
export function findItems(context: PriceContext): ReceiptItem[] {
  return mergeNotes(
    findItemBlocks(context.rows).flatMap((block) => readItem(block, context) ?? []),
  );
}
