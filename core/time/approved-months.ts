import type { User } from '../people/user';
import type { Change, RuleContext } from '../records/entity';
import { sameValue } from '../records/parse';
import type { Problem } from '../records/problem';
import type { Month } from './month';
import { monthPeriod } from './periods';
import type { PublicHoliday } from './public-holiday';
import { TimeAccount, type TimeRecords } from './time-account';

// An approved month has been paid by its figures. What its targets follow from changes only once it is returned.

type Basis = Pick<TimeRecords, 'user' | 'holidays'>;

const TARGET_FIELDS = ['weeklyTargets', 'workingDays', 'workingWeeks', 'startDate', 'leavingDate'] as const;
const ALWAYS = '1900-01-01';
const NEVER = '2999-12-31';

/** A person with no start date is taken to have started on `firstDay`. */
function targetsOf({ yearMonth }: Month, { user, holidays }: Basis, firstDay: string, timeZone: string): number[] {
  const started = { ...user, startDate: user.startDate ?? firstDay };
  const records = { user: started, holidays, timeZone, entries: [], absences: [], openings: [] };
  return new TimeAccount(records, NEVER).days(monthPeriod(yearMonth)).map(({ targetMinutes }) => targetMinutes);
}

const readHolidays = (context: RuleContext): readonly PublicHoliday[] =>
  context.find('publicHoliday', 'companyId', context.actor.companyId);

function firstRecordedDay(user: User, context: RuleContext): string {
  const entries = context.find('timeEntry', 'userId', user.id);
  const absences = context.find('absence', 'userId', user.id);
  const { timeZone } = context;
  const records = { user: { ...user, startDate: null }, timeZone, entries, absences, holidays: [], openings: [] };
  return new TimeAccount(records, NEVER).firstDay;
}

const newestFirst = (months: readonly Month[]): Month[] =>
  [...months].sort((a, b) => b.yearMonth.localeCompare(a.yearMonth));

/** Refuses a weekly target, working days, a start date or a leaving date that would change an approved month. */
export function checkTermsAgainstApproved({ before, after }: Change<User>, context: RuleContext): Problem | undefined {
  if (!before || TARGET_FIELDS.every((field) => sameValue(before[field], after[field]))) return undefined;
  const approved = context.find('month', 'userId', after.id).filter(({ state }) => state === 'approved');
  if (approved.length === 0) return undefined;
  const holidays = readHolidays(context);
  // Reading all of a person's entries is slow, and only matters when a start date comes or goes.
  const firstDay = !before.startDate === !after.startDate ? ALWAYS : firstRecordedDay(after, context);
  const changed = newestFirst(approved).find((month) => {
    const [was, is] = [before, after].map((user) => targetsOf(month, { user, holidays }, firstDay, context.timeZone));
    return !sameValue(was, is);
  });
  return changed && { code: 'month_locked', otherId: changed.id };
}

/** Refuses to add, move, halve or delete a public holiday where that would change anyone's approved month. */
export function checkHolidayAgainstApproved(
  { before, after }: Change<PublicHoliday>,
  context: RuleContext,
): Problem | undefined {
  const [was, is] = [before, after].map((holiday) => (holiday && !holiday.deleted ? [holiday] : []));
  const touched = new Set([...was!, ...is!].flatMap(({ dates }) => dates.map((date) => date.slice(0, 7))));
  const approved = context.find('month', 'state', 'approved').filter(({ yearMonth }) => touched.has(yearMonth));
  if (approved.length === 0) return undefined;
  const others = readHolidays(context).filter(({ id }) => id !== after.id);
  const people = new Map(context.find('user', 'companyId', context.actor.companyId).map((user) => [user.id, user]));
  const changed = newestFirst(approved).find((month) => {
    const user = people.get(month.userId)!;
    const [old, next] = [was!, is!].map((own) =>
      targetsOf(month, { user, holidays: [...others, ...own] }, ALWAYS, context.timeZone),
    );
    return !sameValue(old, next);
  });
  return changed && { code: 'month_locked', otherId: changed.id };
}
