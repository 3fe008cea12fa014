import { CATEGORIES } from '@/data/categories';
import type { Product } from '@/types/product';
import type { ZoneId } from '@/types/zone';

import { getUniqueValues } from '../collections';
import { parseMoney } from '../numberInput';
import { splitAmountByCounts, splitByCounts } from '../split';
import { getAreaZoneIds } from '../zones';
import {
  createRow,
  formatAmountText,
  formatPriceText,
  type DraftRow,
  type NumberFormat,
} from './draft';
import { getRowAmount } from './prices';

export function listSelectedZoneIds(rows: readonly DraftRow[]): ZoneId[] {
  return rows.flatMap((row) => row.zoneIds);
}

/** Marks every filled field of `row` as read from a receipt. */
export function markRowScanned(row: DraftRow): DraftRow {
  const { productId, amountText, priceText, lotNumber } = row;
  const entries = Object.entries({ productId, amountText, priceText, lotNumber });
  return { ...row, scanned: Object.fromEntries(entries.filter(([, value]) => value)) };
}

/** One row per group of zones. Each zone gets an equal share of the amount and the price. */
export function distributeRow(
  row: DraftRow,
  zoneGroups: ZoneId[][],
  format: NumberFormat,
): DraftRow[] {
  const zoneCounts = zoneGroups.map((zoneIds) => zoneIds.length);
  const amount = getRowAmount(row, format.locale);
  const cents = parseMoney(row.priceText, format);
  const amounts = amount === null ? [] : splitAmountByCounts(amount, zoneCounts);
  const prices = cents === null ? [] : splitByCounts(cents, zoneCounts);
  // Unreadable text cannot be divided, so each row keeps it for the user to correct.
  return zoneGroups.map((zoneIds, index) => ({
    ...row,
    zoneIds,
    amountText: formatAmountText(amounts[index] ?? null, format.locale) || row.amountText,
    priceText: formatPriceText(prices[index] ?? null, format) || row.priceText,
  }));
}

function splitSides(row: DraftRow, format: NumberFormat): DraftRow[] {
  const sides = row.zoneIds.map((zoneId) => [zoneId]);
  return distributeRow(row, sides, format);
}

export function splitRow(rows: DraftRow[], rowIndex: number, format: NumberFormat): DraftRow[] {
  return rows.flatMap((row, index) => (index === rowIndex ? splitSides(row, format) : row));
}

function deselectZone(rows: DraftRow[], zoneId: ZoneId, format: NumberFormat): DraftRow[] {
  return rows.flatMap((row) =>
    row.zoneIds.includes(zoneId)
      ? splitSides(row, format).filter((side) => !side.zoneIds.includes(zoneId))
      : row,
  );
}

function selectZone(rows: DraftRow[], zoneId: ZoneId): DraftRow[] {
  const areaZoneIds = getAreaZoneIds(zoneId);
  const oppositeRow = rows.find((row) => row.zoneIds.some((id) => areaZoneIds.includes(id)));
  if (oppositeRow?.amountText === '' && oppositeRow.priceText === '') {
    return rows.map((row) => (row === oppositeRow ? { ...row, zoneIds: areaZoneIds } : row));
  }
  const { productId, unitType, lotNumber } =
    oppositeRow ?? rows[rows.length - 1] ?? createRow({ zoneIds: [] });
  const zoneIds = oppositeRow ? [zoneId] : areaZoneIds;
  return [...rows, createRow({ zoneIds, productId, unitType, lotNumber })];
}

/** Selects both sides of a pair, but clears only the given side. */
export function toggleZone(rows: DraftRow[], zoneId: ZoneId, format: NumberFormat): DraftRow[] {
  return listSelectedZoneIds(rows).includes(zoneId)
    ? deselectZone(rows, zoneId, format)
    : selectZone(rows, zoneId);
}

/** Sets the product of one row, and of every row that has none yet. */
export function changeProduct(rows: DraftRow[], rowIndex: number, product: Product): DraftRow[] {
  const findLot = (productId: string | null): string =>
    rows.find((row, index) => index !== rowIndex && row.productId === productId && row.lotNumber)
      ?.lotNumber ?? '';

  return rows.map((row, index) => {
    const isChanged = index === rowIndex ? row.productId !== product.id : row.productId === null;
    if (!isChanged) return row;
    const isUnitValid = CATEGORIES[product.category].unitTypes.includes(row.unitType);
    // A lot number that another row shares belongs to the previous product.
    const isLotShared = row.productId !== null && row.lotNumber === findLot(row.productId);
    return {
      ...row,
      productId: product.id,
      unitType: isUnitValid && row.amountText !== '' ? row.unitType : product.unitType,
      lotNumber: (isLotShared ? '' : row.lotNumber) || findLot(product.id),
    };
  });
}

/** Copies the lot number of one row to the rows of the same product that have none. */
export function fillLotNumbers(rows: DraftRow[], rowIndex: number): DraftRow[] {
  const source = rows[rowIndex];
  if (!source?.productId) return rows;
  return rows.map((row) =>
    row.productId === source.productId && row.lotNumber === ''
      ? { ...row, lotNumber: source.lotNumber }
      : row,
  );
}

/** The selection rule of `toggleZone`, for a plain list of zones. */
export function toggleZoneId(zoneIds: readonly ZoneId[], zoneId: ZoneId): ZoneId[] {
  return zoneIds.includes(zoneId)
    ? zoneIds.filter((id) => id !== zoneId)
    : getUniqueValues([...zoneIds, ...getAreaZoneIds(zoneId)]);
}
