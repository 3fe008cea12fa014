import { CATEGORIES } from '@/data/categories';
import { AMOUNT_DECIMAL_COUNT, MAX_AMOUNT } from '@/types/limits';
import type { Product, UnitType } from '@/types/product';
import type { ReceiptItem } from '@/types/receipt';

import { sumBy } from '../collections';
import { findCounts, isUnitType, type Count } from './counts';
import { getValueEndingAt } from './phrases';
import type { Row } from './rows';
import { findMeasures } from './vocabulary/items';
import { findZoneAreas } from './zones';

type Quantity = Pick<Count, 'kind' | 'value'>;

interface Dose {
  amount: number;
  unitType: UnitType;
}

/** A smaller neurotoxin quantity counts areas or sessions, unless it is priced per unit. */
const MIN_UNMARKED_UNIT_COUNT = 5;
/** A larger filler quantity is a misread code or price. */
const MAX_CONTAINER_COUNT = 12;

/** The unit in "per unit", "/mL" or "(unité)", which has no number of its own. */
function findPricingUnit(rows: readonly Row[]): UnitType | undefined {
  return rows
    .flatMap(({ tokens }) => {
      const measures = findMeasures(tokens);
      return measures.filter(
        ({ startIndex }) =>
          getValueEndingAt(measures, startIndex) === 'per' ||
          (tokens[startIndex - 1]?.kind === 'word' && (tokens[startIndex]?.text.length ?? 0) > 3),
      );
    })
    .map(({ value }) => value)
    .find(isUnitType);
}

/** The line's own dose, or else the sum of the doses that it lists by area. */
function findPrintedDose(rows: readonly Row[], unitType: UnitType): number | undefined {
  const dosedRows = rows
    .map((row) => ({ row, doses: findCounts(row).filter(({ kind }) => kind === unitType) }))
    .filter(({ doses }) => doses.length > 0);
  const [first] = dosedRows;
  if (!first) return undefined;

  const isListedByArea = ({ row, doses }: typeof first): boolean =>
    findZoneAreas(row.tokens).length >= doses.length;
  const isBreakdown = first.row.products.length + first.row.prices.length === 0;
  if (!isListedByArea(first)) return first.doses.at(-1)?.value;
  const listedRows = isBreakdown ? dosedRows.filter(isListedByArea) : [first];
  return sumBy(
    listedRows.flatMap(({ doses }) => doses),
    ({ value }) => value,
  );
}

function findNeurotoxinDose(rows: readonly Row[], quantity: Quantity | undefined): Dose | null {
  const count = quantity?.value ?? 1;
  const printedDose = findPrintedDose(rows, 'units');
  const isCountInUnits =
    quantity?.kind === 'units' ||
    count >= MIN_UNMARKED_UNIT_COUNT ||
    (count > 1 && !printedDose && findPricingUnit(rows) === 'units');
  // Beside a printed dose, a bare number is only a quantity if it is small or has a unit price.
  const isUnconfirmed = quantity?.kind === 'bare' && rows.flatMap((row) => row.prices).length < 2;
  if (printedDose && printedDose > 1 && isUnconfirmed && isCountInUnits && printedDose % 50 !== 0) {
    return { amount: printedDose, unitType: 'units' };
  }
  if (isCountInUnits) return { amount: count, unitType: 'units' };
  return printedDose ? { amount: printedDose * count, unitType: 'units' } : null;
}

function findVolumeDose(
  rows: readonly Row[],
  quantity: Quantity | undefined,
  product: Product,
): Dose | null {
  if (quantity?.kind === 'mL' && quantity.value !== 1)
    return { amount: quantity.value, unitType: 'mL' };
  const lineCount =
    quantity?.kind === 'quantity' || quantity?.kind === 'bare' ? quantity.value : undefined;
  const vialCount = findPrintedDose(rows, 'vial');
  // Some tills call every piece a unit.
  const printedCount =
    findPrintedDose(rows, 'syringe') ?? vialCount ?? findPrintedDose(rows, 'units');
  const isCountRepeated = printedCount === lineCount && (lineCount ?? 0) > 1;
  const count = (printedCount ?? 1) * (isCountRepeated ? 1 : (lineCount ?? 1));
  if (count > MAX_CONTAINER_COUNT) return null;

  const volume = findPrintedDose(rows, 'mL');
  if (volume && product.unitType !== 'vial') {
    // "2 syringes (2 mL)" and "half syringe, 0.5 mL" state the total volume.
    const isTotalVolume =
      printedCount !== undefined &&
      (volume === printedCount * (product.syringeSizeMl ?? 1) || (printedCount < 1 && volume < 1));
    return {
      amount: isTotalVolume ? volume * (count / printedCount) : volume * count,
      unitType: 'mL',
    };
  }
  if (printedCount === undefined && lineCount === undefined) return null;
  if (printedCount === undefined && findPricingUnit(rows) === 'mL')
    return { amount: count, unitType: 'mL' };
  const isVial =
    product.unitType === 'vial' ||
    (vialCount !== undefined && CATEGORIES[product.category].unitTypes.includes('vial'));
  return { amount: count, unitType: isVial ? 'vial' : 'syringe' };
}

/** Both fields are null for a flat price without a dose. */
export function findAmount(
  rows: readonly Row[],
  quantity: Quantity | undefined,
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
