import { plusDays } from '@forestry/core/calendar/dates';
import { choiceOf } from '@forestry/core/tasks/repeat-choice';
import { partsOf, WEEKDAYS } from '@forestry/core/tasks/rule';
import type { Task } from '@forestry/core/tasks/task';
import type { Phrase } from '@forestry/core/locales/phrase';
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

/** A place in a row: the 2nd, the last, the 2nd from the end. */
function placeText(place: string, { t }: Wording): string {
  const n = Math.abs(Number(place));
  if (Number(place) < 0) return t(repeats.fromEnd, { n });
  return t(repeats.fromStart, { n });
}

function weekdayText(written: string, wording: Wording): string {
  const day = WEEKDAYS.find((name) => written.endsWith(name)) ?? 'MO';
  const place = written.slice(0, -day.length);
  const name = wording.t(repeats[day]);
  return place ? `${name} (${placeText(place, wording)})` : name;
}

const monthText = (month: string, { format }: Wording): string =>
  new Intl.DateTimeFormat(format.locale, { month: 'long', timeZone: 'UTC' }).format(Date.UTC(2000, Number(month) - 1));

/** The days that a rule names, also those of an imported one that the form has no control for. */
function daysTexts(rule: string, wording: Wording): (string | undefined)[] {
  const { BYDAY, BYMONTHDAY, BYMONTH, BYWEEKNO, BYYEARDAY, BYSETPOS } = partsOf(rule);
  const listed = (list: string, textOf: (item: string, wording: Wording) => string): string =>
    list
      .split(',')
      .map((item) => textOf(item, wording))
      .join(', ');
  const numberText = (number: string): string =>
    Number(number) < 0 ? placeText(number, wording) : String(Number(number));
  const labelled = (label: Phrase, list: string | undefined): string | undefined =>
    list && wording.t(label, { list: listed(list, numberText) });
  return [
    BYDAY && listed(BYDAY, weekdayText),
    labelled(repeats.monthDays, BYMONTHDAY),
    BYMONTH && listed(BYMONTH, monthText),
    labelled(repeats.weeks, BYWEEKNO),
    labelled(repeats.yearDays, BYYEARDAY),
    BYSETPOS && wording.t(repeats.ofThese, { list: listed(BYSETPOS, placeText) }),
  ];
}

type Repeating = Pick<Task, 'repeatFromCompletion' | 'repeatExceptions' | 'dueDate'>;

export function repeatText(rule: string, wording: Wording, task: Repeating = {}): string {
  const { t, format } = wording;
  const { until, count } = choiceOf(rule, format.timeZone);
  const exception = task.repeatExceptions?.find(({ date }) => date > (task.dueDate ?? ''));
  const parts = [
    rhythmText(rule, wording),
    ...daysTexts(rule, wording),
    task.repeatFromCompletion && t(repeats.afterCompletion),
    until && t(repeats.until, { date: format.date(until) }),
    count && t(repeats.timesLeft, { n: count }),
    exception && t(repeats.notOn, { date: format.date(exception.date) }),
  ];
  return parts.filter(Boolean).join(' · ');
}
