import { SQLITE_SETTINGS, type SqlDriver, type SqlValue } from '@forestry/sync/local/database';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { JOURNAL_SETTINGS, makeRoomForDatabases } from './sqlite-settings';

export { deleteDatabaseAsync as deleteDatabase } from 'expo-sqlite';

let makingRoom: Promise<void> | undefined;

async function openDatabase(name: string): Promise<SQLiteDatabase> {
  await (makingRoom ??= makeRoomForDatabases().catch(console.warn));
  return openDatabaseAsync(name, { useNewConnection: true });
}

/** Loads SQLite itself, which in a browser takes longer than the first page of a download. */
export const preloadDriver = (): Promise<void> => openDatabase(':memory:').then((database) => database.closeAsync());

export async function openDriver(name: string): Promise<SqlDriver> {
  const database = await openDatabase(name);
  const settings = [...SQLITE_SETTINGS, ...JOURNAL_SETTINGS];
  try {
    await database.execAsync(settings.map((setting) => `PRAGMA ${setting};`).join(''));
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  async function execute<Row>(sql: string, parameters: readonly SqlValue[], readRows: boolean): Promise<Row[]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeAsync<Row>([...parameters]);
      return readRows ? await result.getAllAsync() : [];
    } finally {
      // After a failed statement this fails too, with a message that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  return {
    all: (sql, parameters = []) => execute(sql, parameters, true),
    run: async (sql, parameters) =>
      void (await (parameters ? execute(sql, parameters, false) : database.execAsync(sql))),
    close: () => database.closeAsync(),
  };
}
