import { toInstant } from '../calendar/zone';
import { pick, sameValue, type Values } from '../records/parse';
import type { Conflict, ConflictSide } from './conflict';
import { contest, isSinceRestore, type Contest, type Sender } from './contest';
import type { Edit } from './read-item';
import { CREATION, DELETION, fieldsOf, groupsOf } from './stamps';
import type { Row } from './store';

export type Clash = Pick<Conflict, 'kind' | 'kept' | 'lost' | 'code'>;

export interface Merged {
  /** The edit's values that win. */
  values: Values;
  /** What the record's `deleted` becomes, if the edit sets it. */
  deleted?: boolean;
  won: Contest[];
  /** Groups in which a value of this edit lost. */
  lost: Contest[];
  clashes: Clash[];
}

export const sideOf = (values: Values, userId: string, at: number): ConflictSide => ({
  values,
  userId,
  at: toInstant(at),
});

function clashOf(kind: Clash['kind'], wins: boolean, mine: ConflictSide, theirs: ConflictSide): Clash {
  return wins ? { kind, kept: mine, lost: theirs } : { kind, kept: theirs, lost: mine };
}

/** Settles an edit against the stored record, group by group. It decides by stamps alone; the rules come after. */
export function merge(row: Row, edit: Edit, sender: Sender): Merged {
  const merged: Merged = { values: {}, won: [], lost: [], clashes: [] };
  for (const group of groupsOf(edit.entity, Object.keys(edit.values))) mergeGroup(row, edit, sender, group, merged);
  if (edit.op === 'delete' || edit.offer?.deleted) mergeDelete(row, edit, sender, merged);
  else if (row.record.deleted) mergeIntoDeleted(row, edit, sender, merged);
  return merged;
}

function mergeGroup(row: Row, edit: Edit, sender: Sender, group: string, merged: Merged): void {
  const creates = edit.op === 'create' && !edit.offer;
  // Two devices can make the same record, such as a task's next occurrence. The second yields to edits made since.
  if (creates && row.history.writers[group]) return;
  const fields = fieldsOf(edit.entity, group);
  const given = fields.filter((field) => edit.values[field] !== undefined);
  const values = pick(edit.values, given);
  const changed = given.filter((field) => !sameValue(values[field], row.record[field]));
  const result = contest(row, edit, sender, group);
  // The app keeps an incidental value that loses by other means, such as a file's version. Other clients do not.
  const unkept = !result.wins && edit.op === 'update' && !edit.seen;
  const differs = changed.some((field) => unkept || !edit.entity.incidental?.includes(field));
  if (changed.length === 0 && (creates || (edit.offer && result.at === result.storedAt))) return;

  if (result.wins) {
    Object.assign(merged.values, values);
    merged.won.push(result);
  }
  // A device that makes a record has not seen another device's version of it.
  const known = creates && sender.device !== undefined ? result.follows : result.known;
  if (!differs || (known && (result.wins || edit.offer))) return;
  if (!result.wins) merged.lost.push(result);
  const theirs = sideOf(pick(row.record, fields), result.writer.user, result.storedAt);
  merged.clashes.push(clashOf('edit', result.wins, sideOf(values, sender.user, result.at), theirs));
}

function mergeDelete(row: Row, edit: Edit, sender: Sender, merged: Merged): void {
  const own = contest(row, edit, sender, DELETION);
  if (row.record.deleted || (edit.offer && !own.wins)) {
    if (own.at > own.storedAt) merged.won.push(own);
    return;
  }
  // A delete stands against every group at once.
  const all = Object.keys(row.history.writers).map((group) => contest(row, edit, sender, group));
  const rivals = edit.offer
    ? all.filter(({ writer }) => isSinceRestore(writer, sender)).map((c) => ({ ...c, wins: own.at > c.storedAt }))
    : all.filter(({ wins, known }) => !wins || !known);
  const wins = rivals.every((rival) => rival.wins);
  const at = edit.offer || !wins ? own.at : Math.max(...all.map((c) => c.at));
  if (wins) {
    merged.deleted = true;
    merged.won.push({ ...own, at });
  } else merged.lost.push(own);
  if (rivals.length === 0) return;

  const latest = rivals.reduce((a, b) => (b.storedAt > a.storedAt ? b : a));
  const fields = rivals.flatMap(({ group }) => (group === DELETION ? [] : fieldsOf(edit.entity, group)));
  const theirs = sideOf({ ...pick(row.record, fields), deleted: false }, latest.writer.user, latest.storedAt);
  merged.clashes.push(clashOf('delete', wins, sideOf({ deleted: true }, sender.user, at), theirs));
}

function mergeIntoDeleted(row: Row, edit: Edit, sender: Sender, merged: Merged): void {
  const result = contest(row, edit, sender, DELETION);
  // An offer that never saw the delete carries the creation's stamp here, and so loses in silence.
  if (edit.offer && (!result.wins || result.at === edit.offer.stamps[CREATION])) return;
  if (result.wins) {
    merged.deleted = false;
    merged.won.push(result);
  } else if (edit.op === 'create' && merged.won.length === 0) return;
  else merged.lost.push(result);

  const meant = edit.undeletes || edit.op === 'create';
  if (result.wins && (meant ? result.known : result.follows)) return;
  const mine = sideOf({ ...edit.values, deleted: false }, sender.user, result.at);
  merged.clashes.push(
    clashOf('delete', result.wins, mine, sideOf({ deleted: true }, result.writer.user, result.storedAt)),
  );
}
