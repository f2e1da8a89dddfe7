import { yearOf } from '@forestry/core/calendar/dates';
import {
  HISTORY_OF,
  historyOf,
  historyRedated,
  historyWith,
  latestOf,
  TERM_VALUES,
  type Term,
} from '@forestry/core/people/terms';
import type { User } from '@forestry/core/people/user';
import { isDate } from '@forestry/core/records/fields';
import { sameValue } from '@forestry/core/records/parse';
import type { Input } from '@forestry/core/records/types';
import type { FieldValues } from 'react-hook-form';
import { Complaint, problems } from '@/locales/problems';

/** For each term, the field for the first day of a new value, and the one that corrects that of the last change. */
export const FIRST_DAY_FIELDS = {
  weeklyTargetHours: { next: 'targetFrom', last: 'lastTargetFrom' },
  workingDays: { next: 'workingDaysFrom', last: 'lastWorkingDaysFrom' },
} as const;

export const lastChangeOf = (person: User, term: Term): string | undefined =>
  historyOf(person, term).at(-1)?.from ?? undefined;

export const personValues = (person: User, today: string): FieldValues => ({
  ...person,
  workingDays: latestOf(person, 'workingDays'),
  targetFrom: today,
  workingDaysFrom: today,
  holidayFrom: yearOf(today),
  lastTargetFrom: lastChangeOf(person, 'weeklyTargetHours'),
  lastWorkingDaysFrom: lastChangeOf(person, 'workingDays'),
});

function checkedDate(date: string, field: string): string {
  if (!isDate(date)) throw new Complaint(date ? problems.invalid : problems.required, field);
  return date;
}

function firstDayOf(term: Term, values: FieldValues): string {
  if (term === 'holidayDaysPerYear')
    return checkedDate(values.holidayFrom && `${values.holidayFrom}-01-01`, 'holidayFrom');
  const field = FIRST_DAY_FIELDS[term].next;
  return checkedDate(values[field], field);
}

export function personInput(values: FieldValues, seen: User | undefined): Input<'user'> {
  const input = { ...values };
  for (const term of ['weeklyTargetHours', 'holidayDaysPerYear', 'workingDays'] as const) {
    // Left empty, it would quietly go back to its default.
    if ((values[term] ?? null) === null) throw new Complaint(problems.required, term);
    const value = TERM_VALUES[term].safeParse(values[term]).data;
    if (!seen || value === undefined) continue;
    if (!sameValue(value, latestOf(seen, term))) {
      input[HISTORY_OF[term]] = historyWith(seen, term, value, firstDayOf(term, values));
    } else if (term !== 'holidayDaysPerYear') {
      input[term] = seen[term];
      const field = FIRST_DAY_FIELDS[term].last;
      const last = lastChangeOf(seen, term);
      const corrected = last && field in values && values[field] !== last;
      if (corrected) input[HISTORY_OF[term]] = historyRedated(seen, term, checkedDate(values[field], field));
    }
  }
  return input;
}
