import type { Entity } from '@forestry/core/records/entity';
import { sampleOf } from '@forestry/core/records/sample';
import { ENTITIES, findEntity } from '@forestry/core/records/registry';
import type { StoredRecord } from '@forestry/core/records/types';
import { foldName, searchText } from '@forestry/core/search/fold';
import type { Transaction } from './database';
import { readKept, writeKept } from './kept';
import { tableOf } from './query';

const MADE_WITH = 'search-keys';
const ROWS_AT_ONCE = 500;

/** The columns by which a record is sorted and searched. */
export function keysOf(entity: string, record: StoredRecord): [sort: string | null, search: string | null] {
  const type = record.hidden ? undefined : findEntity(entity);
  return [
    type?.sortName ? foldName(type.sortName(record)) : null,
    type?.search ? searchText(type.search(record)) : null,
  ];
}

async function recompute(transaction: Transaction, { name }: Entity): Promise<void> {
  const table = tableOf(name);
  for (let after = ''; ;) {
    const [page] = await transaction.all<{ list: string }>(
      `SELECT json_group_array(json(body)) AS list FROM (SELECT body FROM ${table} WHERE id > ? ORDER BY id LIMIT ${ROWS_AT_ONCE})`,
      [after],
    );
    const records: StoredRecord[] = JSON.parse(page?.list ?? '[]');
    const last = records.at(-1);
    if (!last) return;
    await transaction.run(
      `UPDATE ${table} SET sort = k.value ->> 1, search = k.value ->> 2 FROM json_each(?) k WHERE ${table}.id = k.value ->> 0`,
      [JSON.stringify(records.map((record) => [record.id, ...keysOf(name, record)]))],
    );
    after = last.id;
  }
}

/** Works the columns out again for each type whose declaration now makes something else of a sample record. */
export async function alignSearchKeys(transaction: Transaction): Promise<void> {
  const before = (await readKept<Record<string, string>>(transaction, MADE_WITH)) ?? {};
  const now: Record<string, string> = {};
  for (const entity of ENTITIES.filter(({ search, sortName }) => search || sortName)) {
    now[entity.name] = JSON.stringify(keysOf(entity.name, sampleOf(entity)));
    if (now[entity.name] !== before[entity.name]) await recompute(transaction, entity);
  }
  if (JSON.stringify(now) !== JSON.stringify(before)) await writeKept(transaction, MADE_WITH, now);
}
