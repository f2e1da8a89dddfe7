import { DAY_MS, toInstant } from '../calendar/zone';
import { LIMITS } from '../wire/limits';

/** What was deleted after this instant is still in the trash. */
export const trashStart = (now: number): string => toInstant(now - LIMITS.trashDays * DAY_MS);

/** For how many more days, the current one included, a deleted record can be restored. */
export function trashDaysLeft(deletedAt: string, now: number): number {
  const daysGone = Math.max(0, Math.floor((now - Date.parse(deletedAt)) / DAY_MS));
  return Math.max(0, LIMITS.trashDays - daysGone);
}
