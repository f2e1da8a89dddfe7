import { DEFAULT_TIME_ZONE, MINUTE_MS } from '@forestry/core/calendar/zone';
import { groupBy } from '@forestry/core/lists/group-by';
import { RuleError } from '@forestry/core/records/problem';
import { contentsOf, monthIdOf, type Month } from '@forestry/core/time/month';
import { monthPeriod, type Period } from '@forestry/core/time/periods';
import type { RefusedWork } from '@forestry/core/time/refused-work';
import { isLong, workedMs, type Span } from '@forestry/core/time/span';
import { TIME_SETTINGS_ID } from '@forestry/core/time/time-settings';
import { WorkLog } from '@forestry/core/time/working-time';
import { findTwinUsages } from '@forestry/core/usage/twins';
import type { Engine } from '../engine';
import type { Local, Reader } from '../local/reader';
import { readRefused, withoutRefused } from './refused';
import { withWeekBefore } from './timesheet';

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
  /** The days that a working-time check marks. */
  markedDays: number;
  /** Machines and material that two people have booked. */
  twinUsages: number;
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

interface CheckBasis {
  timeZone: string;
  /** Each person's entries of the week before the month, on which the checks of its first days rest. */
  leadInOf: Map<string, Span[]>;
}

/** There is none for a firm that has switched the checks off. */
async function readCheckBasis(
  read: Reader,
  people: readonly { id: string }[],
  yearMonth: string,
): Promise<CheckBasis | undefined> {
  const [from] = withWeekBefore(monthPeriod(yearMonth));
  const monthIds = people.map(({ id }) => monthIdOf(id, from.slice(0, 7)));
  const [settings, [company], shown, refused] = await Promise.all([
    read.get('timeSettings', TIME_SETTINGS_ID),
    read.pluck('company', ['timeZone']),
    read.pluck('timeEntry', ['id', 'userId', 'start', 'end'], {
      where: { monthId: { in: monthIds }, start: { gte: from } },
    }),
    readRefused(read),
  ]);
  if (settings?.workingTimeChecks === false) return undefined;
  const leadIn = withoutRefused(shown, refused.timeEntry, ({ monthId }) => monthIds.includes(monthId));
  return { timeZone: company?.timeZone ?? DEFAULT_TIME_ZONE, leadInOf: groupBy(leadIn, ({ userId }) => userId) };
}

/** Everyone who was employed in that month or has something in it. */
export async function readReview(read: Reader, yearMonth: string): Promise<ReviewLine[]> {
  const people = await read.list('user', { orderBy: ['sortName'] });
  const monthIds = people.map(({ id }) => monthIdOf(id, yearMonth));
  const [first, last] = monthPeriod(yearMonth);
  const [months, shown, refused, waiting, usages, checked] = await Promise.all([
    read.list('month', { where: { yearMonth } }),
    read.pluck('timeEntry', ['id', 'userId', 'start', 'end', 'rate', 'standardRate'], {
      where: { monthId: { in: monthIds } },
    }),
    readRefused(read),
    readRefusedWork(read, yearMonth),
    read.pluck('usage', ['id', 'userId', 'resourceId', 'projectId', 'date', 'createdBy'], {
      where: { monthId: { in: monthIds } },
    }),
    readCheckBasis(read, people, yearMonth),
  ]);
  const twins = findTwinUsages(usages);
  const entries = withoutRefused(shown, refused.timeEntry, ({ monthId }) => monthIds.includes(monthId));
  const entriesOf = groupBy(entries, ({ userId }) => userId);
  return people.flatMap(({ id, name, active, startDate, leavingDate, minorUntil }) => {
    const own = entriesOf.get(id) ?? [];
    const month = months.find(({ userId }) => userId === id);
    const employed = (startDate ?? last) <= last && (leavingDate ? first <= leavingDate : active);
    const ownWaiting = waiting.filter(({ userId }) => userId === id);
    const ownUsages = usages.filter(({ userId }) => userId === id);
    if (!employed && !month && own.length + ownWaiting.length + ownUsages.length === 0) return [];
    const log = checked && new WorkLog([...(checked.leadInOf.get(id) ?? []), ...own], checked.timeZone);
    return {
      id,
      name,
      month,
      workedMinutes: own.reduce((sum, entry) => sum + workedMs(entry), 0) / MINUTE_MS,
      longEntries: own.filter(isLong).length,
      changedRates: own.filter(({ rate, standardRate }) => rate !== standardRate).length,
      markedDays: log
        ? log.dates().filter((date) => date >= first && log.check(date, minorUntil).warnings.length > 0).length
        : 0,
      twinUsages: ownUsages.filter((usage) => twins.has(usage.id)).length,
      refused: ownWaiting,
    };
  });
}
