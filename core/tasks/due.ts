import { getISODay } from 'date-fns/getISODay';
import { plusDays, toLocalDate } from '../calendar/dates';
import type { Task } from './task';

export const PRIORITIES = ['high', 'normal', 'low'] as const;

/** It sorts after every date and time. */
const LAST = '~';

/** The text by which open tasks sort: date, time, priority. */
export const rankOf = ({ dueDate, dueTime, priority }: Task): string =>
  `${dueDate ?? LAST} ${dueTime ?? LAST} ${PRIORITIES.indexOf(priority ?? 'normal')}`;

export type DueGroup = 'overdue' | 'today' | 'upcoming' | 'undated';

/** `today` is the company's. A task is overdue from the day after its date, with or without a time. */
export function dueGroupOf({ dueDate }: Pick<Task, 'dueDate'>, today: string): DueGroup {
  if (!dueDate) return 'undated';
  return dueDate < today ? 'overdue' : dueDate === today ? 'today' : 'upcoming';
}

/** The dates that one tap gives. Next week is its Monday. */
export const quickDates = (today: string): [name: 'today' | 'tomorrow' | 'nextWeek', date: string][] => [
  ['today', today],
  ['tomorrow', plusDays(today, 1)],
  ['nextWeek', plusDays(today, 8 - getISODay(toLocalDate(today)))],
];
