import { AMOUNT_DECIMAL_COUNT } from '@/types/limits';

import { formatMoney, formatNumber, getMinorDigitCount } from './format';
import { fromThousandths } from './split';

// Code points of the digit zero in Arabic-Indic, Persian, Devanagari, Bengali and Myanmar.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u1040-\u1049]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** A currency sign with an optional country prefix, such as "€" or "US$". */
const CURRENCY_SIGN = /^[a-z]{0,3}[$¢£¤¥฿\u20a0-\u20cf][a-z]{0,3}$/;
const CURRENCY_ABBREVIATIONS = [
  'kr',
  'kr.',
  'zł',
  'kč',
  'ft',
  'fr',
  'fr.',
  'rm',
  'rs',
  'rs.',
  'rp',
];

/** Groups of three digits, or of two before the last group as in India. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ '.,])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9) ?? 0;
  return String(codePoint - zero);
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(NON_LATIN_DIGITS, toLatinDigit)
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** The separator in `sample`, which is a formatted number that has a fraction and no grouping. */
function findDecimalSeparator(sample: string): string {
  return /\d,\d/.test(normalizeText(sample)) ? ',' : '.';
}

/** The index of the decimal separator in `text`, or -1 when `text` is an integer. */
function findDecimalIndex(text: string, localeSeparator: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  if (!separator || text.indexOf(separator) !== index) return -1;
  const isAmbiguous = /^[1-9]\d*[.,]\d{3}$/.test(text);
  return isAmbiguous && separator !== localeSeparator ? -1 : index;
}

/** Parses normalized `text` to an integer scaled by 10^`decimalCount`, without floating point. */
function parseScaled(text: string, decimalCount: number, localeSeparator: string): number | null {
  if (!/\d/.test(text)) return null;
  const decimalIndex = findDecimalIndex(text, localeSeparator);
  const integerText = decimalIndex === -1 ? text : text.slice(0, decimalIndex);
  const fractionText = decimalIndex === -1 ? '' : text.slice(decimalIndex + 1);
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) return null;
  if (!/^\d*$/.test(fractionText) || /[1-9]/.test(fractionText.slice(decimalCount))) return null;

  const fractionDigits = fractionText.slice(0, decimalCount).padEnd(decimalCount, '0');
  const value = Number(integerText.replace(/\D/g, '') + fractionDigits);
  return Number.isSafeInteger(value) ? value : null;
}

function removeCurrencyAffix(text: string, currency: string, locale: string): string {
  const localeSymbol = normalizeText(formatMoney({ cents: 0, currency }, locale))
    .replace('0', '')
    .trim();
  const isCurrency = (affix: string): boolean =>
    CURRENCY_SIGN.test(affix) ||
    [localeSymbol, currency.toLowerCase(), ...CURRENCY_ABBREVIATIONS].includes(affix);
  // A separator can adjoin the symbol, as in "$.50" and "240,€".
  return text
    .replace(/^\D+/, (prefix) => {
      if (isCurrency(prefix.trim())) return '';
      return isCurrency(prefix.replace(/ ?[.,]$/, '')) ? prefix.slice(-1) : prefix;
    })
    .replace(/\D+$/, (suffix) => (isCurrency(suffix.replace(/^[.,]/, '').trim()) ? '' : suffix));
}

/** Parses a non-negative price to minor units. Returns null when `text` is invalid. */
export function parseMoney(
  text: string,
  { currency, locale }: { currency: string; locale: string },
): number | null {
  // "240,-" and "240.–" denote a whole amount in several European countries.
  const withoutDash = normalizeText(text).replace(/(\d)[.,][-–—]+/, '$1');
  const numberText = removeCurrencyAffix(withoutDash, currency, locale);
  const digitCount = getMinorDigitCount(currency);
  // A currency can have its own separators: en-SE writes "1 200,5" but "€1,200.50".
  const sample =
    numberText === withoutDash
      ? formatNumber(0.5, locale)
      : formatMoney({ cents: 1, currency: digitCount > 0 ? currency : 'USD' }, locale);
  return parseScaled(numberText, digitCount, findDecimalSeparator(sample));
}

/** Parses a non-negative amount with up to 3 decimals. Returns null when `text` is invalid. */
export function parseAmount(text: string, { locale }: { locale: string }): number | null {
  const thousandths = parseScaled(
    normalizeText(text),
    AMOUNT_DECIMAL_COUNT,
    findDecimalSeparator(formatNumber(0.5, locale)),
  );
  return thousandths === null ? null : fromThousandths(thousandths);
}
