import type { Reader } from '../local/reader';

type Link = Partial<Record<'projectId' | 'siteId' | 'stackId' | 'taskId', string>>;

/** The project of a site, a stack or a task, which a task or a document takes when it is added there. */
export async function projectOfLink(
  read: Reader,
  { projectId, siteId, stackId, taskId }: Link,
): Promise<string | undefined> {
  if (projectId) return projectId;
  if (siteId) return (await read.get('site', siteId))?.projectId;
  if (taskId) return (await read.get('task', taskId))?.projectId ?? undefined;
  const stack = stackId ? await read.get('logStack', stackId) : undefined;
  return stack && (await read.get('woodList', stack.woodListId))?.projectId;
}
