import { z } from 'zod';
import { date } from '../records/fields';

export const weeklyHours = z.number().min(0).max(80);

/** The first of a person's targets has no date: it holds for all earlier time. */
export const datedTarget = z.object({ from: date.nullish(), hours: weeklyHours });
export type DatedTarget = z.output<typeof datedTarget>;

interface Targeted {
  weeklyTargetHours: number;
  weeklyTargets?: readonly DatedTarget[] | null;
}

export function weeklyHoursOn({ weeklyTargetHours, weeklyTargets }: Targeted, day: string): number {
  const begun = weeklyTargets?.filter(({ from }) => !from || from <= day);
  return (begun?.at(-1) ?? weeklyTargets?.[0])?.hours ?? weeklyTargetHours;
}

/** A person's targets once `hours` holds from that day on. It replaces the changes that were dated later. */
export function withWeeklyTarget(user: Targeted, hours: number, from: string): DatedTarget[] {
  const targets = user.weeklyTargets?.length ? user.weeklyTargets : [{ hours: user.weeklyTargetHours }];
  const earlier = targets.filter((target) => !target.from || target.from < from);
  return earlier.at(-1)?.hours === hours ? earlier : [...earlier, { from, hours }];
}

export const isInOrder = (targets: readonly DatedTarget[]): boolean =>
  targets.slice(1).every(({ from }, index) => !!from && from > (targets[index]!.from ?? ''));
