import { z } from 'zod';
import { toInstant } from '../calendar/zone';
import { MANAGERS, only } from '../records/audience';
import { defineEntity, uses, type Change, type RuleContext } from '../records/entity';
import { instant, isDate, text } from '../records/fields';
import { isManager, isOwnerOrManager } from '../records/permissions';
import { FORBIDDEN, type Problem } from '../records/problem';
import type { RecordRef, RecordWith } from '../records/types';

export const MONTH_STATES = ['open', 'submitted', 'approved', 'returned'] as const;
export type MonthState = (typeof MONTH_STATES)[number];

/** A manager may return an approved month, so that late work can still be booked. */
const STEPS: Record<MonthState, readonly MonthState[]> = {
  open: ['submitted'],
  submitted: ['approved', 'returned'],
  approved: ['returned'],
  returned: ['submitted'],
};

const fields = { state: z.enum(MONTH_STATES), reviewerComment: text.nullish(), submittedAt: instant.nullish() };

export type Month = RecordWith<typeof fields, { userId: string; yearMonth: string }>;
declare module '../records/types' {
  interface Records {
    month: Month;
  }
}

export const monthIdOf = (userId: string, month: string): string => `${userId}:${month}`;
export const splitMonthId = (id: string): Pick<Month, 'userId' | 'yearMonth'> => ({
  userId: id.slice(0, -':YYYY-MM'.length),
  yearMonth: id.slice(-'YYYY-MM'.length),
});
export const isLocked = (state: MonthState | undefined): boolean => state === 'submitted' || state === 'approved';

/** A submission waits on its device for a flagged record, so it must not stand in the way of that record's fix. */
export const waitsForFix = (month: SyncMarked | undefined, record: SyncMarked | undefined): boolean =>
  month?.syncState === 'pending' && record?.syncState === 'conflict';

/** What a device finds says how far it has been sent. */
type SyncMarked = { id: string; syncState?: string };

async function isFix(monthId: string, { entity, id }: RecordRef, context: RuleContext): Promise<boolean> {
  if (context.side === 'server') return false;
  return waitsForFix((await context.find('month', 'id', monthId))[0], (await context.find(entity, 'id', id))[0]);
}

/** Time and absences are written by their owner or a manager, while each month that they touch is open. */
export async function permitInMonths(
  entity: 'timeEntry' | 'absence',
  { after, offer }: Change<{ id: string; userId: string }>,
  monthIds: readonly string[],
  context: RuleContext,
): Promise<Problem | undefined> {
  if (!isOwnerOrManager(after.userId, context.actor)) return FORBIDDEN;
  // After a restore a month may come back before its entries. A manager could reopen it anyway.
  if (offer && isManager(context.actor)) return undefined;
  for (const id of monthIds) {
    if (isLocked((await context.get('month', id))?.state) && !(await isFix(id, { entity, id: after.id }, context))) {
      return { code: 'month_locked', otherId: id };
    }
  }
  return undefined;
}

export const month = defineEntity('month', {
  fields,
  together: [['state', 'submittedAt']],
  incidental: ['submittedAt'],
  stepwise: ['state'],
  serverOrder: true,
  implicit: () => ({ state: 'open' as const }),
  refs: { userId: uses('user') },
  indexes: [['yearMonth'], ['state', 'userId']],
  essential: true,
  readers: (month) => only(month.userId, MANAGERS),
  derive({ before, after, given }, { now }) {
    Object.assign(after, splitMonthId(after.id));
    if (after.state === 'submitted' && before?.state !== 'submitted' && !given.submittedAt) {
      after.submittedAt = toInstant(now);
    }
  },
  permit({ op, before, after }, { actor }) {
    if (after.id !== monthIdOf(after.userId, after.yearMonth) || !isDate(`${after.yearMonth}-01`)) {
      return { code: 'invalid', field: 'id' };
    }
    if (op === 'delete' || !isOwnerOrManager(after.userId, actor)) return FORBIDDEN;
    const decides = after.state !== before?.state && (after.state === 'approved' || after.state === 'returned');
    const comments = (after.reviewerComment ?? '') !== (before?.reviewerComment ?? '');
    return (decides || comments) && !isManager(actor) ? FORBIDDEN : undefined;
  },
  async check({ before, after, offer }, context) {
    const from = before?.state ?? 'open';
    if (after.state === from || (offer && isManager(context.actor))) return undefined;
    if (!STEPS[from].includes(after.state)) return { code: 'month_transition', field: 'state' };
    if (after.state !== 'submitted') return undefined;
    const unfinished = (await context.find('timeEntry', 'monthId', after.id)).find((entry) => !entry.end);
    return unfinished && { code: 'month_unfinished', otherId: unfinished.id };
  },
  async waitsFor(month, context) {
    const entries = await context.find('timeEntry', 'monthId', month.id);
    const absences = (await context.find('absence', 'userId', month.userId)).filter(
      ({ from, to }) => from.slice(0, 7) <= month.yearMonth && month.yearMonth <= to.slice(0, 7),
    );
    return [
      ...entries.map(({ id }) => ({ entity: 'timeEntry' as const, id })),
      ...absences.map(({ id }) => ({ entity: 'absence' as const, id })),
    ];
  },
});
