import { monthsOf } from '@forestry/core/calendar/dates';
import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import { monthIdOf } from '@forestry/core/time/month';
import { yearOf, yearPeriod, type Period } from '@forestry/core/time/periods';
import { TimeAccount, type Balances, type Day } from '@forestry/core/time/time-account';
import { timesheetOf, type Timesheet } from '@forestry/core/time/timesheet';
import type { Reader } from '../local/reader';
import { readRefused, withoutRefused } from './time-refused';

const ENTRY_FIELDS = ['id', 'start', 'end'] as const;
const ABSENCE_FIELDS = ['id', 'type', 'from', 'to', 'halfDay', 'inLieu'] as const;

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
    readRefused(read),
  ]);
  if (!user?.startDate) {
    const where = { userId, monthId: { gte: monthIdOf(userId, '0000-00'), lte: monthIdOf(userId, '9999-99') } };
    const [first] = await read.pluck('timeEntry', ENTRY_FIELDS, { where, orderBy: ['monthId', 'start'], limit: 1 });
    if (first && !entries.some(({ id }) => id === first.id)) entries.push(first);
  }
  const own = (record: { userId: string }): boolean => record.userId === userId;
  const records = {
    // A worker's device has only the name of a colleague.
    user: { weeklyTargetHours: 0, holidayDaysPerYear: 0, ...user },
    timeZone: company?.timeZone ?? DEFAULT_TIME_ZONE,
    entries: withoutRefused(entries, refused.timeEntry, own),
    absences: withoutRefused(absences, refused.absence, own),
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

export interface Standing extends Balances {
  today: Day;
  /** Last year's closing balances, until a manager carries them over or enters others. */
  lastYear?: Balances;
}

export async function readStanding(read: Reader, userId: string, today: string): Promise<Standing> {
  const account = await readTimeAccount(read, userId, [yearPeriod(yearOf(today))], today);
  const before = yearPeriod(yearOf(today) - 1);
  const earlier = account.awaitsCarryOver() ? await readTimeAccount(read, userId, [before], today) : undefined;
  return { ...account.balances(), today: account.days([today, today])[0]!, lastYear: earlier?.balances(before[1]) };
}

export async function readDays(read: Reader, userId: string, period: Period, today: string): Promise<Day[]> {
  return (await readTimeAccount(read, userId, [period], today)).days(period);
}
