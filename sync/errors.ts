/** The device has no room left. Nothing of the save was written. */
export class DiskFullError extends Error {
  constructor(cause: unknown) {
    super('The device has no space left', { cause });
  }
}

// The browser's and the phone's SQLite give their errors as text alone.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota/i;
const DAMAGED = /disk image is malformed|file is not a database|malformed database schema|Error code (11|26)\b/i;

export const explainStorageError = (error: unknown): unknown =>
  DISK_FULL.test(String(error)) ? new DiskFullError(error) : error;

/** Whether the database file itself is damaged, so that trying again is of no use. */
export const isDamage = (error: unknown): boolean => DAMAGED.test(String(error));
