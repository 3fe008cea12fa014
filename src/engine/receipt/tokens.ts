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

const LETTER = '[A-Za-zÀ-ÖØ-öø-ž]';
const NUMBER = String.raw`\d+(?:[.,'/:-]\d+)*|(?<![\w.])\.\d+`;
// A word may contain a glyph that OCR returns for a letter: "B0TOX", "Subtota1", "Tota|".
const WORD = String.raw`x(?=\d)|${LETTER}(?:${LETTER}|[0158|](?=${LETTER})|(?<=\w{4})[01|](?![.,]?\d))*`;
const TOKEN = new RegExp(`(${NUMBER})|(${WORD})|[$€£¥₩₹%@×*/#]`, 'gi');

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

/** A run of digits, separators and digit-like letters that is not the middle of a word. */
const NUMBER_LIKE = /(?<![A-Za-zÀ-ž\d])[\dOoIl][\dOoIlSB.,/]*(?![A-Za-zÀ-ž]{3})/g;
const MISREAD_DOLLAR_SIGN = /(?<![\w$])S(?=[\d,]{1,7}\.\d\d)/g;
const MISREAD_L_OF_ML = /(?<=\d ?m)[1!|](?!\d)/g;
/** As in "l syringe", "Iml" and "ler décembre". */
const MISREAD_ONE = /(?<![^ (])[il|](?= ?(?:m[li1!|](?![a-z])|cc\b|syr|vial|[x@] )|er\b)/gi;
const DIGITS_BY_LETTER: Readonly<Record<string, string>> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

function repairNumber(text: string): string {
  if (!/\d/.test(text)) return text;
  // A final S or B is more often a tax code than a digit.
  return text.replace(
    /[OoIl]|[SB](?=[.,/]?[\dO])/g,
    (letter) => DIGITS_BY_LETTER[letter] ?? letter,
  );
}

/** Restores glyphs that OCR misread in or beside a number, as in "1O/09/2026". Offsets do not change. */
export function repairDigits(text: string): string {
  return text
    .replace(MISREAD_DOLLAR_SIGN, '$')
    .replace(NUMBER_LIKE, repairNumber)
    .replace(MISREAD_ONE, '1')
    .replace(MISREAD_L_OF_ML, 'l');
}

/** "rn" reads as "m" only in a longer word, so that RN differs from an initial. */
function getWordKey(word: string): string {
  return normalizeName(word).replace(
    /(?!^rn$)rn|[0158|iß]/g,
    (glyph) => LETTERS_BY_GLYPH[glyph] ?? glyph,
  );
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
