import * as v from 'valibot';

import { MAX_DURATION_DAYS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MIN_DURATION_DAYS } from './limits';

/** A date as `YYYY-MM-DD`, without a time zone. Such strings sort chronologically. */
export type CalendarDate = string;

/** `Date` rolls 30 February over to March, so only an existing date survives the round trip. */
function isExistingDate(date: string): boolean {
  return new Date(date).getUTCDate() === Number(date.slice(8));
}

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const calendarDateSchema = v.pipe(v.string(), v.isoDate(), v.check(isExistingDate));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
export const nameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));
export const notesSchema = v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH));

export const durationDaysSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_DURATION_DAYS),
  v.maxValue(MAX_DURATION_DAYS),
);

/** A path relative to the private directory, whose absolute path changes across iOS updates. */
export const imagePathSchema = v.pipe(v.string(), v.regex(/^images\/[\w-]+\.jpg$/));
