import { trashStart } from '@forestry/core/records/trash';
import type { Query } from '../local/query';
import type { Local, Reader } from '../local/reader';

export const TRASHED_ENTITIES = ['address', 'task', 'document'] as const;
export type TrashedEntity = (typeof TRASHED_ENTITIES)[number];

interface TrashQuery {
  search?: string;
  now: number;
}

/** Nobody deleted the occurrence that an undone tick took back, and restoring it would double its series. */
async function withoutTakenBack(read: Reader, query: Query<'task'>): Promise<string[]> {
  const deleted = await read.pluck('task', ['id', 'previousId'], query);
  const where = { id: { in: deleted.flatMap(({ previousId }) => previousId ?? []) } };
  const previous = await read.pluck('task', ['id', 'done'], { where });
  const reopened = new Set(previous.filter(({ done }) => !done).map(({ id }) => id));
  return deleted.filter(({ previousId }) => !previousId || !reopened.has(previousId)).map(({ id }) => id);
}

const NEWEST_FIRST = ['-deletedAt', 'id'] as const;

/** What can still be restored, the last to be deleted first. */
export async function listTrashIds(
  read: Reader,
  entity: TrashedEntity,
  { search, now }: TrashQuery,
): Promise<string[]> {
  const query = { deleted: true, where: { deletedAt: { gt: trashStart(now) } }, search, orderBy: NEWEST_FIRST };
  if (entity === 'task') return withoutTakenBack(read, query);
  return (await read.pluck(entity, ['id'], query)).map(({ id }) => id);
}

export async function listTrash(
  read: Reader,
  entity: TrashedEntity,
  query: TrashQuery & { limit: number },
): Promise<Local<TrashedEntity>[]> {
  const ids = (await listTrashIds(read, entity, query)).slice(0, query.limit);
  return read.list(entity, { deleted: true, where: { id: { in: ids } }, orderBy: NEWEST_FIRST });
}
