import { MAX_NAME_LENGTH } from '@/types/limits';

import { coversIndex, listValues } from './phrases';
import { isBranded } from './product';
import type { Row } from './rows';
import { tokenize } from './tokens';
import { findProviderTerms } from './vocabulary/providers';

type ProviderTerm = ReturnType<typeof findProviderTerms>[number]['value'];

const MAX_HEADER_ROW_COUNT = 8;
const MAX_NAME_WORD_COUNT = 8;

/** Separates a name from a tagline, an address or the next field on its row. */
const FIELD_SEPARATOR = / [-|·•/] |[,(:;!]/;
const TERMS_AFTER_NAME: ProviderTerm[] = ['credential', 'customer', 'document', 'contact'];

function listTerms(text: string): ProviderTerm[] {
  return listValues(findProviderTerms(tokenize(text)));
}

/** Restores letters that OCR read as digits, and an initial I that it read as l. */
function repairWord(word: string): string {
  const isUpperCase = word === word.toUpperCase();
  const repairedWord = /[A-Za-z]{2}/.test(word)
    ? word.replace(/0/g, 'o').replace(/1/g, isUpperCase ? 'i' : 'l')
    : word;
  // A word without a vowel, such as "MD" or "LLC", is an abbreviation.
  return isUpperCase && /[AEIOUYÀ-Ü0]/.test(word)
    ? repairedWord.toLowerCase().replace(/(?<=^|-)./g, (letter) => letter.toUpperCase())
    : repairedWord.replace(/^l(?=[bcdfgmnrstv])/, 'I');
}

function formatName(name: string): string {
  const isUpperCase = name === name.toUpperCase();
  const shouldRepair = (word: string): boolean => isUpperCase || word !== word.toUpperCase();
  return name.replace(/\S+/g, (word) => (shouldRepair(word) ? repairWord(word) : word));
}

/** The name at the start of `text`, without titles, credentials or the fields that follow it. */
function readName(text: string): string | null {
  const [field = ''] = text.replace(/^[^A-Za-zÀ-ž\d]+/, '').split(FIELD_SEPARATOR);
  const tokens = tokenize(field);
  const terms = findProviderTerms(tokens);
  const prefixes = terms.filter(({ value }) => value === 'title' || value === 'practitionerLabel');
  const startIndex = tokens.findIndex((_, index) => !coversIndex(prefixes, index));
  const endIndex = terms.find(({ value }) => TERMS_AFTER_NAME.includes(value))?.startIndex;
  const nameTokens = tokens.slice(startIndex, endIndex).filter(({ kind }) => kind !== 'symbol');
  const [firstToken, lastToken] = [nameTokens[0], nameTokens.at(-1)];
  if (startIndex === -1 || !firstToken || !lastToken) return null;

  const name = field.slice(
    firstToken.start,
    lastToken.end + (/^\.$/.test(field.slice(lastToken.end)) ? 1 : 0),
  );
  const numberCount = nameTokens.filter(({ kind }) => kind === 'number').length;
  const isPlausible =
    /[A-Za-zÀ-ž]{3}/.test(name) &&
    name.length <= MAX_NAME_LENGTH &&
    nameTokens.length <= MAX_NAME_WORD_COUNT &&
    (numberCount === 0 || (numberCount === 1 && listTerms(name).includes('business')));
  return isPlausible ? formatName(name) : null;
}

/** True for a description such as "Medical Aesthetics", which has no word of its own. */
function isGeneric(name: string): boolean {
  const tokens = tokenize(name);
  const terms = findProviderTerms(tokens);
  return tokens.every((_, index) => coversIndex(terms, index));
}

function readNameAfterLabel(
  row: Row,
  nextRow: Row | undefined,
  label: ProviderTerm,
): string | null {
  const match = findProviderTerms(row.tokens).find(({ value }) => value === label);
  const labelEnd = match && row.tokens[match.endIndex - 1]?.end;
  if (!match || labelEnd === undefined || row.columnTitles.length > 0) return null;
  const textAfter = row.text.slice(labelEnd);
  // In the middle of a row, only a colon tells a label from a word in a sentence.
  if (label === 'practitionerLabel' && match.startIndex > 1 && !/^ ?:/.test(textAfter)) return null;
  const name = readName(/\w/.test(textAfter) ? textAfter : (nextRow?.text ?? ''));
  return name && /^[A-ZÀ-Ü]/.test(name) ? name : null;
}

function readTitledName(row: Row): string | null {
  const terms = findProviderTerms(row.tokens);
  if (listValues(terms).includes('customer')) return null;
  // Each of these follows a street name as often as it precedes a surname.
  const title = terms.find(
    ({ value, startIndex }) => value === 'title' && row.tokens[startIndex]?.key !== 'med',
  );
  const startsWithNumber = /^\d+ /.test(row.text);
  if (title && !startsWithNumber)
    return readName(row.text.slice(row.tokens[title.startIndex]?.start));
  const withName = /(?:\bwith|\bavec|\bmit|\bcon) ([A-ZÀ-Ü]\S+ [A-ZÀ-Ü].*)/.exec(row.text)?.[1];
  if (withName && row.prices.length + row.products.length === 0) return readName(withName);
  const hasCredential = listValues(terms).includes('credential') && !/\d/.test(row.text);
  return hasCredential ? readName(row.text) : null;
}

function readRowName(row: Row, previousRow: Row | undefined): string | null {
  const followsCustomerLabel =
    previousRow && isGeneric(previousRow.text) && listTerms(previousRow.text).at(-1) === 'customer';
  const isOtherContent =
    row.prices.length + row.columnTitles.length > 0 ||
    /^[^ ]*[@.][a-z]{2}|^\d+,? \D+,|^[^:]{1,20}:/.test(row.text);
  if (followsCustomerLabel || isOtherContent) return null;
  // A document title may share the row, on either side of the name.
  const [firstTerm] = findProviderTerms(row.tokens);
  const hasLeadingTitle = firstTerm?.value === 'document' && firstTerm.startIndex === 0;
  const start = hasLeadingTitle ? row.tokens[firstTerm.endIndex - 1]?.end : 0;
  const name = readName(row.text.slice(start, row.dates[0]?.start));
  return name && (!hasLeadingTitle || isBusinessName(name)) ? name : null;
}

function isBusinessName(name: string): boolean {
  return listTerms(name).includes('business') && !isGeneric(name);
}

/** The rows above the first item. */
function getHeaderRows(rows: readonly Row[]): Row[] {
  const headerRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const itemIndex = headerRows.findIndex(
    (row) =>
      row.columnTitles.length > 0 ||
      (row.products.some(({ value }) => isBranded(value)) &&
        !isBusinessName(row.text.replace(/cosmetic/i, ''))),
  );
  return itemIndex === -1 ? headerRows : headerRows.slice(0, itemIndex);
}

function findFirstName(
  rows: readonly Row[],
  readRow: (row: Row, index: number) => string | null,
): string | undefined {
  return rows.map(readRow).find((name) => name !== null);
}

/** A logo often sets a description below the name: "Lumen" above "Medical Aesthetics". */
function joinLogoNames([name, description]: readonly string[]): string | undefined {
  if (!name || isGeneric(name)) return undefined;
  const joinedName = description && isGeneric(description) ? `${name} ${description}` : name;
  return joinedName.length <= MAX_NAME_LENGTH ? joinedName : name;
}

/** Prefers the clinic, which stays the same across visits, to the practitioner. */
export function findProviderName(rows: readonly Row[]): string | null {
  const headerNames = getHeaderRows(rows).flatMap(
    (row, index) => readRowName(row, rows[index - 1]) ?? [],
  );
  const findLabelledName = (
    label: ProviderTerm,
    searchedRows: readonly Row[],
  ): string | undefined =>
    findFirstName(searchedRows, (row, index) => readNameAfterLabel(row, rows[index + 1], label));

  return (
    findLabelledName('businessLabel', getHeaderRows(rows)) ??
    headerNames.slice(0, 3).find(isBusinessName) ??
    findLabelledName('practitionerLabel', rows) ??
    findFirstName(rows, readTitledName) ??
    joinLogoNames(headerNames) ??
    findLabelledName('businessLabel', rows) ??
    null
  );
}
