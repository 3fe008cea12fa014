import { normalizeName } from '../names';

export interface Token {
  kind: 'word' | 'number' | 'symbol';
  text: string;
  /** Equal for two words that differ only in case, accents or glyphs that OCR confuses. */
  key: string;
  /** Offsets into the row's text; `end` is exclusive. */
  start: number;
  end: number;
}

/** Digits with inner separators, as in "1,250.00" and "3:30", or a fraction such as ".5". */
const NUMBER = String.raw`\d+(?:[.,'/:-]\d+)*|(?<![\w.])\.\d+`;

const LETTER = '[A-Za-zÀ-ÖØ-öø-ž]';
/** The zeros of "B0T0X". */
const MISREAD_INNER_LETTER = `[0158|](?=${LETTER})`;
/** The end of "Subtota1" and "Tota|", but not the start of the number in "Total150.00". */
const MISREAD_FINAL_LETTER = String.raw`(?<=\w{4})[01|](?![.,]?\d)`;
/** The x of "x1ml", which would otherwise start a word with misread letters. */
const TIMES_SIGN = String.raw`x(?=\d)`;
const WORD = `${LETTER}(?:${LETTER}|${MISREAD_INNER_LETTER}|${MISREAD_FINAL_LETTER})*`;

const SYMBOL = '[$€£¥₩₹%@×*/#]';
const TOKEN = new RegExp(`(${NUMBER})|(${TIMES_SIGN}|${WORD})|${SYMBOL}`, 'gi');

/** "rn" reads as "m" only in a longer word, so that the credential RN differs from an initial. */
const CONFUSABLE_GLYPH = /(?!^rn$)rn|[0158|iß]/g;
const LETTERS_BY_GLYPH: Readonly<Record<string, string>> = {
  '0': 'o',
  '1': 'l',
  '5': 's',
  '8': 'b',
  '|': 'l',
  i: 'l',
  rn: 'm',
  ß: 'ss',
};

function getWordKey(word: string): string {
  return normalizeName(word).replace(CONFUSABLE_GLYPH, (glyph) => LETTERS_BY_GLYPH[glyph] ?? glyph);
}

/** Splits `text` into words, numbers and the symbols that carry meaning; drops punctuation. */
export function tokenize(text: string): Token[] {
  return [...text.matchAll(TOKEN)].map(({ 0: tokenText, 1: number, 2: word, index }) => ({
    kind: number ? 'number' : word ? 'word' : 'symbol',
    text: tokenText,
    key: word ? getWordKey(word) : tokenText,
    start: index,
    end: index + tokenText.length,
  }));
}

export function areAdjoining(first: Token | undefined, second: Token | undefined): boolean {
  return first !== undefined && first.end === second?.start;
}
