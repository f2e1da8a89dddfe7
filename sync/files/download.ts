import { DAY_MS } from '@forestry/core/calendar/zone';
import { LIMITS } from '@forestry/core/wire/limits';
import { ApiError, PIECE_BYTES } from '../api/api';
import type { Device } from '../device';
import { readKept, writeKept } from '../local/kept';
import { isNamedSql } from './in-use';
import { Paused } from './paused';

const NOTE = 'download:';
const PARTIAL_DAYS = 7;

/** The note of a download that has begun. Its pieces are in the file store, so they outlive a restart. */
interface Begun {
  size: number;
  at: number;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Asked before each piece. */
  mayGoOn(): boolean;
}

const pieceName = (key: string, start: number): string => `${key}.${start / PIECE_BYTES}`;

/** Fetches the pieces that are not here yet, and returns the file once it matches its hash. */
export async function downloadInPieces(device: Device, key: string, options: DownloadOptions): Promise<Uint8Array> {
  const { api, clock, database, fileStore, status } = device;
  const matches = async (bytes: Uint8Array): Promise<boolean> => (await fileStore.digest(bytes)) === key;
  let size = (await readKept<Begun>(database, NOTE + key))?.size;
  for (let start = 0; start < (size ?? 1); start += PIECE_BYTES) {
    if (size && (await fileStore.has(pieceName(key, start)))) continue;
    if (!options.mayGoOn()) throw new Paused();
    const onProgress = (bytes: number): void => status.setTransfer(key, start + bytes);
    const piece = await api.download(key, start, { signal: options.signal, onProgress });
    if (piece.size === undefined || piece.size <= PIECE_BYTES) {
      if (await matches(piece.bytes)) return piece.bytes;
      throw new ApiError('network', 'file_corrupt');
    }
    const fits = piece.size <= LIMITS.fileBytes && piece.bytes.length === Math.min(PIECE_BYTES, piece.size - start);
    if (!fits) throw new ApiError('network', 'file_corrupt');
    if (!size) {
      const begun: Begun = { size: (size = piece.size), at: clock.now() };
      await database.write((transaction) => writeKept(transaction, NOTE + key, begun));
    }
    await fileStore.write(pieceName(key, start), piece.bytes);
  }
  const whole = new Uint8Array(size!);
  for (let start = 0; start < size!; start += PIECE_BYTES)
    whole.set(await fileStore.read(pieceName(key, start)), start);
  if (await matches(whole)) return whole;
  await dropPieces(device, key);
  throw new ApiError('network', 'file_corrupt');
}

export async function dropPieces({ database, fileStore }: Device, key: string): Promise<void> {
  const begun = await readKept<Begun>(database, NOTE + key);
  if (!begun) return;
  for (let start = 0; start < begun.size; start += PIECE_BYTES) await fileStore.remove(pieceName(key, start));
  await database.write((transaction) => writeKept(transaction, NOTE + key, undefined));
}

/** The keys of the downloads that began before that time, or whose file this user may no longer see. */
export async function findAbandoned(
  { database, clock }: Device,
  before = clock.now() - PARTIAL_DAYS * DAY_MS,
): Promise<string[]> {
  const rows = await database.all<{ key: string }>(
    `SELECT key FROM (SELECT substr(key, ${NOTE.length + 1}) AS key, value ->> 'at' AS at FROM kept WHERE key GLOB '${NOTE}*') begun
     WHERE at < ? OR NOT ${isNamedSql('begun.key')}`,
    [before],
  );
  return rows.map(({ key }) => key);
}
