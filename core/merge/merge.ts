import { pick, sameValue, type Values } from '../records/parse';
import type { Stamps } from '../records/types';
import { clashOf, sideOf, type Clash } from './conflict';
import { contest, isSameAuthor, type Contest } from './contest';
import { findWithdrawal, originAfter, originWithSeconder, saySame } from './origins';
import type { Edit } from './read-item';
import { DELETION, fieldsOf, groupsOf } from './stamps';
import type { Origin, Row } from './store';

/** What an edit makes of a stored record, by stamps alone. The rules come after. */
export interface Merged {
  /** The values that win. `deleted` is among them if the edit sets it. */
  values: Values;
  /** The new stamps of the groups that it wins. */
  stamps: Stamps;
  origins: Record<string, Origin>;
  /** The fields in which it replaces a value that its author had not seen. */
  unseen: string[];
  /** A value of this edit lost. */
  loses: boolean;
  /** The edit took back its author's own part in a value, which stands because a colleague wrote it too. */
  stands: boolean;
  clashes: Clash[];
}

/** Settles an edit against the stored record, group by group. `version` is the one that the result will get. */
export function merge(row: Row, edit: Edit, version: number): Merged {
  const merging = new Merging(row, edit, version);
  for (const group of groupsOf(edit.entity, Object.keys(edit.values))) merging.editGroup(group);
  if (edit.op === 'delete') {
    if (row.record.deleted) merging.deleteAgain();
    else merging.delete();
  } else if (row.record.deleted) merging.editDeleted();
  return merging.merged;
}

class Merging {
  readonly merged: Merged = {
    values: {},
    stamps: {},
    origins: {},
    unseen: [],
    loses: false,
    stands: false,
    clashes: [],
  };

  constructor(
    private readonly row: Row,
    private readonly edit: Edit,
    private readonly version: number,
  ) {}

  editGroup(group: string): void {
    const { row, edit, merged } = this;
    const fields = fieldsOf(edit.entity, group);
    const given = pick(
      edit.values,
      fields.filter((field) => edit.values[field] !== undefined),
    );
    const changed = Object.keys(given).filter((field) => !sameValue(given[field], row.record[field]));
    // Two devices can make the same record, such as a task's next occurrence. The second yields to edits made since.
    const editedSinceMade = row.lineage.writers[group] !== undefined;
    if (edit.op === 'create' && (editedSinceMade || changed.length === 0)) return;

    const result = contest(row, edit, group);
    // A device that makes a record has not seen another device's version of it.
    const known = edit.op === 'create' && edit.author.device !== undefined ? result.follows : result.known;
    const stored = pick(row.record, fields);
    const whole = { ...stored, ...given };
    if (this.withdraw(result, whole)) return;
    if (!known && saySame(edit, group, whole, stored)) return this.second(result, given, whole);
    if (result.wins) this.win(result, given, whole);

    const knowinglyReplaced = result.wins && known;
    if (knowinglyReplaced || !changed.some((field) => this.isWorthKeeping(field, result))) return;
    if (!result.wins) merged.loses = true;
    const theirs = sideOf(stored, result.origin.user, result.storedAt);
    merged.clashes.push(clashOf('edit', result.wins, sideOf(given, edit.author.user, result.at), theirs));
  }

  /** A delete stands against every group at once. */
  delete(): void {
    const { row, edit, merged } = this;
    const deletion = contest(row, edit, DELETION);
    const all = Object.keys(row.lineage.writers).map((group) => contest(row, edit, group));
    const rivals = all.filter(({ wins, known }) => !wins || !known);
    const wins = rivals.every((rival) => rival.wins);
    const at = wins ? Math.max(...all.map((result) => result.at)) : deletion.at;
    if (wins) this.win({ ...deletion, at }, { deleted: true });
    else merged.loses = true;
    if (wins && edit.undoWith) merged.origins[DELETION]!.unmade = true;
    if (rivals.length === 0) return;

    const latest = rivals.reduce((a, b) => (b.storedAt > a.storedAt ? b : a));
    const fields = rivals.flatMap(({ group }) => (group === DELETION ? [] : fieldsOf(edit.entity, group)));
    const theirs = sideOf({ ...pick(row.record, fields), deleted: false }, latest.origin.user, latest.storedAt);
    merged.clashes.push(clashOf('delete', wins, sideOf({ deleted: true }, edit.author.user, at), theirs));
  }

  deleteAgain(): void {
    const result = contest(this.row, this.edit, DELETION);
    if (!result.known) this.second(result, { deleted: true });
  }

  editDeleted(): void {
    const { row, edit, merged } = this;
    const result = contest(row, edit, DELETION);
    const back = { deleted: false };
    const onlyUndeletes = edit.undeletes && Object.keys(edit.values).length === 0;
    if (onlyUndeletes && this.withdraw(result, back)) return;
    // One person's Undo took back the record that their tick made. A colleague's tick makes it all the same.
    if (edit.op === 'create' && result.origin.unmade) {
      return this.win({ ...result, known: true, at: Math.max(result.at, result.storedAt + 1) }, back);
    }
    const bringsNothingNew = edit.op === 'create' && Object.keys(merged.stamps).length === 0;
    if (!result.wins && bringsNothingNew) return;
    if (result.wins) this.win(result, back);
    else merged.loses = true;

    // The app makes a record only if it holds none with that id, so it knew of no delete.
    const meansToBringBack = edit.undeletes || (edit.op === 'create' && edit.author.device === undefined);
    const knowinglyBroughtBack = result.wins && (meansToBringBack ? result.known : result.follows);
    if (knowinglyBroughtBack) return;
    const mine = sideOf({ ...edit.values, ...back }, edit.author.user, result.at);
    const theirs = sideOf({ deleted: true }, result.origin.user, result.storedAt);
    merged.clashes.push(clashOf('delete', result.wins, mine, theirs));
  }

  /** The app keeps an incidental value that loses by other means, such as a file's version. Other clients do not. */
  private isWorthKeeping(field: string, { wins }: Contest): boolean {
    const { entity, op, foreign } = this.edit;
    return !entity.incidental?.includes(field) || (!wins && op === 'update' && foreign);
  }

  private win(result: Contest, given: Values, whole = given): void {
    const { row, edit, merged } = this;
    Object.assign(merged.values, given);
    merged.stamps[result.group] = result.at;
    merged.origins[result.group] = originAfter(row, edit, result, whole, this.version);
    if (!result.known) merged.unseen.push(...fieldsOf(edit.entity, result.group));
  }

  /** Two people wrote the same without knowing of each other. Both are remembered, since one may take theirs back. */
  private second(result: Contest, given: Values, whole = given): void {
    const { row, edit, merged } = this;
    if (result.wins) this.win(result, given, whole);
    else if (isSameAuthor(result.origin, edit.author)) return;
    merged.origins[result.group] = originWithSeconder(row, edit, result, whole, this.version);
  }

  private withdraw(result: Contest, whole: Values): boolean {
    const { row, edit, merged } = this;
    const withdrawal = findWithdrawal(row, edit, result, whole, this.version);
    if (!withdrawal) return false;
    merged.stands = true;
    merged.origins[result.group] = withdrawal.origin;
    if (withdrawal.heir) {
      Object.assign(merged.values, withdrawal.heir.values);
      merged.stamps[result.group] = withdrawal.heir.at;
    }
    return true;
  }
}
