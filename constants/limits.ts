export const MAX_PROJECT_NAME_LENGTH = 60;

/** In Unicode code points. */
export const MAX_KEYWORD_LENGTH = 64;
export const MAX_KEYWORDS_PER_ENTRY = 50;

/** Negative years are before the common era. There is no year 0. */
export const MIN_YEAR = -99_999;
export const MAX_YEAR = 2200;

export const TRASH_RETENTION_DAYS = 30;

/** Left free so that SQLite and the operating system can still write. */
export const FREE_SPACE_MARGIN_BYTES = 50 * 1024 * 1024;
