import type { Change, Entity, Reference, RuleContext } from './entity';
import { sameValue } from './parse';
import type { Problem } from './problem';
import { referrersOf } from './registry';
import type { EntityName, StoredRecord } from './types';

export interface Target {
  entity: EntityName;
  record: StoredRecord;
}

/** Why this person may not make this change, whatever others did meanwhile. */
export async function findRefusal(
  entity: Entity,
  change: Change<StoredRecord>,
  context: RuleContext,
): Promise<Problem | undefined> {
  const { before, after } = change;
  const moved = before && entity.fixed?.find((field) => !sameValue(before[field], after[field]));
  return (await entity.permit(change, context)) ?? (moved ? { code: 'immutable', field: moved } : undefined);
}

/** Why the record would not be sound after this change. */
export async function findFlaw(
  entity: Entity,
  change: Change<StoredRecord>,
  context: RuleContext,
): Promise<Problem | undefined> {
  if (change.op === 'delete' && (await isInUse(entity.name, change.after.id, context))) return { code: 'in_use' };
  return entity.check?.(change, context);
}

async function isInUse(name: EntityName, id: string, context: RuleContext): Promise<boolean> {
  for (const { entity, field } of referrersOf(name, 'uses')) {
    if (await context.has(entity.name, field as 'id', id)) return true;
  }
  return false;
}

/** The id that a change newly puts into a reference or file field. All count as new when a record comes back. */
export function newValueOf(field: string, { before, after }: Change<StoredRecord>): string | undefined {
  const value = after[field];
  if (typeof value !== 'string') return undefined;
  return !before || before[field] !== value || (before.deleted && !after.deleted) ? value : undefined;
}

export async function resolve(reference: Reference, id: string, context: RuleContext): Promise<Target | undefined> {
  for (const entity of reference.to) {
    const record = await context.get(entity, id);
    if (record) return { entity, record: record as StoredRecord };
  }
  return undefined;
}
