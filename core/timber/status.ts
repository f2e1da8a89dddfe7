import type { Actor } from '../records/types';

export const STACK_STATUSES = ['new', 'measured', 'ready', 'collected', 'delivered'] as const;
export type StackStatus = (typeof STACK_STATUSES)[number];

export const nextStatus = (status: StackStatus): StackStatus | undefined =>
  STACK_STATUSES[STACK_STATUSES.indexOf(status) + 1];

export const previousStatus = (status: StackStatus): StackStatus | undefined =>
  STACK_STATUSES[STACK_STATUSES.indexOf(status) - 1];

/** One step forward for everyone, and one back for a manager. */
export function allowedSteps(status: StackStatus, role: Actor['role']): StackStatus[] {
  return [role === 'manager' ? previousStatus(status) : undefined, nextStatus(status)].filter((step) => !!step);
}

/** The wood has left the forest, and its figures are what the buyer pays for. */
export const isCollected = (status: StackStatus): boolean => status === 'collected' || status === 'delivered';
