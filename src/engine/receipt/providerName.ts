import { MAX_NAME_LENGTH } from '@/types/limits';

import { coversIndex, listValues, type TagOf } from './phrases';
import { tokenize } from './tokens';
import { findProviderTerms } from './vocabulary/providers';

export type ProviderTerm = TagOf<typeof findProviderTerms>;

const MAX_NAME_WORD_COUNT = 8;
/** A capitalized text with more lower-case words than this is a sentence. */
const MAX_LOWER_CASE_WORD_COUNT = 2;
/** A last word up to this length keeps its full stop, as in "Inc.". */
const MAX_ABBREVIATION_LENGTH = 3;

/**
 * Separates a name from a tagline, an address or the next field on its row. One capital in
 * parentheses belongs to the name, as in "Lumen (M) Sdn Bhd".
 */
const FIELD_SEPARATOR = / [-|·•/] |[,:;!]|\((?![A-Z]\))/;
/** A word that starts with a digit or has two in a row. */
const NUMERIC_WORD = /^\W?\d|\d\d/;
/** The digits of "21st" and "Skin360" are a printed number, not misread letters. */
const PRINTED_NUMBER = /^\d+(?:st|nd|rd|th)$|\d\d$/i;
/** The l of "lronwood": no word starts with l and one of these consonants. */
const MISREAD_CAPITAL_I = /^l(?=[bcdfgmnrstv])/;

const TERMS_BEFORE_NAME: ProviderTerm[] = ['title', 'practitionerLabel'];
const TERMS_AFTER_NAME: ProviderTerm[] = ['credential', 'customer', 'document', 'contact'];

export function listProviderTerms(text: string): ProviderTerm[] {
  return listValues(findProviderTerms(tokenize(text)));
}

/** True for a description such as "Medical Aesthetics", which has no word of its own. */
export function isGenericName(name: string): boolean {
  const tokens = tokenize(name);
  const terms = findProviderTerms(tokens);
  return tokens.every((token, index) => token.kind === 'symbol' || coversIndex(terms, index));
}

export function isBusinessName(name: string): boolean {
  return listProviderTerms(name).includes('business') && !isGenericName(name);
}

/** Restores letters that OCR read as digits, and a capital I that it read as l. */
function repairWord(word: string): string {
  if (!/[A-Za-z]{2}/.test(word) || PRINTED_NUMBER.test(word)) return word;
  // The class omits l, which may be a misread I.
  const isUpperCase = !/[a-km-z]/.test(word) && /[A-Z]{2}/.test(word);
  if (isUpperCase) return word.replace(/0/g, 'O').replace(/[1l]/g, 'I');
  return word.replace(/0/g, 'o').replace(/1/g, 'l').replace(MISREAD_CAPITAL_I, 'I');
}

/** A word without a vowel, such as "MD" or "LLC", is an abbreviation and stays in capitals. */
function capitalizeWord(word: string): string {
  if (!/[AEIOUYÀ-Ü]/.test(word)) return word;
  return word.toLowerCase().replace(/(?<=^|-)./g, (letter) => letter.toUpperCase());
}

function formatName(printedName: string): string {
  const name = printedName.replace(/\S+/g, repairWord);
  return name === name.toUpperCase() ? name.replace(/\S+/g, capitalizeWord) : name;
}

/** Rejects a sentence by its lower-case words, and an address or a code by its numbers. */
function isPlausibleName(name: string): boolean {
  const words = name.split(' ');
  const numberCount = words.filter((word) => NUMERIC_WORD.test(word)).length;
  const lowerCaseWordCount = words.filter((word) => /^[a-z]/.test(word)).length;
  const isSentence = /^[A-Z]/.test(name) && lowerCaseWordCount > MAX_LOWER_CASE_WORD_COUNT;
  return (
    /[A-Za-zÀ-ž]{3}/.test(name) &&
    name.length <= MAX_NAME_LENGTH &&
    words.length <= MAX_NAME_WORD_COUNT &&
    numberCount <= (isBusinessName(name) ? 1 : 0) &&
    !isSentence
  );
}

/** The name at the start of `text`, without titles, credentials or the fields that follow it. */
export function readName(text: string): string | null {
  const [field = ''] = text.replace(/^[^A-Za-zÀ-ž\d]+/, '').split(FIELD_SEPARATOR);
  const tokens = tokenize(field);
  const terms = findProviderTerms(tokens);
  const prefixes = terms.filter(({ value }) => TERMS_BEFORE_NAME.includes(value));
  const startIndex = tokens.findIndex((_, index) => !coversIndex(prefixes, index));
  // After a single word, MD is part of a trade name such as "Glow MD".
  const isTradeName = startIndex === 0 && tokens[1]?.text === 'MD';
  const suffix = terms.find(
    (term) => TERMS_AFTER_NAME.includes(term.value) && !(isTradeName && term.startIndex === 1),
  );
  const nameTokens = tokens.slice(startIndex, suffix?.startIndex);
  const [firstToken] = nameTokens;
  const lastToken = nameTokens.findLast(({ kind }) => kind !== 'symbol');
  if (startIndex === -1 || !firstToken || !lastToken) return null;

  const isAbbreviated =
    lastToken.text.length <= MAX_ABBREVIATION_LENGTH && field[lastToken.end] === '.';
  const name = field.slice(firstToken.start, lastToken.end + (isAbbreviated ? 1 : 0));
  return isPlausibleName(name) ? formatName(name) : null;
}
