import { z } from 'zod';
import { date, listOf } from '../records/fields';
import { sameValue } from '../records/parse';

/** The terms of employment that change over time, each with the field that holds its history. */
export const HISTORY_OF = {
  weeklyTargetHours: 'weeklyTargets',
  holidayDaysPerYear: 'holidayAllowances',
  workingDays: 'workingWeeks',
} as const;
export type Term = keyof typeof HISTORY_OF;

export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export const TERM_VALUES = {
  weeklyTargetHours: z.number().min(0).max(80),
  holidayDaysPerYear: z.number().min(0).max(366),
  /** ISO weekdays */
  workingDays: z
    .array(z.number().int().min(1).max(7))
    .min(1)
    .max(7)
    .refine((days) => new Set(days).size === days.length),
} satisfies Record<Term, unknown>;
export type ValueOf<T extends Term> = z.output<(typeof TERM_VALUES)[T]>;

/** A value with its first day. The first of a history has no date: it holds for all earlier time. */
export interface Dated<V> {
  from?: string | null;
  value: V;
}

export type Terms = Record<'weeklyTargetHours' | 'holidayDaysPerYear', number> & { workingDays?: number[] | null } & {
  [T in Term as (typeof HISTORY_OF)[T]]?: readonly Dated<ValueOf<T>>[] | null;
};

const isInOrder = (history: readonly Dated<unknown>[]): boolean =>
  history.slice(1).every(({ from }, index) => !!from && from > (history[index]!.from ?? ''));

export const historyField = <V>(value: z.ZodType<V>): z.ZodOptional<z.ZodNullable<z.ZodType<Dated<V>[]>>> =>
  listOf(z.object({ from: date.nullish(), value }))
    .refine(isInOrder)
    .nullish();

/** The value with the latest first day. Only the working days can be left out. */
export const latestOf = <T extends Term>(terms: Terms, term: T): ValueOf<T> =>
  (terms[term] ?? MONDAY_TO_FRIDAY) as ValueOf<T>;

export const historyOf = <T extends Term>(terms: Terms, term: T): readonly Dated<ValueOf<T>>[] =>
  (terms[HISTORY_OF[term]] ?? []) as readonly Dated<ValueOf<T>>[];

export function termOn<T extends Term>(terms: Terms, term: T, day: string): ValueOf<T> {
  const history = historyOf(terms, term);
  const begun = history.filter(({ from }) => !from || from <= day);
  return (begun.at(-1) ?? history[0])?.value ?? latestOf(terms, term);
}

/** A term's history once `value` holds from that day on. It replaces the changes that were dated later. */
export function historyWith<T extends Term>(
  terms: Terms,
  term: T,
  value: ValueOf<T>,
  from: string,
): Dated<ValueOf<T>>[] {
  const history = historyOf(terms, term);
  const earlier = history.length
    ? history.filter((dated) => (dated.from ?? '') < from)
    : [{ value: latestOf(terms, term) }];
  return sameValue(earlier.at(-1)?.value, value) ? earlier : [...earlier, { from, value }];
}

/** A term's history once its last change has another first day. */
export function historyRedated<T extends Term>(terms: Terms, term: T, from: string): Dated<ValueOf<T>>[] {
  const withoutLast = { ...terms, [HISTORY_OF[term]]: historyOf(terms, term).slice(0, -1) };
  return historyWith(withoutLast, term, latestOf(terms, term), from);
}
