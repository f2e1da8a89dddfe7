import { trashStart } from '@forestry/core/records/trash';
import type { Query } from '../local/query';
import type { Local, Reader } from '../local/reader';

export const TRASHED_ENTITIES = ['address', 'task', 'document'] as const;
export type TrashedEntity = (typeof TRASHED_ENTITIES)[number];

interface TrashQuery {
  search?: string;
  now: number;
  limit: number;
}

/** Nobody deleted the occurrence that an undone tick took back, and restoring it would double its series. */
async function withoutTakenBack(read: Reader, query: Query<'task'>): Promise<string[]> {
  const deleted = await read.pluck('task', ['id', 'previousId'], query);
  const where = { id: { in: deleted.flatMap(({ previousId }) => previousId ?? []) } };
  const previous = await read.pluck('task', ['id', 'done'], { where });
  const reopened = new Set(previous.filter(({ done }) => !done).map(({ id }) => id));
  return deleted.filter(({ previousId }) => !previousId || !reopened.has(previousId)).map(({ id }) => id);
}

/** What can still be restored, the last to be deleted first. */
export async function listTrash(
  read: Reader,
  entity: TrashedEntity,
  { search, now, limit }: TrashQuery,
): Promise<Local<TrashedEntity>[]> {
  const where = { deletedAt: { gt: trashStart(now) } };
  const query = { deleted: true, where, search, orderBy: ['-deletedAt', 'id'] } as const;
  if (entity !== 'task') return read.list(entity, { ...query, limit });
  const ids = (await withoutTakenBack(read, query)).slice(0, limit);
  return read.list(entity, { ...query, where: { id: { in: ids } } });
}
