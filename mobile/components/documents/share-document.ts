import type { DocumentFile } from '@forestry/core/documents/file-fields';
import { sharedName } from '@forestry/core/documents/file-type';
import type { Engine } from '@forestry/sync/engine';
import { shareFile } from '@/lib/files/share';

export type TitledFile = DocumentFile & { title: string };

export async function shareDocument(engine: Engine, file: TitledFile): Promise<void> {
  await engine.files.fetch(file.fileKey);
  await shareFile(sharedName(file), file.mime, [await engine.device.fileStore.read(file.fileKey)]);
}
