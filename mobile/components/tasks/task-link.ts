import type { Reader } from '@forestry/sync/local/reader';

/** The record whose tasks are meant. */
export type TaskLink = {
  projectId?: string;
  addressId?: string;
  stackId?: string;
  siteId?: string;
};

/** A site and a stack lie in a project, which their new tasks take. */
export async function projectOfLink(
  read: Reader,
  { projectId, siteId, stackId }: TaskLink,
): Promise<string | undefined> {
  if (projectId) return projectId;
  if (siteId) return (await read.get('site', siteId))?.projectId;
  const stack = stackId ? await read.get('logStack', stackId) : undefined;
  return stack && (await read.get('woodList', stack.woodListId))?.projectId;
}
