/** The browser's SQLite has no write-ahead log, only one tab opens it, and each page that it reads again is costly. */
export const JOURNAL_SETTINGS: typeof import('./sqlite-settings').JOURNAL_SETTINGS = [
  'locking_mode = EXCLUSIVE',
  'cache_size = -128000',
];
