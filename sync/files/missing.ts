import type { Device } from '../device';

/** Asks which files the server has lost, and queues those that this device holds. Until they are back, they stay here. */
export async function resendMissingFiles({ api, database }: Device, signal?: AbortSignal): Promise<void> {
  const keys = await api.missingFiles({ signal });
  if (keys.length === 0) return;
  await database.write(async (transaction) => {
    const queued = await transaction.all(
      `UPDATE files SET state = 'waiting', sent = 0
       WHERE state IN ('stored', 'draft') AND key IN (SELECT value FROM json_each(?)) RETURNING key`,
      [JSON.stringify(keys)],
    );
    if (queued.length > 0) transaction.touch('files', 'outbox');
  });
}
