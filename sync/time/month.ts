import { MINUTE_MS } from '@forestry/core/calendar/zone';
import { groupBy } from '@forestry/core/lists/group-by';
import { RuleError } from '@forestry/core/records/problem';
import { contentsOf, monthIdOf, type Month } from '@forestry/core/time/month';
import { monthPeriod, type Period } from '@forestry/core/time/periods';
import type { RefusedWork } from '@forestry/core/time/refused-work';
import { isLong, workedMs } from '@forestry/core/time/span';
import type { Engine } from '../engine';
import type { Local, Reader } from '../local/reader';
import { readRefused, withoutRefused } from './refused';

export const readAbsences = (read: Reader, userId: string, [from, to]: Period): Promise<Local<'absence'>[]> =>
  read.list('absence', { where: { userId, from: { lte: to }, to: { gte: from } }, orderBy: ['from'] });

/** The server's rule sees only running timers, since a flag is something that the device holds. */
export function submitMonth(engine: Engine, userId: string, yearMonth: string): Promise<Month> {
  const id = monthIdOf(userId, yearMonth);
  return engine.write(async (writer) => {
    const contents = await writer.ask((context) => contentsOf({ id, userId, yearMonth }, context));
    const flagged = contents.map(({ record }) => record).find(({ syncState }) => syncState === 'conflict');
    if (flagged) throw new RuleError([{ code: 'month_unfinished', otherId: flagged.id }]);
    return writer.update('month', id, { state: 'submitted' });
  });
}

export const approveMonth = (engine: Engine, id: string): Promise<Month> =>
  engine.update('month', id, { state: 'approved' });

export async function returnMonth(engine: Engine, id: string, comment: string | null | undefined): Promise<Month> {
  if (!comment?.trim()) throw new RuleError([{ code: 'required', field: 'reviewerComment' }]);
  return engine.update('month', id, { state: 'returned', reviewerComment: comment.trim() });
}

export interface ReviewLine {
  /** The person's id. */
  id: string;
  name: string;
  month: Local<'month'> | undefined;
  workedMinutes: number;
  longEntries: number;
  changedRates: number;
  /** What the server has refused, and what waits on a device. */
  refused: RefusedWork[];
}

/** A record that was refused from two devices is listed once. */
export async function readRefusedWork(read: Reader, yearMonth: string, userId?: string): Promise<RefusedWork[]> {
  const notes = await read.list('refusedWork', {
    where: { userId, yearMonths: { has: yearMonth } },
    orderBy: ['createdAt'],
  });
  return [...new Map(notes.map((note) => [note.recordId, note])).values()];
}

/** Everyone who was employed in that month or has something in it. */
export async function readReview(read: Reader, yearMonth: string): Promise<ReviewLine[]> {
  const people = await read.list('user', { orderBy: ['sortName'] });
  const monthIds = people.map(({ id }) => monthIdOf(id, yearMonth));
  const [months, shown, refused, waiting] = await Promise.all([
    read.list('month', { where: { yearMonth } }),
    read.pluck('timeEntry', ['id', 'userId', 'start', 'end', 'rate', 'standardRate'], {
      where: { monthId: { in: monthIds } },
    }),
    readRefused(read),
    readRefusedWork(read, yearMonth),
  ]);
  const entries = withoutRefused(shown, refused.timeEntry, ({ monthId }) => monthIds.includes(monthId));
  const entriesOf = groupBy(entries, ({ userId }) => userId);
  const [first, last] = monthPeriod(yearMonth);
  return people.flatMap(({ id, name, active, startDate, leavingDate }) => {
    const own = entriesOf.get(id) ?? [];
    const month = months.find(({ userId }) => userId === id);
    const employed = (startDate ?? last) <= last && (leavingDate ? first <= leavingDate : active);
    const ownWaiting = waiting.filter(({ userId }) => userId === id);
    if (!employed && !month && own.length === 0 && ownWaiting.length === 0) return [];
    return {
      id,
      name,
      month,
      workedMinutes: own.reduce((sum, entry) => sum + workedMs(entry), 0) / MINUTE_MS,
      longEntries: own.filter(isLong).length,
      changedRates: own.filter(({ rate, standardRate }) => rate !== standardRate).length,
      refused: ownWaiting,
    };
  });
}
