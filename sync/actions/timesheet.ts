import { monthsOf } from '@forestry/core/calendar/dates';
import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import type { RecordOf } from '@forestry/core/records/types';
import { monthIdOf } from '@forestry/core/time/month';
import { yearOf, yearPeriod, type Period } from '@forestry/core/time/periods';
import { TimeAccount } from '@forestry/core/time/time-account';
import { timesheetOf, type Timesheet } from '@forestry/core/time/timesheet';
import type { Reader } from '../local/reader';

const ENTRY_FIELDS = ['id', 'start', 'end'] as const;
const ABSENCE_FIELDS = ['id', 'type', 'from', 'to', 'halfDay', 'inLieu'] as const;

interface Refused {
  entity: string;
  id: string;
  /** The record as the server has it, if it does. */
  accepted: string | null;
}

const REFUSED = `SELECT DISTINCT o.entity, o.record_id AS id, b.body AS accepted FROM outbox o
  LEFT JOIN bases b ON b.entity = o.entity AND b.id = o.record_id
  WHERE o.problem IS NOT NULL AND o.entity IN ('timeEntry', 'absence')`;

/** A change that the server refused stays on show, but counts nothing: the figures are the same on every device. */
function withoutRefused<R extends { id: string }>(records: R[], refused: Refused[], userId: string): R[] {
  const accepted = refused.flatMap((row) => (row.accepted ? JSON.parse(row.accepted) : []));
  return records
    .filter((record) => !refused.some(({ id }) => id === record.id))
    .concat(
      accepted.filter((record: RecordOf<'timeEntry' | 'absence'>) => record.userId === userId && !record.deleted),
    );
}

/** A person's account, good for the given periods. Only their entries are read, however many years there are. */
export async function readTimeAccount(
  read: Reader,
  userId: string,
  periods: readonly Period[],
  today: string,
): Promise<TimeAccount> {
  const monthIds = periods.flatMap((period) => monthsOf(...period)).map((month) => monthIdOf(userId, month));
  const [user, [company], entries, absences, holidays, openings, refused] = await Promise.all([
    read.get('user', userId),
    read.list('company'),
    read.pluck('timeEntry', ENTRY_FIELDS, { where: { monthId: { in: monthIds } } }),
    read.pluck('absence', ABSENCE_FIELDS, { where: { userId } }),
    read.list('publicHoliday'),
    read.list('openingBalance', { where: { userId } }),
    read.sql.all<Refused>(REFUSED),
  ]);
  if (!user?.startDate) {
    const where = { userId, monthId: { gte: monthIdOf(userId, '0000-00'), lte: monthIdOf(userId, '9999-99') } };
    const [first] = await read.pluck('timeEntry', ENTRY_FIELDS, { where, orderBy: ['monthId', 'start'], limit: 1 });
    if (first && !entries.some(({ id }) => id === first.id)) entries.push(first);
  }
  const refusedOf = (entity: string): Refused[] => refused.filter((row) => row.entity === entity);
  const records = {
    // A worker's device has only the name of a colleague.
    user: { weeklyTargetHours: 0, holidayDaysPerYear: 0, ...user },
    timeZone: company?.timeZone ?? DEFAULT_TIME_ZONE,
    entries: withoutRefused(entries, refusedOf('timeEntry'), userId),
    absences: withoutRefused(absences, refusedOf('absence'), userId),
    holidays,
    openings,
  };
  return new TimeAccount(records, today);
}

export async function readTimesheet(
  read: Reader,
  userId: string,
  yearMonth: string,
  today: string,
): Promise<Timesheet> {
  const years = [...new Set([yearMonth, today].map(yearOf))].map(yearPeriod);
  return timesheetOf(await readTimeAccount(read, userId, years, today), yearMonth);
}
