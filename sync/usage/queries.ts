import type { Resource } from '@forestry/core/usage/resource';
import { findTwinUsages } from '@forestry/core/usage/twins';
import type { Filter, Local, Reader, Writer } from '../records';

export interface NamedUsage extends Local<'usage'> {
  projectName: string;
  resource: Resource | undefined;
  recorderName: string | undefined;
  /** Someone else booked the same for this person, project and day. */
  hasTwin: boolean;
}

/** Bookings by day, with the names that their rows show. A filter on `monthId` or `projectId` uses an index. */
export async function readUsages(read: Reader, where: Filter<'usage'>['where']): Promise<NamedUsage[]> {
  const usages = await read.list('usage', { where, orderBy: ['date', 'createdAt'] });
  if (usages.length === 0) return [];
  const named = (field: 'projectId' | 'resourceId' | 'recordedBy'): { where: { id: { in: string[] } } } => ({
    where: { id: { in: [...new Set(usages.flatMap((usage) => usage[field] ?? []))] } },
  });
  const [projects, resources, users] = await Promise.all([
    read.pluck('project', ['id', 'name'], named('projectId')),
    read.list('resource', named('resourceId')),
    read.pluck('user', ['id', 'name'], named('recordedBy')),
  ]);
  const twins = findTwinUsages(usages);
  return usages.map((usage) => ({
    ...usage,
    projectName: projects.find(({ id }) => id === usage.projectId)?.name ?? '',
    resource: resources.find(({ id }) => id === usage.resourceId),
    recorderName: users.find(({ id }) => id === usage.recordedBy)?.name,
    hasTwin: twins.has(usage.id),
  }));
}

const RECENT_KEY = 'recent:resources';
const RECENT_COUNT = 8;

export async function rememberResource(writer: Writer, id: string): Promise<void> {
  const recent = (await writer.read.kept<string[]>(RECENT_KEY)) ?? [];
  await writer.keep(RECENT_KEY, [...new Set([id, ...recent])].slice(0, RECENT_COUNT));
}

/** The ones last booked on this device come first, and the rest from A to Z. */
export async function readResources(read: Reader): Promise<Resource[]> {
  const recent = (await read.kept<string[]>(RECENT_KEY)) ?? [];
  const all = await read.list('resource', { orderBy: ['sortName'] });
  const place = ({ id }: Resource): number => (recent.includes(id) ? recent.indexOf(id) : RECENT_COUNT);
  return all.sort((a, b) => place(a) - place(b));
}
