import { MINUTE_MS, monthIn, toInstant } from '@forestry/core/calendar/zone';
import { monthIdOf } from '@forestry/core/time/month';
import { MAX_ENTRY_MS } from '@forestry/core/time/span';
import type { Reader } from '../local/reader';

/**
 * A timer that stopped at 12:00:40 reads 12:00, so work that is typed as starting at 12:00 starts where that one ended.
 * Returns the instant that a typed start stands for. `id` is the entry's own, if it has one.
 */
export async function touchingStart(
  read: Reader,
  { id, userId, start }: { id?: string; userId: string; start: string },
  timeZone: string,
): Promise<string> {
  const ms = Date.parse(start);
  const months = [toInstant(ms - MAX_ENTRY_MS), start].map((near) => monthIdOf(userId, monthIn(near, timeZone)));
  const minuteEnd = toInstant(ms - (ms % MINUTE_MS) + MINUTE_MS);
  const where = { id: { not: id }, monthId: { in: months }, end: { gt: start, lt: minuteEnd } };
  const [earlier] = await read.pluck('timeEntry', ['end'], { where, orderBy: ['-end'], limit: 1 });
  return earlier?.end ?? start;
}
