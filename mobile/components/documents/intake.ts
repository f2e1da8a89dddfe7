import type { DocumentFile } from '@forestry/core/documents/file-fields';
import { mimeOf } from '@forestry/core/documents/file-type';
import { isTurned } from '@forestry/core/documents/orientation';
import { RuleError } from '@forestry/core/records/problem';
import { LIMITS, MB } from '@forestry/core/wire/limits';
import type { Engine } from '@forestry/sync/engine';
import { readUri } from '@/lib/file-store';
import { compressPhoto } from '@/lib/photos';
import type { PickedFile } from '@/lib/pick-files';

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
  if (size > LIMITS.fileBytes) throw new RuleError([{ code: 'file_too_large', max: LIMITS.fileBytes / MB }]);
  const bytes = await readUri(uri);
  const converts = HEIC.test(name) || (mimeOf(bytes) === 'image/jpeg' && isTurned(bytes));
  // A picture that this device cannot decode is still filed, as it is.
  const upright = converts ? await compressPhoto(uri, PHOTO_PIXELS).catch(() => undefined) : undefined;
  return upright ? storeFile(engine, name.replace(HEIC, '.jpg'), upright) : storeFile(engine, name, bytes, mimeType);
}
