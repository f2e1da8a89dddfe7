import { z } from 'zod';
import { date, listOf } from '../records/fields';

/** The terms of employment that change over time, each with the field that holds its history. */
export const HISTORY_OF = { weeklyTargetHours: 'weeklyTargets', holidayDaysPerYear: 'holidayAllowances' } as const;
export type Term = keyof typeof HISTORY_OF;

export const TERM_VALUES = {
  weeklyTargetHours: z.number().min(0).max(80),
  holidayDaysPerYear: z.number().min(0).max(366),
} satisfies Record<Term, unknown>;

/** A value with its first day. The first of a history has no date: it holds for all earlier time. */
export interface Dated {
  from?: string | null;
  value: number;
}

export type Terms = Record<Term, number> & Partial<Record<(typeof HISTORY_OF)[Term], readonly Dated[] | null>>;

const isInOrder = (history: readonly Dated[]): boolean =>
  history.slice(1).every(({ from }, index) => !!from && from > (history[index]!.from ?? ''));

export const historyField = (term: Term): z.ZodOptional<z.ZodNullable<z.ZodType<Dated[]>>> =>
  listOf(z.object({ from: date.nullish(), value: TERM_VALUES[term] }))
    .refine(isInOrder)
    .nullish();

export function termOn(terms: Terms, term: Term, day: string): number {
  const history = terms[HISTORY_OF[term]];
  const begun = history?.filter(({ from }) => !from || from <= day);
  return (begun?.at(-1) ?? history?.[0])?.value ?? terms[term];
}

/** A term's history once `value` holds from that day on. It replaces the changes that were dated later. */
export function historyWith(terms: Terms, term: Term, value: number, from: string): Dated[] {
  const history = terms[HISTORY_OF[term]];
  const earlier = history?.length ? history.filter((dated) => (dated.from ?? '') < from) : [{ value: terms[term] }];
  return earlier.at(-1)?.value === value ? earlier : [...earlier, { from, value }];
}
