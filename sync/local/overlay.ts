import { groupBy } from '@forestry/core/lists/group-by';
import { CREATION, DELETION, groupsOf, stampIn, stampsOf } from '@forestry/core/merge/stamps';
import type { Change, Entity, RuleContext } from '@forestry/core/records/entity';
import { pick, type Values } from '@forestry/core/records/parse';
import { findEntity } from '@forestry/core/records/registry';
import { recordKey, type StoredRecord } from '@forestry/core/records/types';
import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Device } from '../device';
import type { Transaction } from './database';
import { deviceContext } from './device-context';
import { itemsOf, type Queued } from './outbox';
import { tableOf } from './query';
import { Reader } from './reader';
import { joinKeys, removeBases, storeBases, storeViews, type Entry, type Key } from './rows';

/** A record that this device has just made. Its stamp of 0 says that no value of the server's has been seen. */
export function freshRecord(id: string, at: string, { actor }: RuleContext): StoredRecord {
  const { companyId, id: createdBy } = actor;
  return { id, version: 0, updatedAt: at, companyId, createdBy, createdAt: at, stamps: { [CREATION]: 0 } };
}

/**
 * What an update or a delete makes of a record. The stamps are those of the server's values that the user has seen:
 * one that arrives under an unsent edit is covered by it, so a further edit must not claim to know it.
 */
export function changeBy(
  entity: Entity,
  before: StoredRecord,
  { op, payload, seen }: Pick<OutboxItem, 'op' | 'payload' | 'seen'>,
): Change<StoredRecord> {
  const stamps = { ...stampsOf(before) };
  if (seen) for (const group of groupsOf(entity, Object.keys(payload))) stamps[group] = stampIn(seen, group);
  const after: StoredRecord = { ...before, ...payload, stamps };
  if (op === 'delete') Object.assign(after, { deleted: true, deletedAt: payload.updatedAt });
  else Object.assign(after, { deleted: undefined, deletedAt: undefined });
  return { op, before, after, given: payload, unseen: [], offer: false };
}

/** The values of an offer that the restored server does not have yet. */
function withOffer(entity: Entity, base: StoredRecord, offered: StoredRecord): StoredRecord {
  const [mine, theirs] = [stampsOf(offered), stampsOf(base)];
  const isNewer = (group: string): boolean => stampIn(mine, group) > stampIn(theirs, group);
  const fields = [...entity.groupOf].flatMap(([field, group]) => (isNewer(group) && field in offered ? field : []));
  const values: Values = pick(offered, isNewer(DELETION) ? [...fields, 'deleted', 'deletedAt'] : fields);
  const stamps = Object.fromEntries(Object.entries(mine).filter(([group]) => isNewer(group)));
  return { ...base, ...values, stamps: { ...theirs, ...stamps } };
}

async function overlay(base: StoredRecord, items: readonly Queued[], context: RuleContext): Promise<StoredRecord> {
  let record = base;
  for (const { item, problem } of base.hidden ? [] : items) {
    const entity = findEntity(item.entity);
    // A create is in the base already. A refused delete leaves the record in its list, flagged.
    if (!entity || (item.op === 'create' && !item.offer) || (item.op === 'delete' && problem)) continue;
    const change = changeBy(entity, record, item);
    if (item.offer)
      Object.assign(change, { offer: true, after: withOffer(entity, record, item.payload as StoredRecord) });
    await entity.derive?.(change, context);
    record = change.after;
  }
  return record;
}

/**
 * Works out again what the screen shows of some records: the newest from the server, with the unsent changes on top.
 * `received` are versions that have just come in.
 */
export async function rebuild(
  device: Device,
  transaction: Transaction,
  keys: readonly Key[],
  received: readonly Entry[] = [],
): Promise<void> {
  if (keys.length === 0) return;
  const stored = await transaction.all<{ entity: string; body: string }>(
    `SELECT t.entity, t.body FROM ${joinKeys('bases')}`,
    [JSON.stringify(keys)],
  );
  const bases = new Map<string, Entry>();
  for (const entry of [
    ...stored.map(({ entity, body }): Entry => ({ entity, record: JSON.parse(body) })),
    ...received,
  ]) {
    const key = recordKey(entry.entity, entry.record.id);
    if (entry.record.version > (bases.get(key)?.record.version ?? -1)) bases.set(key, entry);
  }
  const unsent = groupBy(await itemsOf(transaction, keys), ({ item }) => recordKey(item.entity, item.recordId));

  const context = await deviceContext(device, new Reader(transaction));
  const views: Entry[] = [];
  for (const [key, { entity, record }] of bases) {
    views.push({ entity, record: await overlay(record, unsent.get(key) ?? [], context) });
  }
  await storeViews(transaction, views);
  await removeBases(transaction, keys);
  await storeBases(
    transaction,
    [...bases].flatMap(([key, entry]) => (unsent.has(key) ? entry : [])),
  );
}

/** After a page: where the server's record has replaced a view, it becomes the base, and the changes go back on top. */
export async function rebaseReceived(device: Device, transaction: Transaction): Promise<void> {
  const keys: Key[] = [];
  for (const { entity } of await transaction.all<{ entity: string }>('SELECT DISTINCT entity FROM outbox')) {
    const replaced = await transaction.all<{ id: string }>(
      `INSERT OR REPLACE INTO bases SELECT ?, id, json(body) FROM ${tableOf(entity)}
       WHERE id IN (SELECT record_id FROM outbox WHERE entity = ?) AND local = 0 RETURNING id`,
      [entity, entity],
    );
    for (const { id } of replaced) keys.push([entity, id]);
  }
  await rebuild(device, transaction, keys);
}
