import type { DocumentFile } from '@forestry/core/documents/file-fields';
import { findSizeProblem } from '@forestry/core/documents/file-size';
import { mimeOf } from '@forestry/core/documents/file-type';
import { isTurned } from '@forestry/core/documents/orientation';
import { RuleError } from '@forestry/core/records/problem';
import type { Engine } from '@forestry/sync/engine';
import { readUri } from '@/lib/files/file-store';
import { compressPhoto } from '@/lib/files/photos';
import type { PickedFile } from '@/lib/files/pick-files';

/** The most that a phone can turn in memory. */
const PHOTO_PIXELS = 16_000_000;
const HEIC = /\.hei[cf]$/i;

export async function storeFile(
  engine: Engine,
  name: string,
  bytes: Uint8Array,
  claimedMime?: string,
): Promise<DocumentFile> {
  const fileKey = await engine.device.fileStore.digest(bytes);
  const filed =
    (await engine.files.get(fileKey))?.state === 'stored' &&
    (await engine.count('document', { where: { fileKey } })) > 0;
  // Adding it again would make it a draft, which counts as unsent even if the user then drops the duplicate.
  if (!filed) await engine.files.add(bytes);
  return { fileKey, mime: mimeOf(bytes, claimedMime), fileName: name.normalize('NFC'), size: bytes.length };
}

/** Copies a chosen file into the app. A turned photo is set upright, and an iPhone's HEIC becomes a JPEG. */
export async function takeIn(engine: Engine, { uri, name, size, mimeType }: PickedFile): Promise<DocumentFile> {
  // A picker may not know the size. An empty file is refused once it has been read.
  const problem = size > 0 && findSizeProblem(size);
  if (problem) throw new RuleError([problem]);
  const bytes = await readUri(uri);
  const converts = HEIC.test(name) || (mimeOf(bytes) === 'image/jpeg' && isTurned(bytes));
  // A picture that this device cannot decode is still filed, as it is.
  const upright = converts ? await compressPhoto(uri, PHOTO_PIXELS).catch(() => undefined) : undefined;
  return upright ? storeFile(engine, name.replace(HEIC, '.jpg'), upright) : storeFile(engine, name, bytes, mimeType);
}
