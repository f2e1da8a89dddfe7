import { findEntity } from '@forestry/core/records/registry';
import type { EntityName, StoredRecord } from '@forestry/core/records/types';
import { foldName, searchText } from '@forestry/core/search/fold';
import type { Transaction } from './database';

export interface Entry {
  entity: string;
  record: StoredRecord;
}

const UPSERT = `ON CONFLICT DO UPDATE SET version = excluded.version, deleted = excluded.deleted,
  local = excluded.local, sort = excluded.sort, search = excluded.search, body = excluded.body`;
const NO_OLDER = 'WHERE excluded.version >= records.version';

function keysOf({ entity, record }: Entry): [sort: string | null, search: string | null] {
  const type = record.deleted && record.hidden ? undefined : findEntity(entity);
  return [
    type?.sortName ? foldName(type.sortName(record)) : null,
    type?.search ? searchText(type.search(record)) : null,
  ];
}

async function upsert(transaction: Transaction, entries: readonly Entry[], local: 0 | 1, guard: string): Promise<void> {
  if (entries.length === 0) return;
  await transaction.run(
    `INSERT INTO records SELECT value ->> 0, value ->> '$[3].id', value ->> '$[3].version',
       value ->> '$[3].deleted' IS 1, ${local}, value ->> 1, value ->> 2, jsonb_extract(value, '$[3]')
     FROM json_each(?) WHERE true ${UPSERT} ${guard}`,
    [JSON.stringify(entries.map((entry) => [entry.entity, ...keysOf(entry), entry.record]))],
  );
  transaction.touch(...new Set(entries.map(({ entity }) => entity as EntityName)));
}

/** Stores what the screen shows of these records. */
export const storeViews = (transaction: Transaction, entries: readonly Entry[]): Promise<void> =>
  upsert(transaction, entries, 1, '');

/** Stores a page's list of one entity. A lower version never replaces a higher. */
export async function storeReceived(transaction: Transaction, entity: string, json: string): Promise<void> {
  const type = findEntity(entity);
  if (type?.search || type?.sortName) {
    const entries = (JSON.parse(json) as StoredRecord[]).map((record) => ({ entity, record }));
    return upsert(transaction, entries, 0, NO_OLDER);
  }
  // The bulk of a download goes to SQLite unparsed. `OFFSET` makes it work out each `body` once,
  // and `OR FAIL` spares it a journal for the statement, since a failure rolls back the whole page anyway.
  await transaction.run(
    `INSERT OR FAIL INTO records SELECT ?, body ->> '$.id', body ->> '$.version', body ->> '$.deleted' IS 1, 0, NULL, NULL, body
     FROM (SELECT jsonb(value) AS body FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true ${UPSERT} ${NO_OLDER}`,
    [entity, json],
  );
  transaction.touch(entity as EntityName);
}

export async function storeBases(transaction: Transaction, entries: readonly Entry[]): Promise<void> {
  if (entries.length === 0) return;
  await transaction.run(
    "INSERT OR REPLACE INTO bases SELECT value ->> 'entity', value ->> '$.record.id', value -> 'record' FROM json_each(?)",
    [JSON.stringify(entries)],
  );
}

/** Joins a table to a parameter that lists `[entity, id]` pairs. */
export const joinKeys = (table: string, idColumn = 'id'): string =>
  `json_each(?) k CROSS JOIN ${table} t ON t.entity = k.value ->> 0 AND t.${idColumn} = k.value ->> 1`;

export type Key = readonly [entity: string, id: string];

export async function removeRows(
  transaction: Transaction,
  table: 'records' | 'bases',
  keys: readonly Key[],
): Promise<void> {
  if (keys.length === 0) return;
  await transaction.run(`DELETE FROM ${table} WHERE rowid IN (SELECT t.rowid FROM ${joinKeys(table)})`, [
    JSON.stringify(keys),
  ]);
  transaction.touch(...new Set(keys.map(([entity]) => entity as EntityName)));
}
