/** The file system's, SQLite's and PostgreSQL's codes for it. */
const CODES: readonly unknown[] = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100'];

export const isDiskFull = (error: unknown): boolean => CODES.includes((error as { code?: unknown } | null)?.code);
