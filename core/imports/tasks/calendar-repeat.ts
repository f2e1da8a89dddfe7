import { daysBetween, plusDays } from '../../calendar/dates';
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

/** Moves a series on past the occurrences that are finished or called off. With none left, it is done. */
export function skipClosed(draft: Draft, closed: ReadonlySet<string>, start: string | undefined, zone: string): void {
  if (!start) return;
  // The file names an occurrence by its start, which may be days before it is due.
  const lead = draft.dueDate ? daysBetween(start, draft.dueDate) : 0;
  while (draft.dueDate && !draft.done && closed.has(plusDays(draft.dueDate, -lead))) {
    const next = nextDue(draft, draft.dueDate, zone);
    if (next) Object.assign(draft, { dueDate: next.date, repeat: next.repeat, repeatStart: next.repeatStart });
    else draft.done = true;
  }
}
