import { getMaxPriceCents, getMinorDigitCount } from '../format';
import { parseMoney } from '../numberInput';
import { findCurrencies } from './currency';
import { getValueEndingAt, getValueStartingAt, type PhraseMatch } from './phrases';
import type { TextRow } from './textRows';
import { areAdjoining, type Token } from './tokens';
import { findMeasures } from './vocabulary/items';

export interface MoneyFormat {
  currency: string;
  locale: string;
}

export interface Price {
  /** Never negative; see `isNegative`. */
  cents: number;
  /** The value if the preceding number is a thousands group, as in "1 150,00 €"; else null. */
  groupedCents: number | null;
  tokenIndex: number;
  isNegative: boolean;
  /** A price per unit or an advertised price, as opposed to an amount charged. */
  isRate: boolean;
  /** A rate that is marked as the price of one unit, as in "$12/unit" and "$12 each". */
  isPerUnit: boolean;
  hasCurrencyMark: boolean;
}

const MEASURES_BEFORE_RATES = ['at', 'times', 'listPrice'];
const MEASURES_AFTER_NON_PRICES = ['units', 'mL', 'syringe', 'vial', 'pieces', 'otherMeasure'];

/** As in "1,250" and "1.250". */
const GROUPED_INTEGER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Dropped before parsing, since OCR can make it equal the decimal one, as in "1.250.00". */
const SOLE_GROUP_SEPARATOR = /(?<=^\d+)[.,](?=\d{3}[.,]\d\d$)/;
/** As in "1 150" and "1 150,00". */
const SPACE_GROUPED_NUMBER = /^\d{1,3} \d{3}(,\d\d)?$/;
const TWO_DECIMALS = /[.,]\d\d$/;

export function readCents(text: string, format: MoneyFormat): number | null {
  // A receipt may not follow the device's locale, and 3 final digits cannot be a 2-digit fraction.
  const isGroupedInteger = getMinorDigitCount(format.currency) < 3 && GROUPED_INTEGER.test(text);
  const unambiguousText = text.replace(isGroupedInteger ? /[.,]/ : SOLE_GROUP_SEPARATOR, '');
  const cents = parseMoney(unambiguousText, format);
  return cents !== null && cents <= getMaxPriceCents(format.currency) ? cents : null;
}

/** Maps the index of each number that has a currency mark to the token span of both. */
function findMarkedNumbers(tokens: readonly Token[]): Map<number, PhraseMatch<string>> {
  const isNumber = (index: number): boolean =>
    tokens[index]?.kind === 'number' && tokens[index + 1]?.text !== '%';
  const marks = findCurrencies(tokens);
  // In "20 $ 240" and "20 € 240 €" only the row's last mark shows which side the marks are on.
  const areMarksPrefixes = isNumber(marks.at(-1)?.endIndex ?? -1);

  const markedNumbers = new Map<number, PhraseMatch<string>>();
  for (const mark of marks) {
    const { startIndex, endIndex } = mark;
    const isPrefix = areMarksPrefixes || areAdjoining(tokens[endIndex - 1], tokens[endIndex]);
    if (isPrefix && isNumber(endIndex)) {
      markedNumbers.set(endIndex, { ...mark, endIndex: endIndex + 1 });
    } else if (isNumber(startIndex - 1)) {
      markedNumbers.set(startIndex - 1, { ...mark, startIndex: startIndex - 1 });
    }
  }
  return markedNumbers;
}

function readGroupedCents(row: TextRow, tokenIndex: number, format: MoneyFormat): number | null {
  const [group, token] = [row.tokens[tokenIndex - 1], row.tokens[tokenIndex]];
  if (group?.kind !== 'number' || !token) return null;
  const text = row.text.slice(group.start, token.end);
  return SPACE_GROUPED_NUMBER.test(text) ? readCents(text, format) : null;
}

/** "Botox - $240" has a dash; "-$40", "$-40", "40.00-" and "($40)" are negative. */
function isNegativeAmount(textBefore: string, amountText: string, textAfter: string): boolean {
  const isParenthesized = textBefore.endsWith('(') && textAfter.startsWith(')');
  const hasLeadingMinus = /(?<![\w-])-$/.test(textBefore) || /^\D+-/.test(amountText);
  const hasTrailingMinus = /^-(?!\S)/.test(textAfter);
  return hasLeadingMinus || hasTrailingMinus || isParenthesized;
}

/** The numbers of `row` that have a currency mark, 2 decimals or a ",-" suffix, left to right. */
export function findPrices(row: TextRow, format: MoneyFormat): Price[] {
  const { text, tokens } = row;
  const markedNumbers = findMarkedNumbers(tokens);
  const measures = findMeasures(tokens);

  return tokens.flatMap((token, tokenIndex) => {
    if (token.kind !== 'number') return [];
    const markedSpan = markedNumbers.get(tokenIndex);
    const { startIndex, endIndex } = markedSpan ?? {
      startIndex: tokenIndex,
      endIndex: tokenIndex + 1,
    };
    const measureBefore = getValueEndingAt(measures, startIndex) ?? '';
    const measureAfter = getValueStartingAt(measures, endIndex) ?? '';
    const hasPriceForm = TWO_DECIMALS.test(token.text) || text.startsWith(',-', token.end);
    const isUnmarkedPrice = hasPriceForm && !MEASURES_AFTER_NON_PRICES.includes(measureAfter);
    if (!markedSpan && !isUnmarkedPrice) return [];

    const cents = readCents(token.text, format);
    if (cents === null) return [];
    const isPerUnit =
      measureAfter === 'per' || measureAfter === 'each' || measureBefore === 'unitPrice';
    const start = tokens[startIndex]?.start ?? 0;
    const end = tokens[endIndex - 1]?.end ?? 0;
    return {
      cents,
      groupedCents: readGroupedCents(row, tokenIndex, format),
      tokenIndex,
      isNegative:
        measureAfter === 'off' ||
        isNegativeAmount(text.slice(0, start), text.slice(start, end), text.slice(end)),
      isRate:
        isPerUnit || MEASURES_BEFORE_RATES.includes(measureBefore) || measureAfter === 'times',
      isPerUnit,
      hasCurrencyMark: markedSpan !== undefined,
    };
  });
}
