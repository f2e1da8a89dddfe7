import { plusDays } from '@forestry/core/calendar/dates';
import { choiceOf, furtherParts } from '@forestry/core/tasks/repeat-choice';
import { WEEKDAYS } from '@forestry/core/tasks/rule';
import type { Task } from '@forestry/core/tasks/task';
import type { Wording } from '@forestry/core/locales/wording';
import { repeats } from '@/locales/task-repeats';
import { tasks } from '@/locales/tasks';

export function dayText(date: string, today: string, { t, format }: Wording): string {
  if (date === today) return t(tasks.today);
  if (date === plusDays(today, 1)) return t(tasks.tomorrow);
  return format.date(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'short');
}

export function dueText({ dueDate, dueTime }: Task, today: string, wording: Wording): string | undefined {
  return dueDate ? `${dayText(dueDate, today, wording)} ${dueTime ?? ''}`.trim() : undefined;
}

/** How often, in a word or three. */
export function rhythmText(rule: string, { t, format }: Wording): string {
  const { frequency, interval } = choiceOf(rule, format.timeZone);
  return t(repeats[frequency], { n: interval });
}

export function repeatText(rule: string, fromCompletion: boolean, wording: Wording): string {
  const { t, format } = wording;
  const { weekdays, until, count } = choiceOf(rule, format.timeZone);
  const parts = [
    rhythmText(rule, wording),
    WEEKDAYS.flatMap((day) => (weekdays.includes(day) ? t(repeats[day]) : [])).join(', '),
    furtherParts(rule),
    fromCompletion && t(repeats.afterCompletion),
    until && t(repeats.until, { date: format.date(until) }),
    count && t(repeats.timesLeft, { n: count }),
  ];
  return parts.filter(Boolean).join(' · ');
}
