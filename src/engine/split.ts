import { AMOUNT_DECIMAL_COUNT } from '@/types/limits';

import { sumBy } from './collections';

const THOUSANDTHS_PER_UNIT = 10 ** AMOUNT_DECIMAL_COUNT;

/** Amounts are added and divided as integer thousandths, so that 0.1 + 0.2 is exactly 0.3. */
export function toThousandths(amount: number): number {
  return Math.round(amount * THOUSANDTHS_PER_UNIT);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / THOUSANDTHS_PER_UNIT;
}

/** Splits the integer `total` into parts that sum to it; the first parts take the remainder. */
export function splitEqually(total: number, partCount: number): number[] {
  const quotient = Math.floor(total / partCount);
  const remainder = total % partCount;
  return Array.from({ length: partCount }, (_, index) => quotient + (index < remainder ? 1 : 0));
}

export function splitAmount(amount: number, partCount: number): number[] {
  return splitEqually(toThousandths(amount), partCount).map(fromThousandths);
}

export function sumAmounts(amounts: readonly number[]): number {
  return fromThousandths(sumBy(amounts, toThousandths));
}

/** Splits `total` into equal shares and gives each group its count of them. */
export function splitByCounts(total: number, shareCounts: readonly number[]): number[] {
  const shares = splitEqually(
    total,
    sumBy(shareCounts, (count) => count),
  );
  return shareCounts.map((count) => sumBy(shares.splice(0, count), (share) => share));
}

export function splitAmountByCounts(amount: number, shareCounts: readonly number[]): number[] {
  return splitByCounts(toThousandths(amount), shareCounts).map(fromThousandths);
}
