import { toInstant } from '../calendar/zone';
import { mayRead } from '../records/audience';
import type { Change } from '../records/entity';
import { findFlaw, findRefusal, type Target } from '../records/judge';
import { parseRecord, pick, sameValue } from '../records/parse';
import { FORBIDDEN, type Problem } from '../records/problem';
import type { StoredRecord } from '../records/types';
import { contest, isSinceRestore, type Sender } from './contest';
import type { Ledger } from './ledger';
import { merge, sideOf, type Clash, type Merged } from './merge';
import type { Edit } from './read-item';
import { checkReferences, findUnseenPart, revive } from './references';
import { CREATION, DELETION, fieldsOf, stampsOf } from './stamps';
import type { History, Row, Writer } from './store';

/** `created` is an `ok` in which the server changed nothing that the author needs to be told. */
export type Outcome = { status: 'created' | 'ok' | 'conflict' | 'rejected'; problem?: Problem };

const CREATED: Outcome = { status: 'created' };
const OK: Outcome = { status: 'ok' };
const rejected = (problem: Problem): Outcome => ({ status: 'rejected', problem });

/** Applies one edit: merges it, checks the result as a whole, stores it, and keeps whatever lost. */
export async function applyEdit(edit: Edit, sender: Sender, ledger: Ledger): Promise<Outcome> {
  const { entity } = edit;
  if (entity.computed || (edit.offer && sender.restoredVersion === undefined)) return rejected(FORBIDDEN);
  const row = await ledger.rows.row(entity, edit.recordId);
  if (row) return applyToRow(row, edit, sender, ledger);
  const creates = edit.op === 'create' || (edit.op === 'update' && entity.implicit);
  return creates ? create(edit, sender, ledger) : rejected({ code: 'not_found' });
}

async function create(edit: Edit, sender: Sender, ledger: Ledger): Promise<Outcome> {
  const { entity, offer } = edit;
  const whole = edit.op === 'create' && !offer;
  const parsed = whole ? edit : parseRecord(entity, { ...entity.implicit?.(edit.recordId), ...edit.values });
  if (!('values' in parsed)) return rejected(parsed.problems[0]);
  const after: StoredRecord = Object.assign(ledger.blank(edit.recordId, edit.at), parsed.values);
  const writer: Writer = { user: sender.user, device: sender.device, version: ledger.nextVersion };
  const history: History = { writers: { [CREATION]: writer }, itemId: edit.itemId, sentStamp: edit.sentStamp };
  if (offer) {
    const { stamps, createdBy, createdAt, deleted } = offer;
    Object.assign(after, { stamps, createdBy, createdAt, updatedAt: toInstant(Math.max(...Object.values(stamps))) });
    if (deleted) Object.assign(after, { deleted, deletedAt: after.updatedAt });
    for (const group in stamps)
      history.writers[group] = { user: createdBy, version: writer.version, was: offer.version };
  }
  const op = after.deleted ? 'delete' : 'create';
  const change: Change<StoredRecord> = { op, before: undefined, after, given: edit.values, unseen: [], offer: !!offer };

  await entity.derive?.(change, ledger);
  const needed = (await findRefusal(entity, change, ledger)) ?? (await checkReferences(entity, change, ledger));
  if (!Array.isArray(needed)) return rejected(needed);
  const flaw = await findFlaw(entity, change, ledger);
  if (flaw) return rejected(flaw);
  await commit(edit, change, history, undefined, needed, ledger);
  return whole ? CREATED : OK;
}

async function applyToRow(row: Row, edit: Edit, sender: Sender, ledger: Ledger): Promise<Outcome> {
  const { entity } = edit;
  if (isRepeatedCreate(row, edit, sender)) return OK;
  const merged = merge(row, edit, sender);
  const changes = merged.won.length > 0;
  if (edit.offer && !changes && merged.clashes.length === 0) return OK;
  if (!mayRead(row.audience, ledger.actor)) return rejected(FORBIDDEN);

  const change = changeOf(row, edit, merged);
  if (changes) await entity.derive?.(change, ledger);
  const refusal = await findRefusal(entity, change, ledger);
  if (refusal) return rejected(refusal);
  if (changes) {
    const needed = await checkReferences(entity, change, ledger);
    if (!Array.isArray(needed)) return rejected(needed);
    const flaw = await findFlaw(entity, change, ledger);
    if (flaw) return refuseFlawed(row, edit, sender, flaw, ledger);
    const part = edit.op === 'delete' && merged.deleted && (await findUnseenPart(edit, ledger));
    if (part) return keepForPart(edit, part, ledger);
    await commit(edit, change, historyAfter(row, edit, sender, merged, ledger), row, needed, ledger);
  } else if (edit.offer) {
    await ledger.write(entity, change.after, historyAfter(row, edit, sender, merged, ledger), row);
  }
  // Nobody is asked to settle who settled a conflict first.
  const clashes = entity.parent ? [] : merged.clashes;
  for (const clash of clashes) await keep(edit, clash, ledger);
  return merged.lost.length > 0 ? { status: 'conflict' } : OK;
}

function isRepeatedCreate({ record, history }: Row, edit: Edit, sender: Sender): boolean {
  if (edit.offer) return false;
  if (edit.itemId !== undefined && edit.itemId === history.itemId) return true;
  if (edit.op !== 'create' || edit.sentStamp !== history.sentStamp || record.createdBy !== sender.user) return false;
  return Object.keys(edit.values).every(
    (field) => history.writers[edit.entity.groupOf.get(field)!] || sameValue(edit.values[field], record[field]),
  );
}

function changeOf({ record: before }: Row, edit: Edit, merged: Merged): Change<StoredRecord> {
  const stamps = { ...stampsOf(before) };
  for (const { group, at } of merged.won) stamps[group] = at;
  const updatedAt = toInstant(Math.max(...Object.values(stamps)));
  const after: StoredRecord = { ...before, ...merged.values, stamps, updatedAt };
  if (merged.deleted !== undefined) {
    after.deleted = merged.deleted || undefined;
    after.deletedAt = merged.deleted ? toInstant(stamps[DELETION]!) : undefined;
  }
  const unseen = merged.won.flatMap(({ group, known }) => (known ? [] : fieldsOf(edit.entity, group)));
  const op = edit.op === 'delete' || merged.deleted ? 'delete' : 'update';
  return { op, before, after, given: merged.values, unseen, offer: !!edit.offer, foreign: !edit.seen && !edit.offer };
}

function historyAfter({ history }: Row, edit: Edit, sender: Sender, merged: Merged, ledger: Ledger): History {
  const writers = { ...history.writers };
  const { user, device, restoredVersion } = sender;
  const version = ledger.nextVersion;
  for (const { group, writer, storedAt } of merged.won) {
    const over = restoredVersion === undefined ? undefined : isSinceRestore(writer, sender) ? writer.over : storedAt;
    writers[group] = edit.offer ? { user, version, was: edit.offer.version } : { user, device, version, over };
  }
  // The same value, offered again by another device, is then no second conflict.
  if (edit.offer) for (const { group, writer, at } of merged.lost) writers[group] = { ...writer, over: at };
  return { ...history, writers };
}

async function commit(
  edit: Edit,
  change: Change<StoredRecord>,
  history: History,
  row: Row | undefined,
  needed: readonly Target[],
  ledger: Ledger,
): Promise<void> {
  await ledger.write(edit.entity, change.after, history, row);
  for (const target of needed) await revive(target, edit.at, ledger);
  if (edit.entity.effects) await edit.entity.effects(change, ledger);
}

/** An edit that was sound when it was made, and breaks a rule only once merged, becomes a conflict. */
async function refuseFlawed(row: Row, edit: Edit, sender: Sender, problem: Problem, ledger: Ledger): Promise<Outcome> {
  if (edit.op !== 'update') return rejected(problem);
  const contests = Object.keys(row.history.writers).map((group) => contest(row, edit, sender, group));
  const rival = contests.find(({ known }) => !known)?.writer;
  if (!rival) return rejected(problem);
  const kept = sideOf(pick(row.record, Object.keys(edit.values)), rival.user, Date.parse(row.record.updatedAt));
  await keep(
    edit,
    { kind: 'rule', code: problem.code, kept, lost: sideOf(edit.values, ledger.actor.id, edit.at) },
    ledger,
  );
  return { status: 'conflict', problem };
}

async function keepForPart(edit: Edit, part: StoredRecord, ledger: Ledger): Promise<Outcome> {
  const kept = sideOf({ deleted: false }, part.createdBy, Date.parse(part.updatedAt));
  await keep(edit, { kind: 'revived', kept, lost: sideOf({ deleted: true }, ledger.actor.id, edit.at) }, ledger);
  return { status: 'conflict' };
}

const keep = (edit: Edit, clash: Clash, ledger: Ledger): Promise<void> =>
  ledger.keep({ entity: edit.entity.name, id: edit.recordId }, clash);
