export const MAX_PROJECT_NAME_LENGTH = 60;

/** Left free so that SQLite and the operating system can still write. */
export const FREE_SPACE_MARGIN_BYTES = 50 * 1024 * 1024;
