import { AMOUNT_DECIMAL_COUNT } from '@/types/limits';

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
