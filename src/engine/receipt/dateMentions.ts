import type { Token } from './tokens';
import { findMonths } from './vocabulary/dates';

export interface DateMention {
  /** As printed: 2 or 4 digits. */
  year: string;
  month: string;
  day: string;
  /** True for a form like 03/04/2027, where `day` is the first number but may be the month. */
  isOrderUnknown: boolean;
  start: number;
  end: number;
}

const FULL_YEAR = String.raw`(?:19|20)\d\d`;
/** Excludes the start of a time ("10:30") or of a price ("26.50"). */
const SHORT_YEAR = String.raw`\d\d(?![\d:]|[.,]\d\d(?!:))`;
const YEAR = `${FULL_YEAR}|${SHORT_YEAR}`;

// Each numeric pattern captures three numbers, and as group 2 the separator between them.
/** A fourth number on either side, with the same separator, makes a phone or reference number. */
const NO_FOURTH_NUMBER = String.raw`(?!\2\d)(?<!\d\2\1\2\3\2\4)`;
/** As in "14/11/2026" and "11.14.26". */
const YEAR_LAST_DATE = new RegExp(
  String.raw`(?<!\d)(\d\d?) ?([./-]) ?(\d\d?) ?\2 ?(${YEAR})${NO_FOURTH_NUMBER}`,
  'g',
);
/** As in "2026-11-14". */
const YEAR_FIRST_DATE = /(?<!\d)((?:19|20)\d\d)([./-])(\d\d?)\2(\d\d?)(?!\d)/g;
/** As in "Date: 20261114". Without a separator, only the label distinguishes it from an id. */
const COMPACT_DATE = /(?<=(?:date|datum|fecha)\D{1,10})(20\d\d)()(\d\d)(\d\d)(?!\d)/gi;

// These patterns match the text before or after the name of a month.
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er|º)?`;
/** As in "14th of " and "14-". */
const DAY_BEFORE_MONTH = new RegExp(String.raw`(?<![\d:])${DAY}[ ./-]{0,3}(?:de |of )?$`, 'i');
/** As in " de 2026" and "-26". */
const YEAR_AFTER_MONTH = new RegExp(`^[ .,/'-]{0,3}(?:del? )?(${YEAR})`, 'i');
/** As in " 14th, 2026". */
const DAY_AND_YEAR_AFTER_MONTH = new RegExp(`^[ ./-]{0,2}${DAY}[ .,/'-]{1,3}(${YEAR})`, 'i');

function getSpan(match: RegExpExecArray): { start: number; end: number } {
  return { start: match.index, end: match.index + match[0].length };
}

/** OCR reads a slashed zero as 6, 8 or 9, none of which can start a 2-digit day or month. */
function repairLeadingZero(dayOrMonth: string, year: string): string {
  return year.length === 4 ? dayOrMonth.replace(/^[689](?=\d)/, '0') : dayOrMonth;
}

function findNumericDates(text: string): DateMention[] {
  const yearLastDates = [...text.matchAll(YEAR_LAST_DATE)].map((match) => {
    const [, day = '', , month = '', year = ''] = match;
    return {
      year,
      month: repairLeadingZero(month, year),
      day: repairLeadingZero(day, year),
      isOrderUnknown: true,
      ...getSpan(match),
    };
  });
  const yearFirstDates = [...text.matchAll(YEAR_FIRST_DATE), ...text.matchAll(COMPACT_DATE)].map(
    (match) => {
      const [, year = '', , month = '', day = ''] = match;
      return { year, month, day, isOrderUnknown: false, ...getSpan(match) };
    },
  );
  return [...yearLastDates, ...yearFirstDates];
}

function readNamedMonthDate(text: string, monthToken: Token, month: string): DateMention | null {
  const textAfter = text.slice(monthToken.end);
  const dayBefore = DAY_BEFORE_MONTH.exec(text.slice(0, monthToken.start));
  const yearAfter = YEAR_AFTER_MONTH.exec(textAfter);
  const dayAndYearAfter = DAY_AND_YEAR_AFTER_MONTH.exec(textAfter);

  // In "Reg 2 Nov 14 2026" the 4-digit year shows that 14 is the day and 2 is unrelated.
  if (dayAndYearAfter && (!dayBefore || dayAndYearAfter[2]?.length === 4)) {
    const [matchedText, day = '', year = ''] = dayAndYearAfter;
    const end = monthToken.end + matchedText.length;
    return { year, month, day, isOrderUnknown: false, start: monthToken.start, end };
  }
  if (!dayBefore || !yearAfter) return null;
  const [, day = ''] = dayBefore;
  const [matchedText, year = ''] = yearAfter;
  const end = monthToken.end + matchedText.length;
  return { year, month, day, isOrderUnknown: false, start: dayBefore.index, end };
}

/** Everything in `text` that has the form of a date, left to right, even "02/30/2027". */
export function findDateMentions(text: string, tokens: readonly Token[]): DateMention[] {
  const namedMonthDates = findMonths(tokens).flatMap(({ value, startIndex }) => {
    const monthToken = tokens[startIndex];
    return (monthToken && readNamedMonthDate(text, monthToken, value)) ?? [];
  });
  return [...findNumericDates(text), ...namedMonthDates].sort(
    (first, second) => first.start - second.start,
  );
}
