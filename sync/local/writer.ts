import { toInstant } from '@forestry/core/calendar/zone';
import { fieldsOf, groupsOf, stampsOf } from '@forestry/core/merge/stamps';
import type { Change, Entity, RuleContext } from '@forestry/core/records/entity';
import { findFlaw, findRefusal } from '@forestry/core/records/judge';
import { parsePatch, parseRecord, pick, sameValue, type Parsed, type Values } from '@forestry/core/records/parse';
import { RuleError } from '@forestry/core/records/problem';
import { entityOf } from '@forestry/core/records/registry';
import type { EntityName, Input, RecordOf, StoredRecord } from '@forestry/core/records/types';
import type { Device } from '../device';
import type { Transaction } from './database';
import { deviceContext } from './device-context';
import { readProgress, writeKept } from './kept';
import type { Item } from './outbox';
import { changeBy, freshRecord } from './overlay';
import { Reader } from './reader';
import { discardAll, fixRefused } from './refused';
import { WriteBuffer } from './write-buffer';

export interface WriteOptions {
  /** Saves the change even if it breaks a rule; the server will then flag it. A timer always starts and stops. */
  regardless?: boolean;
}

export interface UpdateOptions<E extends EntityName> extends WriteOptions {
  /** The record as it was when the form opened. Only what differs from it is written. */
  seen?: RecordOf<E>;
}

function valuesOf(parsed: Parsed): Values {
  if (parsed.problems) throw new RuleError(parsed.problems);
  return parsed.values;
}

/** The one way in: checks each change, and writes the record and its outbox item in one transaction. */
export class Writer {
  /** Reads see what has been written so far. */
  readonly read: Reader;
  context!: RuleContext;
  private readonly buffer: WriteBuffer;
  private upTo: number | undefined;

  private constructor(
    private readonly device: Device,
    private readonly transaction: Transaction,
  ) {
    this.buffer = new WriteBuffer(transaction);
    this.read = new Reader({ all: async (sql, values) => (await this.buffer.flush(), transaction.all(sql, values)) });
  }

  static run<T>(device: Device, work: (writer: Writer) => Promise<T>): Promise<T> {
    return device.database.write(async (transaction) => {
      const writer = new Writer(device, transaction);
      writer.context = await deviceContext(device, writer.read, (entity, id) => writer.get(entity, id));
      const result = await work(writer);
      await writer.buffer.flush();
      return result;
    });
  }

  async get<E extends EntityName>(entity: E, id: string): Promise<RecordOf<E> | undefined> {
    const { record } = await this.buffer.slot(entity, id);
    return record?.hidden ? undefined : (record as RecordOf<E> | undefined);
  }

  /** Loads many records at once, before a bulk change. */
  preload(entity: EntityName, ids: readonly string[]): Promise<void> {
    return this.buffer.preload(entity, ids);
  }

  /** With an `id` that exists already, deleted or not, this updates that record. */
  async create<E extends EntityName>(name: E, input: Input<E>, options: WriteOptions = {}): Promise<RecordOf<E>> {
    const entity = entityOf(name);
    const givenId = input.id as string | undefined;
    if (givenId && (await this.get(name, givenId))) return this.update(name, givenId, input, options);
    const given = valuesOf(parseRecord(entity, input));
    const after = { ...freshRecord(givenId ?? this.device.newId(), this.stamp(), this.context), ...given };
    await this.judge(entity, { op: 'create', before: undefined, after, given, unseen: [], offer: false }, options);
    const payload: Values = { updatedAt: after.updatedAt };
    for (const field in entity.fields) payload[field] = after[field] ?? undefined;
    this.buffer.add(after, await this.itemFor(entity, after, { op: 'create', payload }));
    return after as RecordOf<E>;
  }

  /** It brings a deleted record back. If the record's last change was refused, this is its fix. */
  async update<E extends EntityName>(
    name: E,
    id: string,
    input: Input<E>,
    options: UpdateOptions<E> = {},
  ): Promise<RecordOf<E>> {
    const entity = entityOf(name);
    const before = await this.existing(entity, id);
    const seen = (options.seen as StoredRecord | undefined) ?? before;
    const typed = valuesOf(parsePatch(entity, input));
    const changed = Object.keys(typed).filter((field) => !sameValue(typed[field], seen[field]));
    if (changed.length === 0 && !before.deleted) return before as RecordOf<E>;

    const fields = groupsOf(entity, changed).flatMap((group) => fieldsOf(entity, group));
    const change = changeBy(entity, before, {
      op: 'update',
      seen: stampsOf(seen),
      payload: { ...pick({ ...seen, ...typed }, fields), updatedAt: this.stamp() },
    });
    change.given = pick(typed, changed);
    await this.judge(entity, change, options);
    const { after } = change;
    const payload = { ...pick(after, fields), updatedAt: after.updatedAt, deleted: seen.deleted ? false : undefined };
    const item = await this.itemFor(entity, after, { op: 'update', payload }, seen);
    const { refused } = await this.buffer.slot(name, id);
    if (refused && !changed.some((field) => entity.stepwise?.includes(field))) {
      await this.buffer.around(() => fixRefused(this.device, this.transaction, item, after));
    } else this.buffer.add(after, item, before);
    return after as RecordOf<E>;
  }

  async remove(name: EntityName, id: string): Promise<void> {
    const entity = entityOf(name);
    if ((await this.buffer.slot(name, id)).refused) {
      const gone = await this.buffer.around(() => discardAll(this.device, this.transaction, [name, id]));
      if (gone) return;
    }
    const before = await this.existing(entity, id);
    if (before.deleted) return;
    const draft = { op: 'delete', payload: { updatedAt: this.stamp() } } as const;
    const change = changeBy(entity, before, draft);
    await this.judge(entity, change, {});
    const seenUpTo = (this.upTo ??= (await readProgress(this.transaction))!.upTo);
    this.buffer.add(change.after, { ...(await this.itemFor(entity, change.after, draft, before)), seenUpTo }, before);
  }

  /** Brings a deleted record back. */
  async restore(name: EntityName, id: string): Promise<void> {
    await this.update(name, id, {});
  }

  /** Stores a value on this device alone, together with this write. `undefined` removes it. */
  async keep(key: string, value: unknown): Promise<void> {
    await writeKept(this.transaction, key, value);
    this.transaction.touch('kept');
  }

  private stamp(): string {
    return toInstant(this.context.now);
  }

  private async existing(entity: Entity, id: string): Promise<StoredRecord> {
    const record = (await this.get(entity.name, id)) as StoredRecord | undefined;
    if (record) return record;
    if (!entity.implicit) throw new RuleError([{ code: 'not_found' }]);
    const after = { ...freshRecord(id, this.stamp(), this.context), ...entity.implicit(id) } as StoredRecord;
    await entity.derive?.(
      { op: 'create', before: undefined, after, given: {}, unseen: [], offer: false },
      this.context,
    );
    return after;
  }

  private async judge(entity: Entity, change: Change<StoredRecord>, { regardless }: WriteOptions): Promise<void> {
    const { context } = this;
    await entity.derive?.(change, context);
    const problem =
      !regardless && ((await findRefusal(entity, change, context)) ?? (await findFlaw(entity, change, context)));
    if (problem) throw new RuleError([problem]);
  }

  private async itemFor(
    entity: Entity,
    record: StoredRecord,
    draft: Pick<Item, 'op' | 'payload'>,
    seen?: StoredRecord,
  ): Promise<Item> {
    const needs = await this.buffer.unsentAmong(
      entity,
      draft.payload,
      (await entity.waitsFor?.(record, this.context)) ?? [],
    );
    return {
      id: this.device.newId(),
      entity: entity.name,
      recordId: record.id,
      ...draft,
      baseVersion: seen?.version,
      seen: seen && stampsOf(seen),
      needs: needs.length > 0 ? needs : undefined,
    };
  }
}
