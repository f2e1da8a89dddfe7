import { monthsOf, plusDays, yearOf } from '@forestry/core/calendar/dates';
import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import type { AbsenceFacts } from '@forestry/core/time/day';
import { monthIdOf } from '@forestry/core/time/month';
import { firstYearBehind, type OpeningBalance } from '@forestry/core/time/opening-balance';
import { yearPeriod, type Period } from '@forestry/core/time/periods';
import type { Span } from '@forestry/core/time/span';
import { TimeAccount, type Balances, type Day } from '@forestry/core/time/time-account';
import { TIME_SETTINGS_ID } from '@forestry/core/time/time-settings';
import { timesheetOf, type Timesheet } from '@forestry/core/time/timesheet';
import type { Reader } from '../local/reader';
import { readRefused, withoutRefused } from './refused';

const ENTRY_FIELDS = ['id', 'start', 'end'] as const;
const ABSENCE_FIELDS = ['id', 'type', 'from', 'to', 'halfDay', 'inLieu', 'reason', 'percent'] as const;

/** An absence as it stands in its form. */
type Planned = AbsenceFacts & { id?: string };

/** The checks of a day look back over its week. */
export const withWeekBefore = ([from, to]: Period): Period => [plusDays(from, -7), to];

/** Only the entries of these periods are read, however many years there are. */
function readSpans(read: Reader, userId: string, periods: readonly Period[]): Promise<Span[]> {
  const monthIds = periods.flatMap((period) => monthsOf(...period)).map((month) => monthIdOf(userId, month));
  return read.pluck('timeEntry', ENTRY_FIELDS, { where: { monthId: { in: monthIds } } });
}

function readFirstSpans(read: Reader, userId: string, limit: number): Promise<Span[]> {
  const where = { userId, monthId: { gte: monthIdOf(userId, '0000-00'), lte: monthIdOf(userId, '9999-99') } };
  return read.pluck('timeEntry', ENTRY_FIELDS, { where, orderBy: ['monthId', 'start'], limit });
}

const readOpenings = (read: Reader, userId: string): Promise<OpeningBalance[]> =>
  read.list('openingBalance', { where: { userId } });

/** All the days on which a year's balances rest. */
const periodBehind = (openings: readonly OpeningBalance[], year: number): Period => [
  yearPeriod(firstYearBehind(openings, year))[0],
  yearPeriod(year)[1],
];

/** Reads all but the entries. What it returns makes the account from some of those. */
async function prepareAccount(
  read: Reader,
  userId: string,
  today: string,
  planned?: Planned,
): Promise<(spans: Span[]) => TimeAccount> {
  const [user, [company], absences, holidays, openings, settings, refused] = await Promise.all([
    read.get('user', userId),
    read.pluck('company', ['timeZone']),
    read.pluck('absence', ABSENCE_FIELDS, { where: { userId } }),
    read.list('publicHoliday'),
    readOpenings(read, userId),
    read.get('timeSettings', TIME_SETTINGS_ID),
    readRefused(read),
  ]);
  // The first entry that counts may come after some that were refused.
  const first = await readFirstSpans(read, userId, 1 + refused.timeEntry.size);
  const own = (record: { userId: string }): boolean => record.userId === userId;
  const booked = withoutRefused(absences, refused.absence, own);
  const records = {
    // A worker's device has only the name of a colleague.
    user: { weeklyTargetHours: 0, holidayDaysPerYear: 0, ...user },
    timeZone: company?.timeZone ?? DEFAULT_TIME_ZONE,
    absences: planned ? [...booked.filter(({ id }) => id !== planned.id), planned] : booked,
    holidays,
    openings,
    settings,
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

/** A person's account, good for the days and balances of these years. */
export async function readYearsAccount(
  read: Reader,
  userId: string,
  years: readonly number[],
  today: string,
): Promise<TimeAccount> {
  const openings = await readOpenings(read, userId);
  const periods = [...new Set(years)].map((year) => withWeekBefore(periodBehind(openings, year)));
  return readTimeAccount(read, userId, periods, today);
}

export async function readTimesheet(
  read: Reader,
  userId: string,
  yearMonth: string,
  today: string,
): Promise<Timesheet> {
  return timesheetOf(await readYearsAccount(read, userId, [yearMonth, today].map(yearOf), today), yearMonth);
}

export async function readDays(read: Reader, userId: string, period: Period, today: string): Promise<Day[]> {
  return (await readTimeAccount(read, userId, [withWeekBefore(period)], today)).days(period);
}

/** The holiday that would be left in each year of an absence, once it is saved in place of the one with its id. */
export async function readHolidayLeftWith(
  read: Reader,
  userId: string,
  planned: Planned,
  today: string,
): Promise<{ year: number; holidayDaysLeft: number }[]> {
  const account = (await prepareAccount(read, userId, today, planned))([]);
  const years = [...new Set([planned.from, planned.to].map(yearOf))];
  return years.map((year) => ({ year, holidayDaysLeft: account.closing(year).holidayDaysLeft }));
}

export interface Standing extends Balances {
  today: Day;
  /** The closing balances of the latest year that nobody has carried over or followed with others. */
  lastYear?: Balances & { year: number };
  /** The years before that one of which the same is true. */
  earlierYears: number[];
}

export async function readStanding(read: Reader, userId: string, today: string): Promise<Standing> {
  const [accountOf, openings] = await Promise.all([prepareAccount(read, userId, today), readOpenings(read, userId)]);
  const [year, ...earlierYears] = accountOf([]).yearsNotCarried();
  const periods = [withWeekBefore(periodBehind(openings, yearOf(today)))];
  if (year) periods.push(periodBehind(openings, year));
  const account = accountOf(await readSpans(read, userId, periods));
  const lastYear = year ? { year, ...account.closing(year) } : undefined;
  return { ...account.balances(), today: account.days([today, today])[0]!, lastYear, earlierYears };
}
