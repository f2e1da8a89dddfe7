import { z } from 'zod';
import { dateIn } from '../calendar/zone';
import { MANAGERS, only } from '../records/audience';
import { defineEntity } from '../records/entity';
import { date, listOf, name } from '../records/fields';
import { sameValue } from '../records/parse';
import { managersOnly } from '../records/permissions';
import { FORBIDDEN } from '../records/problem';
import type { RecordWith } from '../records/types';
import { datedTarget, isInOrder, weeklyHours, withWeeklyTarget } from './weekly-target';

export const ROLES = ['worker', 'manager'] as const;

const fields = {
  name,
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(320)
    .regex(z.regexes.unicodeEmail)
    .regex(/^\P{Cc}+$/u)
    .nullish(),
  role: z.enum(ROLES),
  weeklyTargetHours: weeklyHours.default(42),
  /** Each target with its first day, once there has been a change. The last one is `weeklyTargetHours`. */
  weeklyTargets: listOf(datedTarget).refine(isInOrder).nullish(),
  holidayDaysPerYear: z.number().min(0).max(366).default(25),
  startDate: date.nullish(),
  leavingDate: date.nullish(),
  active: z.boolean().default(true),
};

export type User = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    user: User;
  }
}

const manages = (user: User | undefined): boolean => user?.role === 'manager' && user.active;

export const user = defineEntity('user', {
  fields,
  together: [
    ['startDate', 'leavingDate'],
    ['weeklyTargetHours', 'weeklyTargets'],
  ],
  essential: true,
  sortName: (user) => user.name,
  readers: (user) => only(user.id, MANAGERS),
  publicFields: ['name', 'role', 'active'],
  /** A new target that comes without a date holds from today. */
  derive({ before, after, offer }, { now, timeZone }) {
    const dated = after.weeklyTargets?.at(-1);
    if (dated && !sameValue(after.weeklyTargets, before?.weeklyTargets)) after.weeklyTargetHours = dated.hours;
    else if (before && !offer) {
      after.weeklyTargets =
        before.weeklyTargetHours === after.weeklyTargetHours
          ? before.weeklyTargets
          : withWeeklyTarget(before, after.weeklyTargetHours, dateIn(now, timeZone));
    }
  },
  permit: (change, context) => (change.op === 'delete' ? FORBIDDEN : managersOnly(change, context)),
  async check({ before, after }, context) {
    if (after.id === MANAGERS) return { code: 'invalid', field: 'id' };
    if (after.startDate && after.leavingDate && after.leavingDate < after.startDate) {
      return { code: 'end_before_start', field: 'leavingDate' };
    }
    if (after.email && after.email !== before?.email) {
      const namesakes = await context.find('user', 'email', after.email);
      const taken =
        namesakes.some(({ id }) => id !== after.id) || (await context.isEmailTaken?.(after.email, after.id));
      if (taken) return { code: 'email_taken', field: 'email' };
    }
    if (manages(before) && !manages(after)) {
      const managers = await context.find('user', 'role', 'manager');
      if (!managers.some((other) => other.id !== after.id && other.active)) return { code: 'last_manager' };
    }
    return undefined;
  },
});
