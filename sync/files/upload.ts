import type { Problem } from '@forestry/core/records/problem';
import type { EntityName } from '@forestry/core/records/types';
import { LIMITS } from '@forestry/core/wire/limits';
import { ApiError, isRefusedBody, LARGE_FILE_BYTES, type UploadTransfer } from '../api/api';
import type { Device } from '../device';
import type { Files, FileState, Sizes } from './files';
import { Paused } from './paused';

const REFUSED: Problem = { code: 'file_refused' };
const SMALL: Sizes = { over: 0, upTo: LARGE_FILE_BYTES };
const LARGE: Sizes = { over: LARGE_FILE_BYTES, upTo: LIMITS.fileBytes };

/**
 * Sends the waiting files. Each one that arrives releases the items that name it. Small files go first, and also
 * between the pieces of a large one, so that a plan holds up no photo. One that fails holds up no plan either.
 */
export async function uploadFiles(device: Device, files: Files, signal?: AbortSignal): Promise<void> {
  async function sendAll(sizes: Sizes, beforePiece?: () => Promise<void>): Promise<void> {
    while (device.mayMoveFiles()) {
      const [file] = await files.listWaiting(1, sizes);
      if (!file) return;
      await upload(device, file.key, { signal, beforePiece });
    }
  }
  let [small] = await Promise.allSettled([sendAll(SMALL)]);
  await sendAll(LARGE, async () => {
    [small] = await Promise.allSettled([sendAll(SMALL)]);
    if (!device.mayMoveFiles()) throw new Paused();
  });
  if (small.status === 'rejected') throw small.reason;
}

async function upload(device: Device, key: string, transfer: UploadTransfer): Promise<void> {
  const { api, fileStore, status } = device;
  if (!(await fileStore.has(key))) return conclude(device, key, 'refused');
  try {
    const onProgress = (bytes: number): void => status.setTransfer(key, bytes);
    const remoteKey = await api.upload(fileStore, key, { ...transfer, onProgress });
    if (remoteKey !== key) throw new ApiError('network', 'file_corrupt');
    await conclude(device, key, 'stored');
  } catch (error) {
    if (error instanceof Paused) return;
    const refused = isRefusedBody(error) || (await isDamagedHere(device, key, error));
    await conclude(device, key, refused ? 'refused' : 'waiting');
    if (!refused) throw error;
  } finally {
    status.setTransfer(key);
  }
}

/** Bytes that were damaged on the way are worth sending again. Those damaged on this device are not. */
async function isDamagedHere({ fileStore }: Device, key: string, error: unknown): Promise<boolean> {
  if (!(error instanceof ApiError && error.code === 'file_corrupt')) return false;
  return (await fileStore.digest(await fileStore.read(key))) !== key;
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
