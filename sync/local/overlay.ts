import { groupBy } from '@forestry/core/lists/group-by';
import { CREATION, DELETION, groupsOf, stampIn, stampsOf } from '@forestry/core/merge/stamps';
import type { Change, Entity, RuleContext } from '@forestry/core/records/entity';
import { fillIn } from '@forestry/core/records/judge';
import { NotLoaded, withLoading } from '@forestry/core/records/loading';
import { pick, type Values } from '@forestry/core/records/parse';
import { findEntity } from '@forestry/core/records/registry';
import { recordKey, type StoredRecord } from '@forestry/core/records/types';
import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Device } from '../device';
import type { Transaction } from './database';
import { DeviceContext } from './device-context';
import { itemsOf, type Queued } from './outbox';
import { tableOf } from './query';
import { Reader } from './reader';
import { joinKeys, removeBases, storeBases, storeViews, type Entry, type Key } from './rows';

/** A record as it is without its unsent changes. If it has been erased under them, it holds its `tombstone`. */
export type Base = StoredRecord & { tombstone?: StoredRecord };

/** The making of a record on this device. Its stamp of 0 says that no value of the server's has been seen. */
export function creationOf(id: string, given: Values, at: string, { actor }: RuleContext): Change<StoredRecord> {
  const made = { id, version: 0, updatedAt: at, companyId: actor.companyId, createdBy: actor.id, createdAt: at };
  return {
    op: 'create',
    before: undefined,
    after: { ...made, stamps: { [CREATION]: 0 }, ...given },
    given,
    unseen: [],
  };
}

/** The record that an unsent `create` makes. */
export function recordMadeBy({ entity, recordId, payload }: OutboxItem, context: RuleContext): StoredRecord {
  return filledIn(findEntity(entity), creationOf(recordId, payload, payload.updatedAt as string, context), context);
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
  const groups = op === 'delete' || payload.deleted === false ? [DELETION] : [];
  groups.push(...groupsOf(entity, Object.keys(payload)));
  if (seen) for (const group of groups) stamps[group] = stampIn(seen, group);
  const after: StoredRecord = { ...before, ...payload, stamps };
  if (op === 'delete') Object.assign(after, { deleted: true, deletedAt: payload.updatedAt });
  else Object.assign(after, { deleted: undefined, deletedAt: undefined });
  return { op, before, after, given: payload, unseen: [] };
}

/** A rule that throws must not keep the device from storing what it has received. The server flags the item. */
function filledIn(entity: Entity | undefined, change: Change<StoredRecord>, context: RuleContext): StoredRecord {
  try {
    if (entity) fillIn(entity, change, context);
  } catch (thrown) {
    if (thrown instanceof NotLoaded) throw thrown;
  }
  return change.after;
}

/** The values of a record that is being handed back, as far as the server does not have them yet. */
function withHandBack(entity: Entity, base: StoredRecord, held: StoredRecord, context: RuleContext): StoredRecord {
  const [mine, theirs] = [stampsOf(held), stampsOf(base)];
  const isNewer = (group: string): boolean => stampIn(mine, group) > stampIn(theirs, group);
  if (held.erased) return isNewer(DELETION) ? { ...held, version: base.version } : base;
  const fields = [...entity.groupOf].flatMap(([field, group]) => (isNewer(group) && field in held ? field : []));
  const values: Values = pick(held, isNewer(DELETION) ? [...fields, 'deleted', 'deletedAt'] : fields);
  const stamps = Object.fromEntries(Object.entries(mine).filter(([group]) => isNewer(group)));
  const after = { ...base, ...values, stamps: { ...theirs, ...stamps } };
  if (fields.length > 0) entity.derive?.({ op: 'update', before: base, after, given: {}, unseen: [] }, context);
  return after;
}

/** Where the server's order decides, a step that someone else has overtaken is bound to lose. */
function isOvertaken(entity: Entity, base: StoredRecord, item: OutboxItem, { actor }: RuleContext): boolean {
  if (!entity.serverOrder || !item.seen || (base.updatedBy ?? base.createdBy) === actor.id) return false;
  const isUnseen = (group: string): boolean => stampIn(stampsOf(base), group) > stampIn(item.seen ?? {}, group);
  return groupsOf(entity, Object.keys(item.payload)).some(isUnseen);
}

function overlay(base: StoredRecord, items: readonly Queued[], context: RuleContext): StoredRecord {
  let record = base;
  for (const { item, problem } of items) {
    const entity = findEntity(item.entity);
    if (!entity || record.hidden) continue;
    if (item.offer) record = withHandBack(entity, record, item.payload as StoredRecord, context);
    // A create is in the base already. A refused delete leaves the record in its list, flagged.
    else if (item.op === 'create' || (item.op === 'delete' && problem)) continue;
    else if (!isOvertaken(entity, base, item, context))
      record = filledIn(entity, changeBy(entity, record, item), context);
  }
  return record;
}

/** Late work on an erased record stays on the device, so that it can be saved as new. */
function baseUnder(
  received: StoredRecord,
  former: Base | undefined,
  items: readonly Queued[],
  context: RuleContext,
): Base {
  const isWork = ({ item }: Queued): boolean => item.op !== 'delete' && !item.offer;
  if (!received.erased || !items.some(isWork)) return received;
  const create = items.find(({ item }) => item.op === 'create' && !item.offer);
  const content = create ? recordMadeBy(create.item, context) : former;
  return content && !content.hidden ? { ...content, version: received.version, tombstone: received } : received;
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
  const keyOf = ({ entity, record }: Entry): string => recordKey(entity, record.id);
  const stored = await transaction.all<{ entity: string; body: string }>(
    `SELECT t.entity, t.body FROM ${joinKeys('bases')}`,
    [JSON.stringify(keys)],
  );
  const entries = stored.map(({ entity, body }): Entry => ({ entity, record: JSON.parse(body) }));
  const bases = new Map(entries.map((entry) => [keyOf(entry), entry]));
  const unsent = groupBy(await itemsOf(transaction, keys), ({ item }) => recordKey(item.entity, item.recordId));
  const context = await DeviceContext.open(device, new Reader(transaction));
  for (const entry of received) {
    const key = keyOf(entry);
    const former = bases.get(key)?.record;
    if (former && former.version > entry.record.version) continue;
    const record = await withLoading(() => baseUnder(entry.record, former, unsent.get(key) ?? [], context));
    bases.set(key, { entity: entry.entity, record });
  }

  const views: Entry[] = [];
  for (const [key, { entity, record }] of bases) {
    const items = unsent.get(key);
    const view = items
      ? await withLoading(() => overlay(record, items, context))
      : ((record as Base).tombstone ?? record);
    views.push({ entity, record: view });
  }
  await storeViews(transaction, views);
  await removeBases(transaction, keys);
  await storeBases(
    transaction,
    [...bases].flatMap(([key, entry]) => (unsent.has(key) ? entry : [])),
  );
}

/** After a page: where the server's record has replaced a view, it becomes the base, and the changes go back on top. */
export async function rebaseReceived(
  device: Device,
  transaction: Transaction,
  entities: readonly string[],
): Promise<void> {
  const received: Entry[] = [];
  for (const entity of entities) {
    const replaced = await transaction.all<{ body: string }>(
      `SELECT json(body) AS body FROM ${tableOf(entity)}
       WHERE id IN (SELECT record_id FROM outbox WHERE entity = ?) AND local = 0`,
      [entity],
    );
    for (const { body } of replaced) received.push({ entity, record: JSON.parse(body) });
  }
  const keys = received.map(({ entity, record }): Key => [entity, record.id]);
  await rebuild(device, transaction, keys, received);
}
