import Sqlite from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../local/database';

/** The engine's database under Node, with the settings that it has on a phone. */
export function sqliteDriver(file = ':memory:'): SqlDriver & { handle: Sqlite.Database } {
  const handle = new Sqlite(file);
  for (const setting of ['page_size = 16384', 'journal_mode = WAL', 'synchronous = FULL']) handle.pragma(setting);
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (sql: string): Sqlite.Statement =>
    statements.get(sql) ?? statements.set(sql, handle.prepare(sql)).get(sql)!;
  return {
    handle,
    all: async <Row>(sql: string, parameters: readonly SqlValue[] = []) => prepare(sql).all(parameters) as Row[],
    run: async (sql, parameters = []) => void prepare(sql).run(parameters),
    close: async () => void handle.close(),
  };
}
