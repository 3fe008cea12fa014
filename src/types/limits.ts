export const MAX_NAME_LENGTH = 80;
export const MAX_LOT_LENGTH = 40;
export const MAX_NOTES_LENGTH = 2000;

export const MIN_DURATION_DAYS = 14;
export const MAX_DURATION_DAYS = 1095;
export const MAX_REMINDER_LEAD_DAYS = 60;

export const MAX_AMOUNT = 9999;
export const AMOUNT_DECIMAL_COUNT = 3;
export const MAX_PRICE_MAJOR_UNITS = 99_999_999;

export const MIN_VISIT_DATE = '1990-01-01';

/** Android's AsyncStorage writes a value above about 2 MB but cannot read it back. */
export const MAX_DOCUMENT_BYTES = 1_800_000;
