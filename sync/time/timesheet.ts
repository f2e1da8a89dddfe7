import { monthsOf, yearOf } from '@forestry/core/calendar/dates';
import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import { monthIdOf } from '@forestry/core/time/month';
import { yearPeriod, type Period } from '@forestry/core/time/periods';
import type { Span } from '@forestry/core/time/span';
import { TimeAccount, type Balances, type Day } from '@forestry/core/time/time-account';
import { timesheetOf, type Timesheet } from '@forestry/core/time/timesheet';
import type { Reader } from '../local/reader';
import { readRefused, withoutRefused } from './refused';

const ENTRY_FIELDS = ['id', 'start', 'end'] as const;
const ABSENCE_FIELDS = ['id', 'type', 'from', 'to', 'halfDay', 'inLieu'] as const;

/** Only the entries of these periods are read, however many years there are. */
function readSpans(read: Reader, userId: string, periods: readonly Period[]): Promise<Span[]> {
  const monthIds = periods.flatMap((period) => monthsOf(...period)).map((month) => monthIdOf(userId, month));
  return read.pluck('timeEntry', ENTRY_FIELDS, { where: { monthId: { in: monthIds } } });
}

function readFirstSpans(read: Reader, userId: string, limit: number): Promise<Span[]> {
  const where = { userId, monthId: { gte: monthIdOf(userId, '0000-00'), lte: monthIdOf(userId, '9999-99') } };
  return read.pluck('timeEntry', ENTRY_FIELDS, { where, orderBy: ['monthId', 'start'], limit });
}

/** Reads all but the entries. What it returns makes the account from some of those. */
async function prepareAccount(read: Reader, userId: string, today: string): Promise<(spans: Span[]) => TimeAccount> {
  const [user, [company], absences, holidays, openings, refused] = await Promise.all([
    read.get('user', userId),
    read.pluck('company', ['timeZone']),
    read.pluck('absence', ABSENCE_FIELDS, { where: { userId } }),
    read.list('publicHoliday'),
    read.list('openingBalance', { where: { userId } }),
    readRefused(read),
  ]);
  // The first entry that counts may come after some that were refused.
  const first = await readFirstSpans(read, userId, 1 + refused.timeEntry.size);
  const own = (record: { userId: string }): boolean => record.userId === userId;
  const records = {
    // A worker's device has only the name of a colleague.
    user: { weeklyTargetHours: 0, holidayDaysPerYear: 0, ...user },
    timeZone: company?.timeZone ?? DEFAULT_TIME_ZONE,
    absences: withoutRefused(absences, refused.absence, own),
    holidays,
    openings,
  };
  return (spans) => {
    const entries = [...new Map([...first, ...spans].map((span) => [span.id, span])).values()];
    return new TimeAccount({ ...records, entries: withoutRefused(entries, refused.timeEntry, own) }, today);
  };
}

/** A person's account, good for the given periods. */
export async function readTimeAccount(
  read: Reader,
  userId: string,
  periods: readonly Period[],
  today: string,
): Promise<TimeAccount> {
  const [accountOf, spans] = await Promise.all([prepareAccount(read, userId, today), readSpans(read, userId, periods)]);
  return accountOf(spans);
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

export async function readDays(read: Reader, userId: string, period: Period, today: string): Promise<Day[]> {
  return (await readTimeAccount(read, userId, [period], today)).days(period);
}

export interface Standing extends Balances {
  today: Day;
  /** Last year's closing balances, until a manager carries them over or enters others. */
  lastYear?: Balances;
}

export async function readStanding(read: Reader, userId: string, today: string): Promise<Standing> {
  const [year, before] = [yearPeriod(yearOf(today)), yearPeriod(yearOf(today) - 1)];
  const [accountOf, spans] = await Promise.all([prepareAccount(read, userId, today), readSpans(read, userId, [year])]);
  const account = accountOf(spans);
  const earlier = account.awaitsCarryOver() ? accountOf(await readSpans(read, userId, [before])) : undefined;
  return { ...account.balances(), today: account.days([today, today])[0]!, lastYear: earlier?.balances(before[1]) };
}
