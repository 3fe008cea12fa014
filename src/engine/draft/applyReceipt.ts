import { CATEGORIES } from '@/data/categories';
import { MAX_NAME_LENGTH } from '@/types/limits';
import type { ParsedReceipt, ReceiptItem } from '@/types/receipt';
import type { ZoneId } from '@/types/zone';

import { groupBy } from '../collections';
import { FALLBACK_CURRENCY } from '../document';
import { getMinorDigitCount } from '../format';
import { getProduct, type ProductIndex } from '../products';
import { compareZoneIds, getZone } from '../zones';
import {
  createRow,
  formatAmountText,
  formatPriceText,
  type DraftRow,
  type NumberFormat,
  type VisitDraft,
} from './draft';
import { changeCurrency, changePriceMode } from './prices';
import { chooseProviderByName, type ProviderContext } from './providerChoice';
import { distributeRow, listSelectedZoneIds, markRowScanned, toggleZone } from './rows';

interface ReceiptContext extends ProviderContext {
  products: ProductIndex;
  locale: string;
}

/** Fills the empty fields of `scannedRow` from the row with the same zones and product. */
function keepTypedValues(scannedRow: DraftRow, rows: readonly DraftRow[]): DraftRow {
  const typedRow = rows.find(
    ({ zoneIds, productId }) =>
      zoneIds.join() === scannedRow.zoneIds.join() && productId === scannedRow.productId,
  );
  if (!typedRow) return scannedRow;
  const { amountText, unitType, isAmountUnknown } = scannedRow.amountText ? scannedRow : typedRow;
  return {
    ...scannedRow,
    amountText,
    unitType,
    isAmountUnknown,
    priceText: scannedRow.priceText || typedRow.priceText,
    lotNumber: scannedRow.lotNumber || typedRow.lotNumber,
  };
}

/** Replaces the scanned line at `rowIndex` with a row for each area of `zoneIds`. */
export function assignZones(
  rows: DraftRow[],
  rowIndex: number,
  zoneIds: ZoneId[],
  format: NumberFormat,
): DraftRow[] {
  const line = rows[rowIndex];
  if (!line || zoneIds.length === 0) return rows;
  const sortedZoneIds = [...zoneIds].sort(compareZoneIds);
  const zoneGroups = [...groupBy(sortedZoneIds, (zoneId) => getZone(zoneId).area).values()];
  const assignedRows = distributeRow(line, zoneGroups, format).map((row) =>
    keepTypedValues(markRowScanned(row), rows),
  );
  // A zone has one row, so the line takes over any zone that was already selected.
  const otherRows = listSelectedZoneIds(rows)
    .filter((zoneId) => zoneIds.includes(zoneId))
    .reduce((remainingRows, zoneId) => toggleZone(remainingRows, zoneId, format), rows);
  return otherRows.flatMap((row) => (row === line ? assignedRows : row));
}

function createLineRow(item: ReceiptItem, products: ProductIndex, format: NumberFormat): DraftRow {
  const product = getProduct(products, item.productId);
  const unitType = CATEGORIES[product.category].unitTypes.find((unit) => unit === item.unitType);
  return createRow({
    zoneIds: [],
    productId: product.id,
    unitType: unitType ?? product.unitType,
    amountText: formatAmountText(unitType ? item.amount : null, format.locale),
    priceText: formatPriceText(item.priceCents, format),
    lotNumber: item.lotNumber ?? '',
  });
}

function addItems(draft: VisitDraft, items: ReceiptItem[], context: ReceiptContext): DraftRow[] {
  const format = { currency: draft.currency, locale: context.locale };
  const assignedZoneIds = new Set<ZoneId>();
  // Unassigned lines of an earlier scan are dropped, so that a second scan does not repeat them.
  let rows = draft.rows.filter((row) => row.zoneIds.length > 0);
  for (const item of items) {
    rows = [...rows, markRowScanned(createLineRow(item, context.products, format))];
    if (item.zoneIds.some((zoneId) => assignedZoneIds.has(zoneId))) continue;
    rows = assignZones(rows, rows.length - 1, item.zoneIds, format);
    item.zoneIds.forEach((zoneId) => assignedZoneIds.add(zoneId));
  }
  return rows;
}

function applyItemsAndTotal(
  draft: VisitDraft,
  receipt: ParsedReceipt,
  context: ReceiptContext,
): VisitDraft {
  const { locale } = context;
  const hasItemPrice = receipt.items.some((item) => item.priceCents !== null);
  const relabelledDraft = changeCurrency(draft, receipt.currency ?? draft.currency, locale);
  const format = { currency: relabelledDraft.currency, locale };
  // Without a currency, the parser's prices have the two minor digits of FALLBACK_CURRENCY.
  const digitShift =
    getMinorDigitCount(format.currency) - getMinorDigitCount(receipt.currency ?? FALLBACK_CURRENCY);
  const scaleCents = (cents: number | null): number | null =>
    cents === null ? null : Math.round(cents * 10 ** digitShift);

  const items = receipt.items.map((item) => ({ ...item, priceCents: scaleCents(item.priceCents) }));
  // The mode changes before rows are added, so that existing rows keep their computed prices.
  const baseDraft = hasItemPrice
    ? changePriceMode(relabelledDraft, 'perZone', locale)
    : relabelledDraft;
  const nextDraft = { ...baseDraft, rows: addItems(baseDraft, items, context) };
  if (hasItemPrice || receipt.totalCents === null) return nextDraft;
  const totalText = formatPriceText(scaleCents(receipt.totalCents), format);
  return { ...nextDraft, priceMode: 'total', totalText, scanned: { ...draft.scanned, totalText } };
}

/** Fills `draft` with what the receipt states. Fields that it does not state are kept. */
export function applyReceipt(
  draft: VisitDraft,
  receipt: ParsedReceipt,
  context: ReceiptContext,
): VisitDraft {
  let nextDraft = applyItemsAndTotal(draft, receipt, context);
  if (receipt.date) {
    const { date } = receipt;
    nextDraft = { ...nextDraft, date, scanned: { ...nextDraft.scanned, date } };
  }
  if (receipt.providerName) {
    const name = receipt.providerName.slice(0, MAX_NAME_LENGTH);
    nextDraft = chooseProviderByName(nextDraft, name, context);
    nextDraft.scanned = { ...nextDraft.scanned, providerId: nextDraft.providerId };
  }
  return nextDraft;
}
