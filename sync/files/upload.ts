import type { Problem } from '@forestry/core/records/problem';
import type { EntityName } from '@forestry/core/records/types';
import { ApiError, isRefusedBody } from '../api/api';
import type { Device } from '../device';
import type { Files, FileState } from './files';

const REFUSED: Problem = { code: 'file_refused' };

/** Sends the waiting files, one at a time. Each one that arrives releases the items that name it. */
export async function uploadFiles(device: Device, files: Files, signal?: AbortSignal): Promise<void> {
  while (device.mayMoveFiles()) {
    const [file] = await files.listWaiting(1);
    if (!file) return;
    await upload(device, file.key, signal);
  }
}

async function upload(device: Device, key: string, signal?: AbortSignal): Promise<void> {
  const { api, fileStore, status } = device;
  if (!(await fileStore.has(key))) return conclude(device, key, 'refused');
  try {
    const remoteKey = await api.upload(fileStore, key, {
      signal,
      onProgress: (bytes) => status.setTransfer(key, bytes),
    });
    if (remoteKey !== key) throw new ApiError('network');
    await conclude(device, key, 'stored');
  } catch (error) {
    await conclude(device, key, isRefusedBody(error) ? 'refused' : 'waiting');
    if (!isRefusedBody(error)) throw error;
  } finally {
    status.setTransfer(key);
  }
}

function conclude({ database }: Device, key: string, state: FileState): Promise<void> {
  return database.write(async (transaction) => {
    await transaction.run('UPDATE files SET state = ?, attempts = attempts + 1 WHERE key = ?', [state, key]);
    transaction.touch('files');
    if (state === 'stored') transaction.touch('outbox');
    if (state !== 'refused') return;
    const flagged = await transaction.all<{ entity: EntityName }>(
      'UPDATE outbox SET problem = ?, retry = 0 WHERE instr(files, ?) RETURNING entity',
      [JSON.stringify(REFUSED), key],
    );
    transaction.touch('outbox', ...flagged.map(({ entity }) => entity));
  });
}
