import { z } from 'zod';
import { toInstant } from '../calendar/zone';
import { MANAGERS, only } from '../records/audience';
import { defineEntity, uses, type Entity, type RuleContext } from '../records/entity';
import { instant, isDate, text } from '../records/fields';
import { isManager, isOwnerOrManager } from '../records/permissions';
import { FORBIDDEN } from '../records/problem';
import type { RecordWith, StoredRecord } from '../records/types';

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

/** All that belongs to a person's month, of whichever type. */
export function contentsOf(
  month: Pick<Month, 'id' | 'userId' | 'yearMonth'>,
  context: RuleContext,
): { entity: Entity; record: StoredRecord }[] {
  return context.entities.flatMap((entity) =>
    (entity.inMonths?.findIn(month, context) ?? []).map((record) => ({ entity, record })),
  );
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
  keepsHistory: true,
  derive({ after }) {
    Object.assign(after, splitMonthId(after.id));
  },
  complete({ before, after, given }, { now }) {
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
  checkStep({ before, after }, context) {
    const from = before?.state ?? 'open';
    if (after.state === from) return undefined;
    if (!STEPS[from].includes(after.state)) return { code: 'month_transition', field: 'state' };
    if (after.state !== 'submitted') return undefined;
    const unfinished = contentsOf(after, context).find(({ entity, record }) => entity.inMonths?.isUnfinished?.(record));
    return unfinished && { code: 'month_unfinished', otherId: unfinished.record.id };
  },
  waitsFor: (month, context) =>
    month.state === 'submitted'
      ? contentsOf(month, context).map(({ entity, record }) => ({ entity: entity.name, id: record.id }))
      : [],
});
