import { sql, SqliteAdapter, type RawBuilder } from 'kysely';
import type { Db } from './tables';

/** `column in (…)` with the list as one parameter, so that lists of any length share one prepared statement. */
export function isAmong(db: Db, column: string, values: readonly string[]): RawBuilder<boolean> {
  return db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`
    : sql`${sql.ref(column)} = any(${values})`;
}
