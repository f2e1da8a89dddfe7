import { access } from 'node:fs/promises';
import { findSizeProblem } from '@forestry/core/documents/file-size';
import { PROBLEMS } from '@forestry/core/records/problem';
import { LIMITS, MB } from '@forestry/core/wire/limits';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Db } from '../storage/tables';
import type { Caller } from '../sync/caller';
import { noteUpload } from './access';
import { checkAllowance } from './allowance';
import type { StoredFile } from './media-folder';

/** The status that tus gives to a failed checksum. */
const CHECKSUM_MISMATCH = 460;

export const tooLarge = (): Failure =>
  new Failure(413, 'file_too_large', `A file may have at most ${LIMITS.fileBytes / MB} MB`);

export function checkFileSize(size: number): void {
  const problem = findSizeProblem(size);
  if (problem)
    throw problem.code === 'file_too_large' ? tooLarge() : new Failure(400, problem.code, PROBLEMS[problem.code]);
}

/** Stores a file as this caller's upload. With `expectedKey`, other bytes are refused. */
export async function receiveFile(
  storage: Storage,
  caller: Caller,
  bytes: AsyncIterable<Uint8Array>,
  expectedKey?: string,
): Promise<StoredFile> {
  const { companyId } = caller.actor;
  const file = await storage.media.store(companyId, bytes, async ({ key, size }) => {
    checkFileSize(size);
    if (expectedKey && key !== expectedKey) {
      throw new Failure(CHECKSUM_MISMATCH, 'file_corrupt', 'The bytes do not match their SHA-256. Send them again.');
    }
    await checkAllowance(storage, caller, size, key);
  });
  // The clean-up removes files under this same lock. If it has just taken an old copy of this one, the upload fails.
  await storage.db.transaction().execute(async (db: Db) => {
    const { company } = caller;
    await db.updateTable('companies').set({ company }).where('company', '=', company).execute();
    await access(storage.media.pathOf(companyId, file.key));
    await noteUpload({ ...storage, db }, caller, file);
  });
  return file;
}
