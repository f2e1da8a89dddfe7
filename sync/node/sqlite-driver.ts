import { getOrInsert } from '@forestry/core/lists/get-or-insert';
import Sqlite from 'better-sqlite3';
import { SQLITE_SETTINGS, WAL_SETTINGS, type SqlDriver, type SqlValue } from '../local/database';

/** The engine's database under Node, with the settings that it has on a phone. */
export function sqliteDriver(file = ':memory:'): SqlDriver & { handle: Sqlite.Database } {
  const handle = new Sqlite(file);
  for (const setting of [...SQLITE_SETTINGS, ...WAL_SETTINGS]) handle.pragma(setting);
  const statements = new Map<string, Sqlite.Statement>();
  // Some pragmas take effect when they are prepared, and not when they run.
  const prepare = (sql: string): Sqlite.Statement =>
    sql.startsWith('PRAGMA') ? handle.prepare(sql) : getOrInsert(statements, sql, () => handle.prepare(sql));
  return {
    handle,
    all: async <Row>(sql: string, parameters: readonly SqlValue[] = []) => prepare(sql).all(parameters) as Row[],
    run: async (sql, parameters = []) => void prepare(sql).run(parameters),
    close: async () => void handle.close(),
  };
}
