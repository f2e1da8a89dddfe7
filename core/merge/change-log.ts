import { toInstant } from '../calendar/zone';
import { groupBy } from '../lists/group-by';
import { mayRead } from '../records/audience';
import type { Entity } from '../records/entity';
import { pick, sameValue, type Values } from '../records/parse';
import { isOwnerOrManager } from '../records/permissions';
import { entityOf } from '../records/registry';
import type { Actor, StoredRecord } from '../records/types';
import type { HistoryChange } from '../wire/messages';
import { CREATION, DELETION, fieldsOf, originOf, stampsOf } from './stamps';
import type { Row } from './store';
import type { Write } from './working-set';

/** What every record has, and what the server works out only to look records up by. */
// prettier-ignore
const BOOKKEEPING = new Set([
  'id', 'version', 'companyId', 'createdBy', 'createdAt', 'updatedAt', 'updatedBy', 'stamps', 'seal', 'deletedAt',
  'past', 'runningFor', 'photoIds', 'pastRates',
]);

function differences(before: Values, after: Values): Values {
  const fields = [...new Set([...Object.keys(before), ...Object.keys(after)])];
  const changed = fields.filter((field) => !BOOKKEEPING.has(field) && !sameValue(before[field], after[field]));
  const values = pick(after, changed);
  if (changed.includes(DELETION)) values.deleted = !!after.deleted;
  return values;
}

/**
 * The history of a record that has none in the log, as far as the record tells it: its making, and for one that was
 * edited before the log began or came back after a restore, the last change of each field.
 */
export function historyInRow(entity: Entity, row: Row): HistoryChange[] {
  const { record } = row;
  const edits = Object.entries(stampsOf(record)).filter(([group]) => group !== CREATION);
  const edited = edits.flatMap(([group]) => fieldsOf(entity, group));
  const made = Object.entries(differences({}, record)).filter(([field]) => !edited.includes(field));
  const changes: HistoryChange[] = [
    { at: record.createdAt, userId: record.createdBy, op: 'create', values: Object.fromEntries(made) },
  ];
  for (const [at, together] of [...groupBy(edits, ([, at]) => at)].sort(([a], [b]) => a - b)) {
    const groups = together.map(([group]) => group);
    const deletes = groups.includes(DELETION) && !!record.deleted;
    const values = pick(
      record,
      groups.flatMap((group) => (group === DELETION ? [] : fieldsOf(entity, group))),
    );
    changes.push({
      at: toInstant(at),
      userId: originOf(row, groups[0]!).user,
      op: deletes ? 'delete' : 'update',
      values,
    });
  }
  return changes;
}

/** A write in the server's own name, such as ending a timer, moves no stamp. It is put down to whoever caused it. */
function changeBetween(
  before: StoredRecord,
  after: StoredRecord,
  cause: { userId: string; now: number },
): HistoryChange[] {
  const { deleted, ...values } = differences(before, after);
  if (deleted === undefined && Object.keys(values).length === 0) return [];
  const [earlier, stamps] = [stampsOf(before), stampsOf(after)];
  const moved = Object.entries(stamps).filter(([group, at]) => earlier[group] !== at);
  const at = toInstant(moved.length > 0 ? Math.max(...moved.map(([, stamp]) => stamp)) : cause.now);
  const userId = (moved.length > 0 && after.updatedBy) || cause.userId;
  if (deleted) return [{ at, userId, op: 'delete', values }];
  return [{ at, userId, op: 'update', values: deleted === false ? { ...values, deleted } : values }];
}

/** Those may who can read the whole record. Once it is erased, its history is for its owner and managers. */
export function mayReadHistory({ entity, record, audience }: Row, actor: Actor): boolean {
  if (!entityOf(entity).keepsHistory || !mayRead(audience, actor)) return false;
  const ownerId = typeof record.userId === 'string' ? record.userId : record.createdBy;
  return !record.erased || isOwnerOrManager(ownerId, actor);
}

/** What a write adds to the log. A new record adds nothing yet, which spares the log most of what a crew sends. */
export function changesIn({ entity, before, after }: Write, cause: { userId: string; now: number }): HistoryChange[] {
  if (!entity.keepsHistory || !before) return [];
  if (before.record.erased) return after.record.erased ? [] : historyInRow(entity, after);
  const beginning = before.lineage.logged ? [] : historyInRow(entity, before);
  return after.record.erased ? beginning : [...beginning, ...changeBetween(before.record, after.record, cause)];
}
