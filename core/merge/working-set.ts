import type { Entity, MaybePromise } from '../records/entity';
import type { StoredRecord } from '../records/types';
import type { Row, Store } from './store';

interface Shelf {
  /** `null` is a record known not to exist. */
  rows: Map<string, Row | null>;
  changed: Set<string>;
  /** By field and value: the live records found so far. */
  found: Map<string, Map<string, readonly StoredRecord[]>>;
}

/** The records that one batch reads and writes. Each is loaded once, and stored once at the end. */
export class WorkingSet {
  private readonly shelves = new Map<Entity, Shelf>();

  constructor(private readonly store: Store) {}

  row(entity: Entity, id: string): MaybePromise<Row | undefined> {
    const { rows } = this.shelf(entity);
    const row = rows.get(id);
    return row === undefined ? this.preload(entity, [id]).then(() => rows.get(id) ?? undefined) : (row ?? undefined);
  }

  find(entity: Entity, field: string, value: string): MaybePromise<readonly StoredRecord[]> {
    const found = this.foundBy(entity, field);
    return found.get(value) ?? this.preloadBy(entity, field, [value]).then(() => found.get(value)!);
  }

  /** Like `find`, but with the deleted ones, and as rows. */
  async rowsBy(entity: Entity, field: string, value: string): Promise<Row[]> {
    return this.overlay(entity, await this.store.loadBy(entity, field, [value])).filter(
      ({ record }) => record[field] === value,
    );
  }

  async has(entity: Entity, field: string, value: string): Promise<boolean> {
    const { rows, changed } = this.shelf(entity);
    const stored = await this.store.sampleBy(entity, field, value, changed.size + 1);
    if (stored.some((id) => !changed.has(id))) return true;
    return [...changed].map((id) => rows.get(id)!.record).some((record) => !record.deleted && record[field] === value);
  }

  async preload(entity: Entity, ids: Iterable<string>): Promise<void> {
    const { rows } = this.shelf(entity);
    const missing = [...ids].filter((id) => !rows.has(id));
    if (missing.length === 0) return;
    const loaded = await this.store.load(entity, missing);
    for (const id of missing) rows.set(id, null);
    for (const row of loaded) rows.set(row.record.id, row);
  }

  async preloadBy(entity: Entity, field: string, values: Iterable<string>): Promise<void> {
    const found = this.foundBy(entity, field);
    const lists = new Map<unknown, StoredRecord[]>();
    for (const value of values) if (!found.has(value)) lists.set(value, []);
    if (lists.size === 0) return;
    const loaded = await this.store.loadBy(entity, field, [...lists.keys()] as string[]);
    for (const { record } of this.overlay(entity, loaded)) if (!record.deleted) lists.get(record[field])?.push(record);
    for (const [value, list] of lists) found.set(value as string, list);
  }

  put(entity: Entity, row: Row): void {
    const { rows, changed, found } = this.shelf(entity);
    const { record } = row;
    const before = rows.get(record.id)?.record;
    rows.set(record.id, row);
    changed.add(record.id);
    // Lists are replaced and never changed, since a rule may be walking one.
    for (const [field, lists] of found) {
      const left = before && lists.get(before[field] as string);
      if (left)
        lists.set(
          before[field] as string,
          left.filter(({ id }) => id !== record.id),
        );
      const joined = !record.deleted && lists.get(record[field] as string);
      if (joined) lists.set(record[field] as string, [...joined, record]);
    }
  }

  changedRows(): Row[] {
    return [...this.shelves.values()].flatMap(({ rows, changed }) => [...changed].map((id) => rows.get(id)!));
  }

  /** Loaded rows, with this batch's own changes in their place. */
  private overlay(entity: Entity, loaded: readonly Row[]): Row[] {
    const { rows, changed } = this.shelf(entity);
    const untouched = loaded.filter(({ record }) => !changed.has(record.id));
    for (const row of untouched) rows.set(row.record.id, row);
    return [...untouched, ...[...changed].map((id) => rows.get(id)!)];
  }

  private foundBy(entity: Entity, field: string): Map<string, readonly StoredRecord[]> {
    const { found } = this.shelf(entity);
    if (!found.has(field)) found.set(field, new Map());
    return found.get(field)!;
  }

  private shelf(entity: Entity): Shelf {
    let shelf = this.shelves.get(entity);
    if (!shelf) this.shelves.set(entity, (shelf = { rows: new Map(), changed: new Set(), found: new Map() }));
    return shelf;
  }
}
