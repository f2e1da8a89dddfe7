import { dateIn } from '../calendar/zone';
import { partsOf, ruleOf, WEEKDAYS, type Frequency, type RuleParts } from './rule';
import type { Task } from './task';

/** A repeat as the form shows it. */
export interface RepeatChoice {
  frequency: Frequency;
  interval: number;
  weekdays: string[];
  until: string | null;
  count: number | null;
}

function lastDate(until: string, timeZone: string): string {
  const text = until.replace(/^(....)(..)(..)/, '$1-$2-$3').replace(/T(..)(..)/, 'T$1:$2:');
  return text.endsWith('Z') && Date.parse(text) ? dateIn(text, timeZone) : text.slice(0, 10);
}

export function choiceOf(rule: string, timeZone: string): RepeatChoice {
  const { FREQ, INTERVAL, BYDAY, UNTIL, COUNT } = partsOf(rule);
  return {
    frequency: FREQ as Frequency,
    interval: Number(INTERVAL ?? 1),
    weekdays: FREQ === 'WEEKLY' ? WEEKDAYS.filter((day) => BYDAY?.includes(day)) : [],
    until: UNTIL ? lastDate(UNTIL, timeZone) : null,
    count: COUNT ? Number(COUNT) : null,
  };
}

type Schedule = Pick<Task, 'dueDate' | 'repeat'>;

function rhythmOf({ repeat }: Schedule): RuleParts {
  const parts = repeat ? partsOf(repeat) : {};
  return { ...parts, BYDAY: parts.BYDAY?.split(',').sort().join(), UNTIL: undefined, COUNT: undefined };
}

/** Whether an edit starts the schedule anew. A new date or rhythm does, and a new end does not. */
export function isRescheduled(before: Schedule, after: Schedule): boolean {
  const [was, is] = [rhythmOf(before), rhythmOf(after)];
  const rhythmDiffers = Object.keys({ ...was, ...is }).some((part) => was[part] !== is[part]);
  return rhythmDiffers || (before.dueDate ?? null) !== (after.dueDate ?? null);
}

/** The rule for a choice. What the form cannot show of the `former` rule stays while the frequency does. */
export function ruleFor(choice: RepeatChoice, former: string | null | undefined, timeZone: string): string {
  const { frequency, interval, weekdays, until, count } = choice;
  const was = former ? choiceOf(former, timeZone) : undefined;
  const kept = former && was?.frequency === frequency ? partsOf(former) : {};
  return ruleOf({
    ...kept,
    FREQ: frequency,
    INTERVAL: interval === was?.interval && kept.FREQ ? kept.INTERVAL : interval > 1 ? String(interval) : '',
    BYDAY: frequency === 'WEEKLY' ? WEEKDAYS.filter((day) => weekdays.includes(day)).join(',') : kept.BYDAY,
    UNTIL: (until === was?.until && kept.UNTIL) || until?.replace(/-/g, ''),
    COUNT: count ? String(count) : '',
  });
}
