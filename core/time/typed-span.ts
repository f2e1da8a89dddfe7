import { plusDays } from '../calendar/dates';
import { dateIn, instantAt, timeIn } from '../calendar/zone';
import type { Span } from './span';

/** An entry's times as a form holds them: a date and two `HH:mm`. */
export interface TypedSpan {
  date: string;
  start: string;
  end?: string | null;
}

export const typedSpanOf = ({ start, end }: Omit<Span, 'id'>, zone: string): TypedSpan => ({
  date: dateIn(start, zone),
  start: timeIn(start, zone),
  end: end && timeIn(end, zone),
});

/** An end before the start is on the next day. A time that is as it was `before` keeps its seconds. */
export function spanOfTyped(
  { date, start, end }: TypedSpan,
  zone: string,
  before?: Omit<Span, 'id'>,
): Omit<Span, 'id'> {
  const was = before && typedSpanOf(before, zone);
  const sameDay = was?.date === date;
  const at = (day: string, clock: string, earlier?: string | null): string =>
    earlier && dateIn(earlier, zone) === day && timeIn(earlier, zone) === clock ? earlier : instantAt(day, clock, zone);
  // In the hour that autumn repeats, an end can read earlier than its start and still be on the same day.
  if (sameDay && was.start === start && was.end === end) return { start: before!.start, end: before!.end };
  return {
    start: at(date, start, before?.start),
    end: end && at(end < start ? plusDays(date, 1) : date, end, before?.end),
  };
}
