import type { Canton } from '@forestry/core/company/company';
import type { Starter } from '@forestry/core/company/starters';
import { HOLIDAY_YEARS, type PublicHoliday } from '@forestry/core/time/public-holiday';
import { getOrInsert } from '@forestry/core/lists/get-or-insert';

type Series = Pick<PublicHoliday, 'name' | 'translations' | 'dates' | 'halfDay'>;

const lists = new Map<Canton | undefined, Promise<Starter[]>>();

const isSunday = (date: string): boolean => new Date(date).getUTCDay() === 0;

async function listHolidays(canton?: Canton): Promise<Starter[]> {
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays({ country: 'CH', state: canton }, { languages: ['de'] });
  const byRule = new Map<string, Series>();
  for (let year: number = HOLIDAY_YEARS.first; year <= HOLIDAY_YEARS.last; year++) {
    for (const { type, rule, name, date } of calendar.getHolidays(year)) {
      if (type !== 'public') continue;
      if (!byRule.has(rule)) {
        // The library's types leave out a rule's names.
        const { en, de, fr, it } = (calendar.getRule(rule) as unknown as { name: Record<string, string> }).name;
        byRule.set(rule, { name, translations: { en, de, fr, it }, dates: [], halfDay: !date.includes(' 00:00') });
      }
      byRule.get(rule)!.dates.push(date.slice(0, 10));
    }
  }
  // Easter Sunday and its like never take away a target.
  const series = [...byRule.values()].filter(({ dates }) => !dates.every(isSunday));
  return series.map((values) => ['publicHoliday', values]);
}

/** The canton's public holidays, or without one the national ones. Each list is worked out once. */
export function starterHolidays(canton?: Canton): Promise<Starter[]> {
  return getOrInsert(lists, canton, () => listHolidays(canton));
}
