import type { UnitType } from '@/types/product';

import { parseAmount } from '../numberInput';
import { coversIndex, getValueEndingAt, getValueStartingAt } from './phrases';
import type { Row } from './rows';
import { areAdjoining } from './tokens';
import { findMeasures } from './vocabulary/items';
import { findZoneAreas } from './zones';

/** A number in an item that is not a price. */
export interface Count {
  /** A dose has a unit, a quantity has a mark such as "×" or "Qty", and a bare number has none. */
  kind: UnitType | 'quantity' | 'bare';
  value: number;
  tokenIndex: number;
}

type Measure = ReturnType<typeof findMeasures>[number]['value'];

const VALUES_BY_NUMBER_WORD: Partial<Record<Measure, number>> = { half: 0.5, one: 1, two: 2 };

export function isUnitType(measure: string | undefined): measure is UnitType {
  return measure === 'units' || measure === 'mL' || measure === 'syringe' || measure === 'vial';
}

function readValue(text: string): number | null {
  const fraction = /^([13])\/([24])$/.exec(text);
  if (fraction) return Number(fraction[1]) / Number(fraction[2]);
  // No dose reaches 1,000 with a separator, so either separator is decimal in any locale.
  return parseAmount(text.replace(',', '.'), { locale: 'en-US' });
}

function getCountKind(
  before: Measure | undefined,
  after: Measure | undefined,
): Count['kind'] | null {
  if (isUnitType(after)) return after;
  if (after === 'otherMeasure' || before === 'identifier') return null;
  if (before === 'times' || before === 'quantity') return 'quantity';
  return after === 'times' || after === 'at' || after === 'pieces' ? 'quantity' : 'bare';
}

export function findCounts(row: Row): Count[] {
  const { text, tokens, prices, products } = row;
  const measures = findMeasures(tokens);
  const names = [...products, ...findZoneAreas(tokens)];

  const spelledCounts = measures.flatMap(({ value: measure, startIndex, endIndex }) => {
    const value = VALUES_BY_NUMBER_WORD[measure];
    const unit = getValueStartingAt(measures, endIndex);
    return value && isUnitType(unit) ? { kind: unit, value, tokenIndex: startIndex } : [];
  });

  const numericCounts = tokens.flatMap((token, tokenIndex) => {
    if (token.kind !== 'number' || coversIndex(names, tokenIndex)) return [];
    if (prices.some((price) => price.tokenIndex === tokenIndex)) return [];
    const before = getValueEndingAt(measures, tokenIndex);
    // "Units: 20" has its unit in front.
    const isLabelled = isUnitType(before) && /: ?$/.test(text.slice(0, token.start));
    const kind = isLabelled
      ? before
      : getCountKind(before, getValueStartingAt(measures, tokenIndex + 1));
    const isPartOfCode =
      kind === 'bare' &&
      (/^0\d/.test(token.text) ||
        areAdjoining(tokens[tokenIndex - 1], token) ||
        areAdjoining(token, tokens[tokenIndex + 1]));
    const value = readValue(token.text);
    return kind && value && !isPartOfCode ? { kind, value, tokenIndex } : [];
  });

  return [...spelledCounts, ...numericCounts];
}
