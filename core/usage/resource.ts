import { z } from 'zod';
import { dateIn } from '../calendar/zone';
import { defineEntity, type Change, type RuleContext } from '../records/entity';
import { date, listOf, name, text } from '../records/fields';
import { sameValue } from '../records/parse';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';

export const RESOURCE_KINDS = ['machine', 'material', 'expense'] as const;
export type ResourceKind = (typeof RESOURCE_KINDS)[number];

export const MAX_QUANTITY = 100_000;

const unitRate = z.number().min(0).max(100_000);
const datedRate = z.object({ value: unitRate, from: date.nullish() });
type DatedRate = z.infer<typeof datedRate>;

const fields = {
  name,
  kind: z.enum(RESOURCE_KINDS),
  unit: name,
  /** Francs for one unit: the rate with the latest first day. */
  rate: unitRate.nullish(),
  rates: listOf(datedRate).nullish(),
  code: text.nullish(),
  active: z.boolean().default(true),
};

/** A machine, a material or an expense that can be booked on a project. */
export type Resource = RecordWith<typeof fields, { rate: number }>;
declare module '../records/types' {
  interface Records {
    resource: Resource;
  }
}

const byFirstDay = (rates: readonly DatedRate[]): DatedRate[] =>
  [...rates].sort((a, b) => (a.from ?? '').localeCompare(b.from ?? ''));

/** A day before every first day takes the earliest rate. */
export function unitRateOn({ rate, rates }: Pick<Resource, 'rate' | 'rates'>, day: string): number {
  const sorted = byFirstDay(rates ?? []);
  const inForce = sorted.filter(({ from }) => !from || from <= day).at(-1) ?? sorted[0];
  return inForce?.value ?? rate;
}

/** The resource's rates, with one more that holds from that day on. */
export function withUnitRate(
  { rate, rates }: Pick<Resource, 'rate' | 'rates'>,
  value: number,
  from: string,
): DatedRate[] {
  const known: DatedRate[] = rates?.length ? rates : [{ value: rate }];
  return [...known.filter((earlier) => (earlier.from ?? '') < from), { value, from }];
}

function fillInRates({ before, after }: Change<Resource>, { now, timeZone }: RuleContext): void {
  const isRateAlone = before && before.rate !== after.rate && sameValue(before.rates, after.rates);
  if (isRateAlone && typeof after.rate === 'number')
    after.rates = withUnitRate(before, after.rate, dateIn(now, timeZone));
  after.rate = byFirstDay(after.rates ?? []).at(-1)?.value ?? after.rate;
}

/** Its quantity is a time, which an entry's length can stand for. */
export const countsHours = ({ kind, unit }: Pick<Resource, 'kind' | 'unit'>): boolean =>
  kind === 'machine' && unit === 'h';

export const resource = defineEntity('resource', {
  fields,
  together: [['rate', 'rates']],
  keepsHistory: true,
  search: (record) => [record.code, record.name],
  sortName: (record) => record.name,
  complete: fillInRates,
  permit: managersOnly,
  check: ({ after }) => (typeof after.rate === 'number' ? undefined : { code: 'required', field: 'rate' }),
});
