import { MAX_NAME_LENGTH } from '@/types/limits';

import { coversIndex, listValues } from './phrases';
import { isBranded } from './product';
import {
  isBusinessName,
  isGenericName,
  listProviderTerms,
  readName,
  type ProviderTerm,
} from './providerName';
import type { Row } from './rows';
import { findProviderTerms } from './vocabulary/providers';

const MAX_HEADER_ROW_COUNT = 8;
/** Further down the header, a business word more often belongs to an address or a service. */
const MAX_BUSINESS_NAME_COUNT = 3;

/** As in "larkspur.com" and "hello@larkspur.com". */
const WEB_ADDRESS = /^\S*[@.][a-z]{2}/;
/** As in "12 Elm Street, Austin". */
const STREET_ADDRESS = /^\d+,? \D+,/;
/** As in "Cashier: Dana". */
const LABELLED_FIELD = /^[^:]{1,20}:/;
/** Captures a name that starts with two capitalized words, as in "Appointment with Dana Reyes". */
const NAME_AFTER_WITH = /\b(?:with|avec|mit|con) ([A-ZÀ-Ü]\S+ [A-ZÀ-Ü].*)/;
/** As in "Paid with Apple Pay". */
const PAYMENT_START = /^pa(id|y)/i;

function isCustomerHeading(row: Row | undefined): boolean {
  return !!row && isGenericName(row.text) && listProviderTerms(row.text).at(-1) === 'customer';
}

/** "Botox Cosmetic" is a product, but "The Botox Clinic" is a business. */
function isProductRow({ tokens, products }: Row): boolean {
  const hasBusinessTerm = findProviderTerms(tokens).some(
    ({ value, startIndex }) => value === 'business' && !coversIndex(products, startIndex),
  );
  return listValues(products).some(isBranded) && !hasBusinessTerm;
}

function readHeaderName(row: Row, previousRow: Row | undefined): string | null {
  const isOtherField = [WEB_ADDRESS, STREET_ADDRESS, LABELLED_FIELD].some((pattern) =>
    pattern.test(row.text),
  );
  if (isOtherField || row.prices.length > 0 || isCustomerHeading(previousRow)) return null;

  // A document title can precede the name on its row: "INVOICE Larkspur Aesthetics".
  const [firstTerm] = findProviderTerms(row.tokens);
  const hasTitle = firstTerm?.value === 'document' && firstTerm.startIndex === 0;
  const start = hasTitle ? row.tokens[firstTerm.endIndex - 1]?.end : 0;
  const name = readName(row.text.slice(start, row.dates[0]?.start));
  return name && (!hasTitle || isBusinessName(name)) ? name : null;
}

/** The names printed above the first item. */
function listHeaderNames(rows: readonly Row[]): string[] {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const itemIndex = topRows.findIndex((row) => row.columnTitles.length > 0 || isProductRow(row));
  return (itemIndex === -1 ? topRows : topRows.slice(0, itemIndex)).flatMap(
    (row, index) => readHeaderName(row, rows[index - 1]) ?? [],
  );
}

/** The name after a label such as "Injector:", on the same row or the next. */
function listLabelledNames(rows: readonly Row[], label: ProviderTerm): string[] {
  return rows.flatMap((row, index) => {
    const match = findProviderTerms(row.tokens).find(({ value }) => value === label);
    if (!match || row.columnTitles.length > 0) return [];
    const textAfter = row.text.slice(row.tokens[match.endIndex - 1]?.end);
    // In the middle of a row, only a colon distinguishes a role from a word in a sentence.
    const isInSentence = match.startIndex > 1 && !/^ ?:/.test(textAfter);
    if (label === 'practitionerLabel' && isInSentence) return [];

    const name = readName(/\w/.test(textAfter) ? textAfter : (rows[index + 1]?.text ?? ''));
    return name && /^[A-ZÀ-Ü]/.test(name) ? name : [];
  });
}

/** A name with a title or credential, or after "with". */
function readPractitionerName(row: Row): string | null {
  const terms = findProviderTerms(row.tokens);
  if (listValues(terms).includes('customer')) return null;

  // After a house number, "Dr" abbreviates "Drive".
  const title = /^\d+ /.test(row.text) ? undefined : terms.find(({ value }) => value === 'title');
  if (title) return readName(row.text.slice(row.tokens[title.startIndex]?.start));

  const nameAfterWith = NAME_AFTER_WITH.exec(row.text)?.[1];
  const isPayment = row.prices.length > 0 || PAYMENT_START.test(row.text);
  if (nameAfterWith && !isPayment && row.products.length === 0) return readName(nameAfterWith);

  const hasCredential = listValues(terms).includes('credential') && !/\d/.test(row.text);
  return hasCredential ? readName(row.text) : null;
}

/** A logo often sets a description below the name: "Lumen" above "Medical Aesthetics". */
function joinLogoNames([name, description]: readonly string[]): string | undefined {
  if (!name || isGenericName(name)) return undefined;
  const joinedName = description && isGenericName(description) ? `${name} ${description}` : name;
  return joinedName.length <= MAX_NAME_LENGTH ? joinedName : name;
}

/** Prefers the clinic, which stays the same across visits, to the practitioner. */
export function findProviderName(rows: readonly Row[]): string | null {
  const headerNames = listHeaderNames(rows);
  return (
    listLabelledNames(rows.slice(0, MAX_HEADER_ROW_COUNT), 'businessLabel')[0] ??
    headerNames.slice(0, MAX_BUSINESS_NAME_COUNT).find(isBusinessName) ??
    listLabelledNames(rows, 'practitionerLabel')[0] ??
    rows.map(readPractitionerName).find(Boolean) ??
    joinLogoNames(headerNames) ??
    listLabelledNames(rows, 'businessLabel')[0] ??
    null
  );
}
