import type { Entity } from '../records/entity';
import type { RecordBase, Stamps } from '../records/types';

/** The group that stands for every group not written since the record was made. */
export const CREATION = '*';
/** Being deleted is merged like a field. */
export const DELETION = 'deleted';

export const stampsOf = (record: Pick<RecordBase, 'stamps' | 'updatedAt'>): Stamps =>
  record.stamps ?? { [CREATION]: Date.parse(record.updatedAt) };

export const stampIn = (stamps: Stamps, group: string): number => stamps[group] ?? stamps[CREATION] ?? 0;

/** The fields of a group. Those of the creation are all fields. */
export function fieldsOf(entity: Entity, group: string): string[] {
  if (group === DELETION) return [DELETION];
  return [...entity.groupOf].filter(([, of]) => of === group || group === CREATION).map(([field]) => field);
}

export function groupsOf(entity: Entity, fields: readonly string[]): string[] {
  return [...new Set(fields.map((field) => entity.groupOf.get(field)))].filter((group) => group !== undefined);
}
