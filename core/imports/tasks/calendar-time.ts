import ICAL from 'ical.js';
import { dateIn, instantAt, timeIn } from '../../calendar/zone';
import { parameterOf, type Property } from '../content-lines';
import { calendarDate, type Moment } from '../tables/typed-date';

const VALUE = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d)(?::?\d\d)?(Z)?)?$/i;

/** Looking up a zone is slow, and no real file has more. */
const MAX_ZONES = 100;
const MAX_ZONE_RULES = 30;

export interface CalendarMoment extends Moment {
  /** The date as the file has it, before it was moved into the company's zone. */
  writtenDate: string;
}

/** Turns a wall-clock time into an instant. */
type Zone = (date: string, time: string) => string | number;

/** A zone by its usual name, also after a prefix such as `/mozilla.org/20050126_1/`. */
function namedZone(id: string): Zone | undefined {
  for (const name of [id, id.split('/').slice(-2).join('/')]) {
    try {
      dateIn(0, name);
      return (date, time) => instantAt(date, time, name);
    } catch {
      // `Intl` does not know it.
    }
  }
  return undefined;
}

/** The file's own descriptions of zones, by their ids. */
function descriptionsIn(text: string): Map<string | undefined, string> {
  const blocks = text.split(/^BEGIN:VTIMEZONE$/m).slice(1);
  const bodies = blocks.map((block) => block.split(/^END:VTIMEZONE$/m)[0]!);
  return new Map(bodies.map((body) => [/^TZID:(.*)/m.exec(body.replace(/\n[ \t]|\\/g, ''))?.[1], body]));
}

/** A zone's rule comes round once a year. Any other could keep the library busy for hours. */
const isOnceAYear = (rule: string): boolean => /FREQ=YEARLY/i.test(rule) && !/BY(?!MONTHDAY)\w+=[^;]*,/i.test(rule);

/** Outlook's "W. Europe Standard Time" is known in no other way than by its description. */
function describedZone(body: string | undefined): Zone | undefined {
  const rules = body?.replace(/\n[ \t]/g, '').match(/^RRULE\b.*/gim) ?? [];
  if (!body || rules.length > MAX_ZONE_RULES || !rules.every(isOnceAYear)) return undefined;
  try {
    const zone = new ICAL.Timezone(ICAL.Component.fromString(`BEGIN:VTIMEZONE${body}END:VTIMEZONE`));
    const toInstant: Zone = (date, time) =>
      Date.parse(`${date}T${time}Z`) - zone.utcOffset(ICAL.Time.fromDateTimeString(`${date}T${time}:00`)) * 1000;
    // The library reads the rules only when it is first asked.
    return toInstant('2000-01-01', '00:00') ? toInstant : undefined;
  } catch {
    return undefined;
  }
}

export type MomentReader = (property: Property) => CalendarMoment | 'bad_date' | 'unknown_zone';

/** Reads the dates of one file into the company's zone. A date alone, or a time without a zone, stays as it is. */
export function momentReader(text: string, timeZone: string): MomentReader {
  const descriptions = descriptionsIn(text);
  const zones = new Map<string, Zone | undefined>();
  return (property) => {
    const [, year, month, day, hours, minutes, utc] = VALUE.exec(property.raw.trim()) ?? [];
    const date = year && calendarDate(year, month, day!);
    if (!date) return 'bad_date';
    const time = hours && `${hours}:${minutes}`;
    const id = utc ? 'UTC' : parameterOf(property, 'TZID');
    if (!time || !id) return { date, time, writtenDate: date };
    if (!zones.has(id) && zones.size < MAX_ZONES) zones.set(id, namedZone(id) ?? describedZone(descriptions.get(id)));
    const instant = zones.get(id)?.(date, time);
    if (instant === undefined) return 'unknown_zone';
    return { date: dateIn(instant, timeZone), time: timeIn(instant, timeZone), writtenDate: date };
  };
}
