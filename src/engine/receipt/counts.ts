import type { UnitType } from '@/types/product';

import { parseAmount } from '../numberInput';
import {
  coversIndex,
  getValueEndingAt,
  getValueStartingAt,
  type PhraseMatch,
  type TagOf,
} from './phrases';
import type { Price } from './prices';
import type { TextRow } from './textRows';
import { areAdjoining, type Token } from './tokens';
import { findMeasures } from './vocabulary/items';
import { findZoneAreas } from './zones';

/** A number that is neither a price nor part of a name. */
export interface Count {
  /** A dose has a unit, a quantity has a mark such as "×" or "Qty", and a bare number has none. */
  kind: UnitType | 'quantity' | 'bare';
  value: number;
  tokenIndex: number;
}

type Measure = TagOf<typeof findMeasures>;
type Measures = readonly PhraseMatch<Measure>[];

const HALF_OR_QUARTER_FRACTION = /^([13])\/([24])$/;
const VALUES_BY_NUMBER_WORD: Partial<Record<Measure, number>> = { half: 0.5, one: 1, two: 2 };

export function isUnitType(measure: string | undefined): measure is UnitType {
  return measure === 'units' || measure === 'mL' || measure === 'syringe' || measure === 'vial';
}

function parseCountValue(text: string): number | null {
  const fraction = HALF_OR_QUARTER_FRACTION.exec(text);
  if (fraction) return Number(fraction[1]) / Number(fraction[2]);
  // No dose needs a thousands separator, so a comma is decimal in every locale.
  return parseAmount(text.replace(',', '.'), { locale: 'en-US' });
}

/** True for a number with a leading zero, or one that adjoins another token, as in "B12". */
function isPartOfCode(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  return (
    /^0\d/.test(token?.text ?? '') || areAdjoining(previous, token) || areAdjoining(token, next)
  );
}

function getCountKind(row: TextRow, index: number, measures: Measures): Count['kind'] | null {
  const before = getValueEndingAt(measures, index);
  const after = getValueStartingAt(measures, index + 1);
  // A unit before its number is a label, as in "Units: 20".
  const followsColon = /: ?$/.test(row.text.slice(0, row.tokens[index]?.start));
  if (isUnitType(before) && followsColon) return before;
  if (isUnitType(after)) return after;
  if (after === 'otherMeasure' || before === 'identifier') return null;
  if (before === 'times' || before === 'quantity') return 'quantity';
  if (after === 'times' || after === 'at' || after === 'pieces') return 'quantity';
  return isPartOfCode(row.tokens, index) ? null : 'bare';
}

/** Reads "half syringe" and "one vial". */
function findSpelledCounts(measures: Measures): Count[] {
  return measures.flatMap(({ value: measure, startIndex, endIndex }) => {
    const value = VALUES_BY_NUMBER_WORD[measure];
    const unit = getValueStartingAt(measures, endIndex);
    return value && isUnitType(unit) ? { kind: unit, value, tokenIndex: startIndex } : [];
  });
}

export function findCounts(
  row: TextRow,
  prices: readonly Price[],
  products: readonly PhraseMatch<unknown>[],
): Count[] {
  const measures = findMeasures(row.tokens);
  const names = [...products, ...findZoneAreas(row.tokens)];
  const numericCounts = row.tokens.flatMap((token, tokenIndex) => {
    if (token.kind !== 'number' || coversIndex(names, tokenIndex)) return [];
    if (prices.some((price) => price.tokenIndex === tokenIndex)) return [];
    const kind = getCountKind(row, tokenIndex, measures);
    const value = kind && parseCountValue(token.text);
    return kind && value ? { kind, value, tokenIndex } : [];
  });
  return [...findSpelledCounts(measures), ...numericCounts];
}
