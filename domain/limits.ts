export const MAX_TICKETS_PER_ORDER = 500;
export const MAX_REQUEST_BYTES = 1024 * 1024;
export const MAX_TEXT_LENGTH = 200;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_SEATS_PER_PLAN = 50_000;
export const MAX_AMOUNT_CENTS = 99_999_999;

/** `BON_NR` is binding index × this factor + record number, so a record number stays below it. */
export const RECORD_NUMBERS_PER_BINDING = 10_000_000;
