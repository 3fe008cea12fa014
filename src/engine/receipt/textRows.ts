import { cleanName } from '../names';
import { findDateMentions, type DateMention } from './dateMentions';
import { repairDigits } from './digitRepair';
import { findLotMention } from './lot';
import { tokenize, type Token } from './tokens';

export interface TextRow {
  text: string;
  /** Excludes the dates and the lot number, whose digits are neither prices nor amounts. */
  tokens: Token[];
  dates: DateMention[];
  lotNumber: string | null;
}

/** Longer than any printed row. It bounds the work per row, which keeps parse time linear. */
const MAX_ROW_LENGTH = 240;

/** As in "T O T A L". */
const LETTER_SPACED_WORD = /\b[A-Z](?: [A-Z]\b){3,30}/g;
/** The dots or underscores that lead from a label to its amount. */
const LEADER_LINE = /\.{3,}|_+/g;

/** As in "1, 250.00". */
const SPACED_THOUSANDS_COMMA = /(?<![\d.,])(\d{1,3}) ?, (?=\d{3}[. ]{1,2}\d\d(?!\d))/g;
/** As in "240, 00 €", or in "240 .00" at the end of a row. */
const SPACED_FINAL_SEPARATOR = /(\d) ?([.,]) ?(?=\d\d(?: ?[€$](?!\d)|$))/g;
/** As in "$240. 00", anywhere in a row. */
const SPACED_POINT_AFTER_SIGN = /([$£][\d,]{1,9}) ?\. ?(?=\d\d(?!\d))/g;
/** As in "$240 00" at the end of a row. */
const MISSING_FINAL_POINT = /([$£][\d,]{1,9}) (?=\d\d$)/;

/** As in "1 1/2 syringes". Before a singular unit, the first number is a quantity column. */
const MIXED_NUMBER = /\b(\d) 1\/2(?= ?(?:syringes|vials)\b)/gi;
/** As in "one and a half syringes". */
const SPELLED_MIXED_NUMBER = /\b(\d|one|two) and (?:a|one) half\b/gi;
const DIGITS_BY_WORD: Readonly<Record<string, string>> = { one: '1', two: '2' };
/** As in "Voluma1ml", where the digit would count as a misread letter of the name. */
const VOLUME_ADJOINING_WORD = /([a-z]{3})(\d(?:[.,]\d+)?ml\b)/gi;

function normalizeDoses(text: string): string {
  const toDecimal = (_match: string, integerPart: string): string =>
    `${DIGITS_BY_WORD[integerPart.toLowerCase()] ?? integerPart}.5`;
  return text
    .replace(MIXED_NUMBER, toDecimal)
    .replace(SPELLED_MIXED_NUMBER, toDecimal)
    .replace(VOLUME_ADJOINING_WORD, '$1 $2');
}

/** OCR adds a space beside a narrow separator, or reads the separator as a space. */
function repairPriceSpacing(text: string): string {
  return text
    .replace(SPACED_THOUSANDS_COMMA, '$1,')
    .replace(SPACED_FINAL_SEPARATOR, '$1$2')
    .replace(SPACED_POINT_AFTER_SIGN, '$1.')
    .replace(MISSING_FINAL_POINT, '$1.');
}

function cleanLine(line: string): string {
  // The first two steps precede NFKC, which would turn "™" into "TM" and "1½" into "11⁄2".
  const text = line
    .replace(/[®™©]/g, ' ')
    .replace(/(\d)½/g, '$1.5')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‘’`]/g, "'")
    .replace(/[–—−]/g, '-')
    .replace(LEADER_LINE, ' ')
    .replace(LETTER_SPACED_WORD, (word) => word.replace(/ /g, ''));
  return repairPriceSpacing(normalizeDoses(cleanName(text).slice(0, MAX_ROW_LENGTH)));
}

function readTextRow(text: string): TextRow {
  const lot = findLotMention(text);
  const repairedText = repairDigits(text);
  const allTokens = tokenize(repairedText);
  const dates = findDateMentions(repairedText, allTokens);
  const spans = lot ? [...dates, lot] : dates;
  const tokens = allTokens.filter(
    (token) => !spans.some((span) => token.start < span.end && span.start < token.end),
  );
  return { text, tokens, dates, lotNumber: lot?.lotNumber ?? null };
}

/** Drops lines without content, such as dividers made of dashes or asterisks. */
export function readTextRows(lines: readonly string[]): TextRow[] {
  return lines
    .map(cleanLine)
    .filter((text) => /[A-Za-z\d]/.test(text))
    .map(readTextRow);
}
