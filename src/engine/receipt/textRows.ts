import { cleanName } from '../names';
import { findDateMentions, type DateMention } from './dateMentions';
import { findLotMention } from './lot';
import { repairDigits, tokenize, type Token } from './tokens';

export interface TextRow {
  text: string;
  /** Excludes the dates and the lot number, whose digits are neither prices nor amounts. */
  tokens: Token[];
  dates: DateMention[];
  lotNumber: string | null;
}

/** Longer than any printed row. It bounds the work per row, which keeps parse time linear. */
const MAX_ROW_LENGTH = 240;

const LETTER_SPACED_WORD = /\b[A-Z](?: [A-Z]\b){3,30}/g;

/** OCR adds a space beside a narrow separator, or reads the separator as a space. */
function repairPriceSpacing(text: string): string {
  return text
    .replace(/(?<![\d.,])(\d{1,3}) ?, (?=\d{3}[. ]{1,2}\d\d(?!\d))/g, '$1,')
    .replace(/(\d) ?([.,]) ?(?=\d\d(?: ?[€$](?!\d)|$))/g, '$1$2')
    .replace(/([$£][\d,]{1,9}) ?\. ?(?=\d\d(?!\d))/g, '$1.')
    .replace(/([$£][\d,]{1,9}) (?=\d\d$)/, '$1.');
}

function cleanLine(line: string): string {
  const text = line
    .replace(/[®™©]/g, ' ')
    .replace(/(\d)½/g, '$1.5')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‘’`]/g, "'")
    .replace(/[–—−]/g, '-')
    .replace(/\.{3,}|_+/g, ' ')
    .replace(LETTER_SPACED_WORD, (word) => word.replace(/ /g, ''));
  return repairPriceSpacing(cleanName(text).slice(0, MAX_ROW_LENGTH));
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

/** Drops lines without content, such as rules made of dashes or asterisks. */
export function readTextRows(lines: readonly string[]): TextRow[] {
  return lines
    .map(cleanLine)
    .filter((text) => /[A-Za-z\d]/.test(text))
    .map(readTextRow);
}
