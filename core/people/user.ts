import { z } from 'zod';
import { dateIn } from '../calendar/zone';
import { MANAGERS, only } from '../records/audience';
import { defineEntity, type Change } from '../records/entity';
import { date, name } from '../records/fields';
import { sameValue } from '../records/parse';
import { managersOnly } from '../records/permissions';
import { FORBIDDEN } from '../records/problem';
import type { RecordWith } from '../records/types';
import { checkTermsAgainstApproved } from '../time/approved-months';
import { HISTORY_OF, historyField, historyWith, TERM_VALUES, type Term } from './terms';

export const ROLES = ['worker', 'manager'] as const;

const fields = {
  name,
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(320)
    .regex(z.regexes.unicodeEmail)
    .regex(/^[^\p{Cc}\p{Cs}]+$/u)
    .nullish(),
  role: z.enum(ROLES),
  weeklyTargetHours: TERM_VALUES.weeklyTargetHours.default(42),
  /** Each target with its first day, once there has been a change. The last one is `weeklyTargetHours`. */
  weeklyTargets: historyField('weeklyTargetHours'),
  holidayDaysPerYear: TERM_VALUES.holidayDaysPerYear.default(25),
  /** The same for the holiday days. A year has those of its last day. */
  holidayAllowances: historyField('holidayDaysPerYear'),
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

/** Keeps a term and its history in step, whichever of the two was written. */
function deriveTerm({ before, after }: Change<User>, term: Term, from: string): void {
  const history = HISTORY_OF[term];
  const last = after[history]?.at(-1);
  if (last && !sameValue(after[history], before?.[history])) after[term] = last.value;
  else if (before) {
    after[history] = before[term] === after[term] ? before[history] : historyWith(before, term, after[term], from);
  }
}

export const user = defineEntity('user', {
  fields,
  together: [
    ['startDate', 'leavingDate'],
    ['weeklyTargetHours', 'weeklyTargets'],
    ['holidayDaysPerYear', 'holidayAllowances'],
  ],
  essential: true,
  keepsHistory: true,
  sortName: (user) => user.name,
  readers: (user) => only(user.id, MANAGERS),
  publicFields: ['name', 'role', 'active'],
  /** A new target that comes without a date holds from today, and new holiday days from this year. */
  complete(change, { now, timeZone }) {
    const today = dateIn(now, timeZone);
    deriveTerm(change, 'weeklyTargetHours', today);
    deriveTerm(change, 'holidayDaysPerYear', `${today.slice(0, 4)}-01-01`);
  },
  permit: (change, context) => (change.op === 'delete' ? FORBIDDEN : managersOnly(change, context)),
  checkStep: checkTermsAgainstApproved,
  check({ before, after }, context) {
    if (after.id === MANAGERS) return { code: 'invalid', field: 'id' };
    if (after.startDate && after.leavingDate && after.leavingDate < after.startDate) {
      return { code: 'end_before_start', field: 'leavingDate' };
    }
    if (after.email && after.email !== before?.email) {
      const namesakes = context.find('user', 'email', after.email);
      const taken = namesakes.some(({ id }) => id !== after.id) || context.isEmailTaken?.(after.email, after.id);
      if (taken) return { code: 'email_taken', field: 'email' };
    }
    if (manages(before) && !manages(after)) {
      const managers = context.find('user', 'role', 'manager');
      if (!managers.some((other) => other.id !== after.id && other.active)) return { code: 'last_manager' };
    }
    return undefined;
  },
});
