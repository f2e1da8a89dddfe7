import ICAL from 'ical.js';
import { dateIn, instantAt, timeIn } from '../../calendar/zone';
import { parameterOf, type Property } from '../content-lines';
import { calendarDate, type Moment } from '../tables/typed-date';

const VALUE = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d)(?::?\d\d)?(Z)?)?$/i;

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

/** A zone as the file describes it. Outlook's "W. Europe Standard Time" is known in no other way. */
function describedZone(id: string, text: string): Zone | undefined {
  for (const block of text.split(/^BEGIN:VTIMEZONE$/m).slice(1)) {
    const body = block.split(/^END:VTIMEZONE$/m)[0]!;
    // A zone changes once a year. Any other rule could keep the library busy for hours.
    if (/^RRULE:(?!.*FREQ=YEARLY)|BY(HOUR|MINUTE|SECOND)=\d+,/im.test(body)) continue;
    try {
      const zone = new ICAL.Timezone(ICAL.Component.fromString(`BEGIN:VTIMEZONE${body}END:VTIMEZONE`));
      const toInstant: Zone = (date, time) => {
        const wall = ICAL.Time.fromDateTimeString(`${date}T${time}:00`);
        return Date.parse(`${date}T${time}Z`) - zone.utcOffset(wall) * 1000;
      };
      if (zone.tzid.replace(/\\/g, '') === id && toInstant('2000-01-01', '00:00')) return toInstant;
    } catch {
      // A description that cannot be read leaves the zone unknown.
    }
  }
  return undefined;
}

export type MomentReader = (property: Property) => CalendarMoment | 'bad_date' | 'unknown_zone';

/** Reads the dates of one file into the company's zone. A date alone, or a time without a zone, stays as it is. */
export function momentReader(text: string, timeZone: string): MomentReader {
  const zones = new Map<string, Zone | undefined>();
  return (property) => {
    const [, year, month, day, hours, minutes, utc] = VALUE.exec(property.raw.trim()) ?? [];
    const date = year && calendarDate(year, month, day!);
    if (!date) return 'bad_date';
    const time = hours && `${hours}:${minutes}`;
    const id = utc ? 'UTC' : parameterOf(property, 'TZID');
    if (!time || !id) return { date, time, writtenDate: date };
    if (!zones.has(id)) zones.set(id, namedZone(id) ?? describedZone(id, text));
    const instant = zones.get(id)?.(date, time);
    if (instant === undefined) return 'unknown_zone';
    return { date: dateIn(instant, timeZone), time: timeIn(instant, timeZone), writtenDate: date };
  };
}
