import { getISOWeek } from 'date-fns/getISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { fromLocalDate, plusDays, plusMonths, toLocalDate } from '../calendar/dates';

/** Both dates are included. */
export type Period = readonly [from: string, to: string];

export const monthPeriod = (yearMonth: string): Period => [
  `${yearMonth}-01`,
  plusDays(`${plusMonths(yearMonth, 1)}-01`, -1),
];

export const yearPeriod = (year: number): Period => [`${year}-01-01`, `${year}-12-31`];

/** The ISO week, Monday to Sunday, in which a date lies. */
export function weekPeriod(date: string): Period {
  const monday = fromLocalDate(startOfISOWeek(toLocalDate(date)));
  return [monday, plusDays(monday, 6)];
}

export const weekNumberOf = (date: string): number => getISOWeek(toLocalDate(date));
