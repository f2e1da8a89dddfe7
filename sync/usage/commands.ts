import type { RecordRef } from '@forestry/core/records/types';
import type { ResourceKind } from '@forestry/core/usage/resource';
import type { Usage } from '@forestry/core/usage/usage';
import type { Writer } from '../records';
import { rememberResource } from './queries';

export type PlannedUsage = Pick<Usage, 'projectId' | 'resourceId' | 'date' | 'quantity'> & { kind: ResourceKind };

export async function bookUsages(
  writer: Writer,
  userId: string,
  usages: readonly PlannedUsage[],
): Promise<RecordRef[]> {
  const written: RecordRef[] = [];
  for (const { projectId, resourceId, date, quantity } of usages) {
    const { id } = await writer.create('usage', { userId, projectId, resourceId, date, quantity });
    await rememberResource(writer, resourceId);
    written.push({ entity: 'usage', id });
  }
  return written;
}
