import { AMOUNT_DECIMAL_COUNT, MAX_AMOUNT } from '@/types/limits';
import type { Product, UnitType } from '@/types/product';
import type { ReceiptItem } from '@/types/receipt';

import { sumBy } from '../collections';
import { isUnitType } from './counts';
import { getValueEndingAt } from './phrases';
import type { Quantity } from './quantity';
import type { Row } from './rows';
import { findMeasures } from './vocabulary/items';
import { findZoneAreas } from './zones';

interface Dose {
  amount: number;
  unitType: UnitType;
}

/** A smaller neurotoxin quantity counts areas or sessions, unless it is priced per unit. */
const MIN_UNMARKED_UNIT_COUNT = 5;
/** A larger filler quantity is a misread code or price. */
const MAX_CONTAINER_COUNT = 12;

/** True for "per unit", "/mL" and "Botox units", where the unit has no number of its own. */
function isPricedPer(rows: readonly Row[], unitType: UnitType): boolean {
  return rows.some(({ tokens, products }) => {
    const measures = findMeasures(tokens);
    return measures.some(
      ({ value, startIndex }) =>
        value === unitType &&
        (getValueEndingAt(measures, startIndex) === 'per' ||
          getValueEndingAt(products, startIndex) !== undefined),
    );
  });
}

/** The line's own dose, or else the sum of the doses that it lists by area. */
function findPrintedDose(rows: readonly Row[], unitType: UnitType): number | undefined {
  const listDoses = (row: Row): number[] =>
    row.counts.filter(({ kind }) => kind === unitType).map(({ value }) => value);
  // As in "frown 20u, forehead 16u", which names an area for each dose.
  const isListedByArea = (row: Row): boolean =>
    findZoneAreas(row.tokens).length >= listDoses(row).length;

  const dosedRows = rows.filter((row) => listDoses(row).length > 0);
  const [firstRow] = dosedRows;
  if (!firstRow) return undefined;
  // Of two doses on a row, the first is the size of the vial: "Botox 100U, 40 units".
  if (!isListedByArea(firstRow)) return listDoses(firstRow).at(-1);

  const isBreakdown = firstRow.products.length === 0 && firstRow.prices.length === 0;
  const areaRows = isBreakdown ? dosedRows.filter(isListedByArea) : [firstRow];
  return sumBy(areaRows.flatMap(listDoses), (dose) => dose);
}

/** A large quantity is the dose itself; a small one multiplies the dose in the description. */
function findNeurotoxinDose(rows: readonly Row[], quantity: Quantity | null): Dose | null {
  const count = quantity?.value ?? 1;
  const printedDose = findPrintedDose(rows, 'units');
  const isCountInUnits =
    quantity?.kind === 'units' ||
    count >= MIN_UNMARKED_UNIT_COUNT ||
    (count > 1 && !printedDose && isPricedPer(rows, 'units'));
  if (isCountInUnits) return { amount: count, unitType: 'units' };
  return printedDose ? { amount: printedDose * count, unitType: 'units' } : null;
}

/** The syringes or vials named in the description. Some receipts call every piece a unit. */
function findContainerCount(rows: readonly Row[]): number | undefined {
  return (
    findPrintedDose(rows, 'syringe') ??
    findPrintedDose(rows, 'vial') ??
    findPrintedDose(rows, 'units')
  );
}

/** "2 syringes (2 mL)" and "half syringe, 0.5 mL" state a total; "2 syringes, 1 mL" does not. */
function isTotalVolume(volume: number, containerCount: number, product: Product): boolean {
  const isPartialSyringe = containerCount < 1 && volume < 1;
  return isPartialSyringe || volume === containerCount * (product.syringeSizeMl ?? 1);
}

function findVolumeDose(
  rows: readonly Row[],
  quantity: Quantity | null,
  product: Product,
): Dose | null {
  if (quantity?.kind === 'mL') return { amount: quantity.value, unitType: 'mL' };
  const containerCount = findContainerCount(rows);
  // The quantity column may repeat the description's count, as in "2 syringes  2  $1,200".
  const isRepeat = isUnitType(quantity?.kind) || quantity?.value === containerCount;
  const multiplier = isRepeat ? 1 : (quantity?.value ?? 1);
  const count = (containerCount ?? 1) * multiplier;
  if (count > MAX_CONTAINER_COUNT) return null;

  // A volume printed for a product that is sold in vials is its dilution.
  const volume = product.unitType === 'vial' ? undefined : findPrintedDose(rows, 'mL');
  if (volume) {
    const isTotal = containerCount !== undefined && isTotalVolume(volume, containerCount, product);
    return { amount: volume * (isTotal ? multiplier : count), unitType: 'mL' };
  }
  if (containerCount === undefined && !quantity) return null;
  if (product.unitType === 'vial') return { amount: count, unitType: 'vial' };
  return { amount: count, unitType: isPricedPer(rows, 'mL') ? 'mL' : 'syringe' };
}

/** Both fields are null for a flat price without a dose. */
export function findAmount(
  rows: readonly Row[],
  quantity: Quantity | null,
  product: Product,
): Pick<ReceiptItem, 'amount' | 'unitType'> {
  const dose =
    product.category === 'neurotoxin'
      ? findNeurotoxinDose(rows, quantity)
      : findVolumeDose(rows, quantity, product);
  const amount = Number(dose?.amount.toFixed(AMOUNT_DECIMAL_COUNT));
  return dose && amount > 0 && amount <= MAX_AMOUNT
    ? { amount, unitType: dose.unitType }
    : { amount: null, unitType: null };
}
