export { WAL_SETTINGS as JOURNAL_SETTINGS } from '@forestry/sync/local/database';

/** Runs before SQLite starts. A phone has room for any number of databases. */
export const makeRoomForDatabases = async (): Promise<void> => undefined;
