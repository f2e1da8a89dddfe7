import { projectTotalId, type ProjectTotal } from '@forestry/core/projects/project-total';
import type { Reader } from '../local/reader';
import { readTotal } from '../local/totals';

export type ProjectWork = Pick<ProjectTotal, 'workedMs' | 'cost' | 'usageCost'>;

/** A project's time and cost over all people, this device's unsent entries included. */
export async function readProjectWork(read: Reader, projectId: string): Promise<ProjectWork> {
  const { workedMs = 0, cost = 0, usageCost } = await readTotal(read, 'projectTotal', projectTotalId(projectId));
  return { workedMs, cost, usageCost };
}
