import { chunksOf } from '@forestry/core/lists/chunks';
import type { Receipt, Row } from '@forestry/core/merge/store';
import { outsideView } from '@forestry/core/merge/views';
import { entityOf } from '@forestry/core/records/registry';
import { CompiledQuery } from 'kysely';
import type { Db, Tables } from '../storage/tables';

const ROWS_PER_INSERT = 100;
const CHANGING = ['version', 'deleted', 'audience', 'key1', 'key2', 'outside', 'body', 'history'] as const;

function toColumns(company: number, row: Row): Tables['records'] {
  const { entity, record, audience, history } = row;
  const { lookups } = entityOf(entity);
  const outside = outsideView(row);
  return {
    company,
    entity,
    id: record.id,
    version: record.version,
    deleted: record.deleted ? 1 : 0,
    audience,
    key1: (lookups?.[0] && (record[lookups[0]] as string | undefined)) ?? null,
    key2: (lookups?.[1] && (record[lookups[1]] as string | undefined)) ?? null,
    outside: outside ? JSON.stringify(outside) : null,
    body: JSON.stringify(record),
    history: JSON.stringify(history),
  };
}

export async function saveRows(db: Db, company: number, rows: readonly Row[]): Promise<void> {
  let statement: { rows: number; sql: string } | undefined;
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
    const values = chunk.map((row) => toColumns(company, row));
    // Building a statement takes longer than running it, so chunks of one size share it.
    if (statement?.rows !== chunk.length) statement = { rows: chunk.length, sql: upsertSql(db, values) };
    const parameters: unknown[] = [];
    for (const columns of values) parameters.push(...Object.values(columns));
    await db.executeQuery(CompiledQuery.raw(statement.sql, parameters));
  }
  await saveFileRefs(db, company, rows);
}

function upsertSql(db: Db, values: Tables['records'][]): string {
  return db
    .insertInto('records')
    .values(values)
    .onConflict((conflict) =>
      conflict
        .columns(['company', 'entity', 'id'])
        .doUpdateSet((row) => Object.fromEntries(CHANGING.map((column) => [column, row.ref(`excluded.${column}`)]))),
    )
    .compile().sql;
}

async function saveFileRefs(db: Db, company: number, rows: readonly Row[]): Promise<void> {
  for (const { entity, record } of rows) {
    const { files } = entityOf(entity);
    if (!files) continue;
    const owner = { company, entity, record_id: record.id };
    await db
      .deleteFrom('file_refs')
      .where((where) => where.and(owner))
      .execute();
    const keys = new Set(files.map((field) => record[field]).filter((key) => typeof key === 'string'));
    for (const key of keys) {
      await db
        .insertInto('file_refs')
        .values({ ...owner, key })
        .execute();
    }
  }
}

export async function saveReceipts(
  db: Db,
  company: number,
  userId: string,
  receipts: readonly Receipt[],
): Promise<void> {
  if (receipts.length === 0) return;
  const rows = receipts.map(({ id, ...verdict }) => ({
    company,
    user_id: userId,
    item_id: id,
    verdict: JSON.stringify(verdict),
  }));
  await db.insertInto('receipts').values(rows).execute();
}
