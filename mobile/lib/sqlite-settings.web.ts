/** The browser's SQLite has no write-ahead log, and only one tab opens the database. */
export const JOURNAL_SETTINGS: typeof import('./sqlite-settings').JOURNAL_SETTINGS = ['locking_mode = EXCLUSIVE'];
