import { namesDays, WEEKDAYS, type RuleParts } from '../../tasks/rule';

const SHORTEST_MONTH = 28;
const NTH_WEEKDAY = /^([+-]?[1-4])([A-Z]{2})$/;

const laterWeekday = (day: string, days: number): string =>
  WEEKDAYS.at((WEEKDAYS.findIndex((name) => name === day) + days) % 7) ?? day;

/** Days of the month count from its start, or if negative from its end. Not every month has a 29th to land on. */
function laterMonthDays(monthDays: readonly number[], days: number, parts: RuleParts): string | undefined {
  const isEveryMonth = parts.FREQ === 'MONTHLY' && !parts.BYMONTH && Number(parts.INTERVAL ?? 1) === 1;
  const later = monthDays.map((day) => {
    const staysInMonth = Math.sign(day + days) === Math.sign(day);
    if (staysInMonth) return day + days;
    // There is no day 0 between the last of one month and the first of the next.
    return isEveryMonth ? day + days + Math.sign(days) : Infinity;
  });
  return later.every((day) => Math.abs(day) <= SHORTEST_MONTH) ? later.join() : undefined;
}

/** The seven days on which the first, the second or the last of any weekday can fall. */
function weekOfMonth(nth: number): number[] {
  const first = nth > 0 ? 7 * nth - 6 : 7 * nth;
  return WEEKDAYS.map((_, index) => first + index);
}

/** The rule whose dates all lie that many days later, or `undefined` if no rule can say that. */
export function shiftedRule(parts: RuleParts, days: number): RuleParts | undefined {
  if (days === 0 || !namesDays(parts)) return parts;
  const { FREQ, INTERVAL, BYDAY, BYMONTHDAY, WKST = 'MO' } = parts;
  if (parts.BYYEARDAY || parts.BYWEEKNO || parts.BYSETPOS || (BYDAY && BYMONTHDAY)) return undefined;
  if (BYMONTHDAY) {
    const later = laterMonthDays(BYMONTHDAY.split(',').map(Number), days, parts);
    return later ? { ...parts, BYMONTHDAY: later } : undefined;
  }
  if (FREQ === 'DAILY' || FREQ === 'WEEKLY') {
    const weekdays = BYDAY?.replace(/[A-Z]{2}/g, (day) => laterWeekday(day, days));
    // Where weeks are left out, the days of one week must stay together.
    return { ...parts, BYDAY: weekdays, WKST: Number(INTERVAL) > 1 ? laterWeekday(WKST, days) : parts.WKST };
  }
  const [, nth, weekday] = NTH_WEEKDAY.exec(BYDAY ?? '') ?? [];
  if (!weekday || (FREQ === 'YEARLY' && !parts.BYMONTH)) return undefined;
  const later = laterMonthDays(weekOfMonth(Number(nth)), days, parts);
  return later ? { ...parts, BYDAY: laterWeekday(weekday, days), BYMONTHDAY: later } : undefined;
}
