import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import type { Database } from './database';
import { migrate } from './migrations';
import type { Tables } from './tables';

const OTHER_WRITER_POLL_MS = 250;
const CACHED_STATEMENTS = 500;

export async function openSqlite(file: string): Promise<Database> {
  const handle = new Sqlite(file, { timeout: 30_000 });
  handle.pragma('page_size = 8192');
  handle.pragma('wal_autocheckpoint = 4000');
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  // An insert of many rows keeps a journal of its own, which would otherwise go to a file.
  handle.pragma('temp_store = MEMORY');
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (text: string): Sqlite.Statement => {
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    return statements.get(text) ?? statements.set(text, handle.prepare(text)).get(text)!;
  };
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: { prepare, close: () => handle.close() } }) });

  // Kysely runs SQLite's migrations outside a transaction, where a crash or a second process would leave half of one.
  await sql`begin immediate`.execute(db);
  await migrate(db);
  await sql`commit`.execute(db);

  let poll: NodeJS.Timeout | undefined;
  return {
    db,
    snapshot: (read) => db.transaction().execute(read),
    announce: async () => undefined,
    async listen(onChange) {
      const dataVersion = handle.prepare('pragma data_version').pluck();
      let last = dataVersion.get();
      poll = setInterval(() => {
        if (last !== (last = dataVersion.get())) onChange();
      }, OTHER_WRITER_POLL_MS).unref();
    },
    async close() {
      clearInterval(poll);
      await db.destroy();
    },
  };
}
