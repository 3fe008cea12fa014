const DIGITS_BY_LETTER: Readonly<Record<string, string>> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  S: '5',
  B: '8',
};

/** The I of "50IU" and of the German "50I.E." starts the unit and is not a misread 1. */
const NOT_INTERNATIONAL_UNIT = String.raw`(?!I\.?[UE]\b)`;
const NUMBER_CHARACTER = String.raw`${NOT_INTERNATIONAL_UNIT}[\dOoIlSB.,/]`;
/** A run of digits, separators and digit-like letters that neither follows nor starts a word. */
const NUMBER_LIKE = new RegExp(
  String.raw`(?<![A-Za-zÀ-ž\d])[\dOoIl](?:${NUMBER_CHARACTER})*(?![A-Za-zÀ-ž]{3})`,
  'g',
);
/** A final S or B is more often a tax code than a digit, so these two need a digit after them. */
const MISREAD_DIGIT = /[OoIl]|[SB](?=[.,/]?[\dO])/g;
/** The S of "S240.00". */
const MISREAD_DOLLAR_SIGN = /(?<![\w$])S(?=[\d,]{1,7}\.\d\d)/g;
/** The last character of "2 m1". */
const MISREAD_L_OF_ML = /(?<=\d ?m)[1!|](?!\d)/g;

const WORD_START = '(?<![^ (])';
const UNIT_OR_MULTIPLIER = String.raw`m[li1!|](?![a-z])|cc\b|syr|vial|[x@] `;
const FRENCH_ORDINAL_SUFFIX = String.raw`er\b`;
/** The first character of "l syringe", "Iml" and "ler décembre". */
const MISREAD_ONE = new RegExp(
  `${WORD_START}[il|](?= ?(?:${UNIT_OR_MULTIPLIER})|${FRENCH_ORDINAL_SUFFIX})`,
  'gi',
);

function repairNumber(text: string): string {
  if (!/\d/.test(text)) return text;
  return text.replace(MISREAD_DIGIT, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

/** Restores glyphs that OCR misread in or beside a number, as in "1O/09/2026". Keeps offsets. */
export function repairDigits(text: string): string {
  return text
    .replace(MISREAD_DOLLAR_SIGN, '$')
    .replace(NUMBER_LIKE, repairNumber)
    .replace(MISREAD_ONE, '1')
    .replace(MISREAD_L_OF_ML, 'l');
}
