import { daysBetween, plusDays } from '../../calendar/dates';
import { DAY_MS } from '../../calendar/zone';
import { nextDue } from '../../tasks/repeat';
import { isRule, partsOf, ruleOf, WEEKDAYS } from '../../tasks/rule';
import type { CalendarMoment } from './calendar-time';
import type { Draft } from './draft';

/** The rule for a task that is due at that moment, or `undefined` if tasks cannot repeat in that way. */
export function ruleFor(written: string, due: CalendarMoment | undefined): string | undefined {
  const parts = partsOf(written.trim().toUpperCase().replace(/;$/, ''));
  if (!isRule(ruleOf(parts))) return undefined;
  parts.UNTIL = parts.UNTIL?.replace(/T235959$/, '');
  // Monday evening in Chicago is Tuesday here.
  const shift = due ? daysBetween(due.writtenDate, due.date) : 0;
  if (shift !== 0 && parts.FREQ === 'WEEKLY') {
    const shifted = (day: string): string => WEEKDAYS[(WEEKDAYS.indexOf(day as 'MO') + shift + 7) % 7]!;
    parts.BYDAY = parts.BYDAY?.replace(/[A-Z]{2}/g, shifted);
  }
  return ruleOf(parts);
}

/** Where another zone changes its clocks on another day, an occurrence near midnight keeps its place in the series. */
function dateInSeries(occurrence: CalendarMoment, start: CalendarMoment): string {
  if (!occurrence.time || !start.time) return occurrence.date;
  const [from, to] = [start, occurrence].map(({ date, time }) => Date.parse(`${date}T${time}Z`));
  return plusDays(start.date, Math.round((to! - from!) / DAY_MS));
}

/** Moves a series on past the occurrences that are finished or called off. With none left, it is done. */
export function skipClosed(
  draft: Draft,
  occurrences: readonly CalendarMoment[],
  start: CalendarMoment | undefined,
  zone: string,
): void {
  if (!start) return;
  const closed = new Set(occurrences.map((occurrence) => dateInSeries(occurrence, start)));
  // The file names an occurrence by its start, which may be days before it is due.
  const lead = draft.dueDate ? daysBetween(start.date, draft.dueDate) : 0;
  // Days and weeks count the same from any occurrence. From the first, each step would take longer than the last.
  const even = /FREQ=(DAILY|WEEKLY)/.test(draft.repeat!) && !draft.repeat!.includes('BYSETPOS');
  let from = draft.repeatStart;
  while (draft.dueDate && !draft.done && closed.has(plusDays(draft.dueDate, -lead))) {
    const next = nextDue({ ...draft, repeatStart: from }, draft.dueDate, zone);
    if (!next) return void (draft.done = true);
    Object.assign(draft, {
      dueDate: next.date,
      repeat: next.repeat,
      repeatStart: draft.repeatStart ?? next.repeatStart,
    });
    from = even ? next.date : next.repeatStart;
  }
}
