import { chunksOf } from '@forestry/core/lists/chunks';
import type { Device } from '../device';
import type { Reading, SqlValue, Transaction } from './database';
import { DRAFT_PREFIX } from './kept';
import { enqueue, fileKeysOf, type Item } from './outbox';
import { storeBases, storeViews, type Entry } from './rows';
import { tableOf } from './query';

/** What could be read of a damaged database. All else comes from the server again. */
export interface Rescued {
  items: Item[];
  views: Entry[];
  bases: Entry[];
  drafts: { key: string; value: string }[];
  /** The whole outbox could be read, so no saved work is lost. */
  complete: boolean;
}

const ROWS_AT_ONCE = 500;

/** Reads a table's rows from one end until it meets the damage. Returns whether it got to the other end. */
async function readFrom(
  sql: Reading,
  select: string,
  order: 'ASC' | 'DESC',
  rows: Map<number, string>,
): Promise<boolean> {
  let last = order === 'ASC' ? -Number.MAX_SAFE_INTEGER : Number.MAX_SAFE_INTEGER;
  for (let limit = ROWS_AT_ONCE; ;) {
    try {
      const beyond = `rowid ${order === 'ASC' ? '>' : '<'} ? ORDER BY rowid ${order} LIMIT ${limit}`;
      const page = await sql.all<{ row: number; text: string }>(`${select} NOT INDEXED WHERE ${beyond}`, [last]);
      for (const { row, text } of page) rows.set(row, text);
      if (page.length < limit) return true;
      last = page.at(-1)?.row ?? last;
    } catch {
      if (limit === 1) return false;
      limit = 1;
    }
  }
}

/** The values of an expression that gives JSON, from before and after the damage, in order. */
async function readAround<T>(sql: Reading, json: string, table: string): Promise<{ values: T[]; complete: boolean }> {
  const select = `SELECT rowid AS row, ${json} AS text FROM ${table}`;
  const rows = new Map<number, string>();
  let complete = await readFrom(sql, select, 'ASC', rows);
  if (!complete) await readFrom(sql, select, 'DESC', rows);
  const values: T[] = [];
  for (const [, text] of [...rows].sort(([a], [b]) => a - b)) {
    try {
      values.push(JSON.parse(text));
    } catch {
      complete = false;
    }
  }
  return { values, complete };
}

async function readEntry(sql: Reading, entity: string, select: string, parameters: SqlValue[]): Promise<Entry[]> {
  const read = async (): Promise<Entry[]> =>
    (await sql.all<{ body: string }>(select, parameters)).map(({ body }) => ({ entity, record: JSON.parse(body) }));
  return read().catch(() => []);
}

export const NOTHING_RESCUED: Rescued = { items: [], views: [], bases: [], drafts: [], complete: false };

/** Reads the unsent work out of a damaged database, as far as that can be done. */
export async function readWhatIsLeft(sql: Reading): Promise<Rescued> {
  const outbox = await readAround<Item>(sql, 'item', 'outbox');
  const kept = await readAround<Rescued['drafts'][number]>(sql, "json_object('key', key, 'value', value)", 'kept');
  const drafts = kept.values.filter(({ key }) => key.startsWith(DRAFT_PREFIX));
  const rescued: Rescued = { items: outbox.values, views: [], bases: [], drafts, complete: outbox.complete };
  const records = new Map(outbox.values.map((item) => [`${item.entity} ${item.recordId}`, item]));
  for (const { entity, recordId } of records.values()) {
    const view = `SELECT json(body) AS body FROM ${tableOf(entity)} WHERE id = ?`;
    rescued.views.push(...(await readEntry(sql, entity, view, [recordId])));
    const base = 'SELECT body FROM bases WHERE entity = ? AND id = ?';
    rescued.bases.push(...(await readEntry(sql, entity, base, [entity, recordId])));
  }
  return rescued;
}

async function listFiles(
  transaction: Transaction,
  { fileStore, clock }: Device,
  keys: Iterable<string>,
): Promise<void> {
  for (const key of keys) {
    if (!(await fileStore.has(key))) continue;
    const values = [key, await fileStore.sizeOf(key), clock.now()];
    await transaction.run("INSERT INTO files (key, size, state, used_at) VALUES (?, ?, 'draft', ?)", values);
  }
}

/** Puts rescued work into a new database. An item that the server has had already changes nothing there. */
export function adoptRescued(device: Device, { items, views, bases, drafts }: Rescued): Promise<void> {
  return device.database.write(async (transaction) => {
    const inDrafts = drafts.flatMap(({ value }) => value.match(/[0-9a-f]{64}/g) ?? []);
    await listFiles(transaction, device, new Set([...items.flatMap(fileKeysOf), ...inDrafts]));
    await storeViews(transaction, views);
    await storeBases(transaction, bases);
    for (const chunk of chunksOf(items, ROWS_AT_ONCE)) {
      await enqueue(
        transaction,
        chunk.map((item) => ({ item })),
      );
    }
    for (const { key, value } of drafts) await transaction.run('INSERT INTO kept VALUES (?, ?)', [key, value]);
  });
}
