import { access } from 'node:fs/promises';
import { LIMITS, MB } from '@forestry/core/wire/limits';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Db } from '../storage/tables';
import type { Writer } from '../sync/write';
import { noteUpload } from './access';
import type { StoredFile } from './media-folder';

/** The status that tus gives to a failed checksum. */
const CHECKSUM_MISMATCH = 460;

export const tooLarge = (): Failure =>
  new Failure(413, 'file_too_large', `A file may have at most ${LIMITS.fileBytes / MB} MB`);

export function checkFileSize(size: number): void {
  if (size > LIMITS.fileBytes) throw tooLarge();
  if (size === 0) throw new Failure(400, 'file_empty', 'The file is empty');
}

/** Stores a file as this writer's upload. With `expectedKey`, other bytes are refused. */
export async function receiveFile(
  storage: Storage,
  writer: Writer,
  bytes: AsyncIterable<Uint8Array>,
  expectedKey?: string,
): Promise<StoredFile> {
  const { companyId } = writer.actor;
  const file = await storage.media.store(companyId, bytes, ({ key, size }) => {
    checkFileSize(size);
    if (expectedKey && key !== expectedKey) {
      throw new Failure(CHECKSUM_MISMATCH, 'file_corrupt', 'The bytes do not match their SHA-256. Send them again.');
    }
  });
  // The clean-up removes files under this same lock. If it has just taken an old copy of this one, the upload fails.
  await storage.db.transaction().execute(async (db: Db) => {
    const { company } = writer;
    await db.updateTable('companies').set({ company }).where('company', '=', company).execute();
    await access(storage.media.pathOf(companyId, file.key));
    await noteUpload({ ...storage, db }, writer, file);
  });
  return file;
}
