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

function cleanLine(line: string): string {
  const text = line
    .replace(/[®™©]/g, ' ')
    .replace(/(\d)½/g, '$1.5')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‘’`]/g, "'")
    .replace(/[–—−]/g, '-')
    .replace(/\.{3,}|_+/g, ' ');
  // OCR can put a space beside the decimal separator of the price that ends a row.
  return cleanName(text)
    .slice(0, MAX_ROW_LENGTH)
    .replace(/(\d)(?: ([.,]) ?|([.,]) )(\d\d(?: ?[€$])?)$/, '$1$2$3$4');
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
