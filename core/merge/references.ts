import { toInstant } from '../calendar/zone';
import { mayRead } from '../records/audience';
import type { Change, Entity } from '../records/entity';
import { newValueOf, resolve, type Target } from '../records/judge';
import type { Problem } from '../records/problem';
import { entityOf, referrersOf } from '../records/registry';
import type { StoredRecord } from '../records/types';
import type { Ledger } from './ledger';
import { sideOf } from './merge';
import type { Edit } from './read-item';
import { DELETION, stampIn, stampsOf } from './stamps';

/** Checks the records and files that a change newly names. Returns the deleted records that it needs back. */
export async function checkReferences(
  entity: Entity,
  change: Change<StoredRecord>,
  ledger: Ledger,
): Promise<Problem | Target[]> {
  const needed: Target[] = [];
  for (const [field, { to, kind }] of entity.references) {
    const id = newValueOf(field, change);
    if (id === undefined) continue;
    let row;
    for (const name of to) row ??= await ledger.rows.row(entityOf(name), id);
    const reachable = row && (mayRead(row.audience, ledger.actor) || entityOf(row.entity).publicFields);
    if (!row || !reachable) return { code: 'missing_reference', field };
    if (row.record.deleted && kind !== 'links' && !change.after.deleted) {
      // After a restore, the parts of a deleted record come back as they were: under it.
      if (!change.offer || kind === 'uses') needed.push(row);
    }
  }
  for (const field of entity.files ?? []) {
    const key = change.after[field];
    const fresh = typeof key === 'string' && key !== change.before?.[field];
    if (fresh && !(await ledger.store.mayUseFile(key))) return { code: 'file_missing', field };
  }
  return needed;
}

/** A delete never strands someone's offline work: the record comes back, flagged, with what it needs in turn. */
export async function revive(target: Target, at: number, ledger: Ledger): Promise<void> {
  const entity = entityOf(target.entity);
  const row = (await ledger.rows.row(entity, target.record.id))!;
  if (!row.record.deleted) return;
  const stamps = stampsOf(row.record);
  const deletedAt = stampIn(stamps, DELETION);
  const stamp = Math.max(at, deletedAt + 1, Date.parse(row.record.updatedAt));
  const { writers } = row.history;
  const record = {
    ...row.record,
    deleted: undefined,
    deletedAt: undefined,
    updatedAt: toInstant(stamp),
    stamps: { ...stamps, [DELETION]: stamp },
  };
  const writer = { user: ledger.actor.id, version: ledger.nextVersion };
  await ledger.write(entity, record, { ...row.history, writers: { ...writers, [DELETION]: writer } }, row);
  await ledger.keep(
    { entity: entity.name, id: record.id },
    {
      kind: 'revived',
      kept: sideOf({ deleted: false }, ledger.actor.id, at),
      lost: sideOf({ deleted: true }, writers[DELETION]?.user ?? record.createdBy, deletedAt),
    },
  );
  for (const [field, reference] of entity.references) {
    const id = row.record[field];
    const parent = reference.kind !== 'links' && typeof id === 'string' && (await resolve(reference, id, ledger));
    if (parent) await revive(parent, at, ledger);
  }
}

/** A part, such as a photo, that someone else added to a record without its deleter seeing it. */
export async function findUnseenPart(edit: Edit, ledger: Ledger): Promise<StoredRecord | undefined> {
  const { seenUpTo } = edit;
  if (seenUpTo === undefined) return undefined;
  for (const { entity, field } of referrersOf(edit.entity.name, 'partOf')) {
    const parts = entity.computed ? [] : await ledger.rows.find(entity, field, edit.recordId);
    const part = parts.find(({ version, createdBy }) => version > seenUpTo && createdBy !== ledger.actor.id);
    if (part) return part;
  }
  return undefined;
}
