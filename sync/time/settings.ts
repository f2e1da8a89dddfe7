import { RuleError } from '@forestry/core/records/problem';
import { wholeMinutes } from '@forestry/core/time/minutes';
import { openingBalanceId, type OpeningBalance } from '@forestry/core/time/opening-balance';
import { yearOf } from '@forestry/core/calendar/dates';
import { HOLIDAY_YEARS, type PublicHoliday } from '@forestry/core/time/public-holiday';
import type { Balances } from '@forestry/core/time/time-account';
import { dateIn, instantAt } from '@forestry/core/calendar/zone';
import type { CostCentre } from '@forestry/core/time/cost-centre';
import { rateOn } from '@forestry/core/time/rates';
import { TIME_SETTINGS_ID, type TimeSettings } from '@forestry/core/time/time-settings';
import type { Engine } from '../engine';
import type { Writer } from '../local/writer';
import { isDate } from '@forestry/core/records/fields';

/** Makes last year's closing balances the opening ones of `year`, which follow them from then on. */
export function carryOver(engine: Engine, userId: string, year: number, closing: Balances): Promise<OpeningBalance> {
  return engine.create('openingBalance', {
    id: openingBalanceId(userId, year),
    flexitimeMinutes: wholeMinutes(closing.flexitimeMinutes),
    holidayDays: closing.holidayDaysLeft,
    carriedOver: true,
  });
}

export const setWorkingTimeChecks = (engine: Engine, workingTimeChecks: boolean): Promise<TimeSettings> =>
  engine.update('timeSettings', TIME_SETTINGS_ID, { workingTimeChecks });

/** Gives a cost centre's entries from that day on the rate now in force. Typed rates and approved months stay. */
export async function repriceEntries(writer: Writer, centre: CostCentre, from: string): Promise<void> {
  const { read, context } = writer;
  const { timeZone } = context;
  const where = { costCentreId: centre.id, start: { gte: instantAt(from, '00:00', timeZone) } };
  const entries = await read.pluck('timeEntry', ['id', 'userId', 'monthId', 'start', 'rate', 'standardRate'], {
    where,
  });
  const approved = new Set((await read.pluck('month', ['id'], { where: { state: 'approved' } })).map(({ id }) => id));
  const categoryOf = new Map((await read.list('user')).map(({ id, staffCategory }) => [id, staffCategory]));
  for (const { id, userId, monthId, start, rate, standardRate } of entries) {
    const inForce = rateOn(centre, dateIn(start, timeZone), categoryOf.get(userId));
    if (approved.has(monthId) || rate !== standardRate || rate === inForce) continue;
    await writer.update('timeEntry', id, { rate: inForce, standardRate: inForce });
  }
}

/** A public holiday in one year. */
export interface Occurrence {
  id: string;
  date: string;
}

export interface HolidayInput extends Pick<PublicHoliday, 'name' | 'translations' | 'halfDay'> {
  date: string;
  /** The change holds for all later years too. Earlier years never change. */
  onward: boolean;
}

function sameDayOnward(date: string): string[] {
  const years = Math.max(1, HOLIDAY_YEARS.last + 1 - yearOf(date));
  const dates = Array.from({ length: years }, (_, index) => `${yearOf(date) + index}${date.slice(4)}`);
  return dates.filter((day) => isDate(day));
}

/** The dates of a holiday that a change takes out of its record, and those that it leaves. */
async function splitDates(
  writer: Writer,
  { id, date }: Occurrence,
  onward: boolean,
): Promise<Record<'taken' | 'left', string[]>> {
  const { dates = [] } = (await writer.get('publicHoliday', id)) ?? {};
  const taken = dates.filter((day) => (onward ? day >= date : day === date));
  return { taken, left: dates.filter((day) => !taken.includes(day)) };
}

async function takeOut(writer: Writer, occurrence: Occurrence, onward: boolean): Promise<void> {
  const { id } = occurrence;
  const { left } = await splitDates(writer, occurrence, onward);
  await (left.length > 0 ? writer.update('publicHoliday', id, { dates: left }) : writer.remove('publicHoliday', id));
}

/** Adds a holiday, or changes an `earlier` one. One that moves with Easter goes on doing so unless its date is changed. */
export function saveHoliday(
  engine: Engine,
  { date, onward, ...fields }: HolidayInput,
  earlier?: Occurrence,
): Promise<void> {
  return engine.write(async (writer) => {
    if (!date || date < `${HOLIDAY_YEARS.first}` || !isDate(date)) {
      throw new RuleError([{ code: date ? 'invalid' : 'required', field: 'date' }]);
    }
    const taken = earlier ? (await splitDates(writer, earlier, onward)).taken : [];
    const dates = taken.includes(date) && earlier?.date === date ? taken : onward ? sameDayOnward(date) : [date];
    // The new record comes first, so that a day that is only renamed is never without its holiday.
    await writer.create('publicHoliday', { ...fields, dates });
    if (earlier) await takeOut(writer, earlier, onward);
  });
}

export async function removeHoliday(engine: Engine, occurrence: Occurrence, onward: boolean): Promise<void> {
  await engine.write((writer) => takeOut(writer, occurrence, onward));
}
