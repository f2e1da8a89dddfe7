import { dateIn } from '@forestry/core/calendar/zone';
import type { Document } from '@forestry/core/documents/document';
import { keptVersionId } from '@forestry/core/documents/document-version';
import { fileOf, type DocumentFile } from '@forestry/core/documents/file-fields';
import { RuleError } from '@forestry/core/records/problem';
import type { Input } from '@forestry/core/records/types';
import type { Writer } from '../local/writer';

/** Files a document, dated today unless a date is given. Its file is in `engine.files` already. */
export function addDocument(writer: Writer, input: Input<'document'>): Promise<Document> {
  const { now, timeZone } = writer.context;
  return writer.create('document', { ...input, date: input.date ?? dateIn(now, timeZone) });
}

/** Makes a file the current one, and keeps the one before. Restoring a version is the same step. */
export async function replaceFile(writer: Writer, documentId: string, file: DocumentFile): Promise<void> {
  const document = await writer.get('document', documentId);
  if (!document) throw new RuleError([{ code: 'not_found' }]);
  if (document.fileKey === file.fileKey) return;
  const version = { documentId, managersOnly: document.managersOnly };
  if ((await writer.read.count('documentVersion', { where: { documentId, fileKey: document.fileKey } })) === 0) {
    const id = keptVersionId(documentId, document.fileKey);
    await writer.create('documentVersion', { id, ...version, ...fileOf(document), original: true });
  }
  await writer.create('documentVersion', { ...version, ...fileOf(file) });
  await writer.update('document', documentId, {
    ...fileOf(file),
    fileName: file.fileName ?? null,
    size: file.size ?? null,
  });
}
