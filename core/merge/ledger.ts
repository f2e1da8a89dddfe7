import { toInstant } from '../calendar/zone';
import { EVERYONE, narrow, type Audience } from '../records/audience';
import type { EffectContext, Entity, MaybePromise } from '../records/entity';
import { resolve } from '../records/judge';
import type { Problem } from '../records/problem';
import { entityOf, findEntity, referrersOf } from '../records/registry';
import type { Actor, EntityName, Input, RecordOf, RecordRef, StoredRecord } from '../records/types';
import { conflict } from './conflict';
import { sideOf, type Clash } from './merge';
import { CREATION } from './stamps';
import type { History, Row, Store } from './store';
import { WorkingSet } from './working-set';

export interface LedgerOptions {
  store: Store;
  actor: Actor;
  now: number;
  timeZone: string;
  /** The company's highest version so far. */
  lastVersion: number;
  restoredVersion: number | undefined;
  newId(): string;
}

/** One company's records during one writing transaction. It issues versions and keeps audiences right. */
export class Ledger implements EffectContext {
  readonly side = 'server';
  readonly actor: Actor;
  readonly now: number;
  readonly timeZone: string;
  readonly store: Store;
  readonly restoredVersion: number | undefined;
  readonly rows: WorkingSet;
  lastVersion: number;
  private readonly newId: () => string;

  constructor({ store, actor, now, timeZone, lastVersion, restoredVersion, newId }: LedgerOptions) {
    this.store = store;
    this.actor = actor;
    this.now = now;
    this.timeZone = timeZone;
    this.lastVersion = lastVersion;
    this.restoredVersion = restoredVersion;
    this.newId = newId;
    this.rows = new WorkingSet(store);
  }

  /** A timestamp in microseconds that is higher than all before it, even if the clock went back. */
  get nextVersion(): number {
    return Math.max(this.now * 1000, this.lastVersion + 1);
  }

  get<E extends EntityName>(entity: E, id: string): MaybePromise<RecordOf<E> | undefined> {
    const row = this.rows.row(entityOf(entity), id);
    return (row instanceof Promise ? row.then((loaded) => loaded?.record) : row?.record) as MaybePromise<RecordOf<E>>;
  }

  find<E extends EntityName>(entity: E, field: string, value: string): MaybePromise<readonly RecordOf<E>[]> {
    return this.rows.find(entityOf(entity), field, value) as unknown as MaybePromise<readonly RecordOf<E>[]>;
  }

  has(entity: EntityName, field: string, value: string): Promise<boolean> {
    return this.rows.has(entityOf(entity), field, value);
  }

  isEmailTaken(email: string, userId: string): Promise<boolean> {
    return this.store.isEmailTaken(email, userId);
  }

  /** The fields that every new record gets. */
  blank(id: string, at: number): StoredRecord {
    const { companyId, id: createdBy } = this.actor;
    const instant = toInstant(at);
    return { id, version: 0, updatedAt: instant, companyId, createdBy, createdAt: instant };
  }

  async put<E extends EntityName>(name: E, id: string, values: Input<E>): Promise<void> {
    const entity = entityOf(name);
    const row = await this.rows.row(entity, id);
    const history = row?.history ?? { writers: { [CREATION]: { user: this.actor.id, version: this.nextVersion } } };
    await this.write(entity, { ...(row?.record ?? this.blank(id, this.now)), ...values }, history, row);
  }

  async flag(ref: RecordRef, { code }: Problem): Promise<void> {
    const side = sideOf({}, this.actor.id, this.now);
    await this.keep(ref, { kind: 'limit', kept: side, lost: side, code });
  }

  /** Keeps a losing value as a conflict record. */
  keep({ entity, id }: RecordRef, clash: Clash): Promise<void> {
    return this.put('conflict', this.newId(), { entity, recordId: id, ...clash });
  }

  /** Stores a record under the next version. */
  async write(entity: Entity, record: StoredRecord, history: History, before: Row | undefined): Promise<Row> {
    record.version = this.lastVersion = this.nextVersion;
    const audience = entity.inherits ? await this.inheritedAudience(entity, record) : ownAudience(entity, record);
    const moved = before !== undefined && before.audience !== audience;
    const row: Row = { entity: entity.name, record, audience, narrowed: moved || !!before?.narrowed, history };
    this.rows.put(entity, row);
    if (moved) await this.rewriteParts(entity, record.id);
    return row;
  }

  private async inheritedAudience(entity: Entity, record: StoredRecord): Promise<Audience> {
    let audience = ownAudience(entity, record);
    for (const parent of await this.parentsOf(entity, record)) {
      const type = findEntity(parent.entity);
      audience = narrow(audience, (type && (await this.rows.row(type, parent.id))?.audience) ?? EVERYONE);
    }
    return audience;
  }

  private async parentsOf(entity: Entity, record: StoredRecord): Promise<RecordRef[]> {
    const parents = entity.parent ? [entity.parent(record)] : [];
    for (const [field, reference] of entity.references) {
      const id = record[field];
      const target = reference.kind === 'partOf' && typeof id === 'string' && (await resolve(reference, id, this));
      if (target) parents.push({ entity: target.entity, id: target.record.id });
    }
    return parents;
  }

  /** A record's parts and conflicts follow its audience. Each gets a new version, so that devices gain or drop it. */
  private async rewriteParts(parent: Entity, id: string): Promise<void> {
    for (const { entity, field } of [...referrersOf(parent.name, 'partOf'), { entity: conflict, field: 'recordId' }]) {
      for (const row of await this.rows.rowsBy(entity, field, id)) {
        await this.write(entity, { ...row.record }, row.history, row);
      }
    }
  }
}

const ownAudience = (entity: Entity, record: StoredRecord): Audience => entity.readers?.(record) ?? EVERYONE;
