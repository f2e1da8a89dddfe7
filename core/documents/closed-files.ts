import type { Change, EffectContext } from '../records/entity';
import type { Document } from './document';
import { documentTextId } from './document-text';

/** Opening a document to workers opens its current file, and none of the earlier ones. */
function closeEarlierVersions(document: Document, context: EffectContext): void {
  for (const version of context.find('documentVersion', 'documentId', document.id)) {
    const managersOnly = !!document.managersOnly || version.fileKey !== document.fileKey;
    if (managersOnly !== !!version.managersOnly) context.put('documentVersion', version.id, { managersOnly });
  }
}

/** One manager replaced the file of a closed document offline, while another opened it and never saw that file. */
function closeForUnseenFile(document: Document, context: EffectContext): void {
  const versions = context.find('documentVersion', 'documentId', document.id);
  const ofFile = versions.filter(({ fileKey }) => fileKey === document.fileKey);
  if (ofFile.length > 0 && ofFile.every(({ managersOnly }) => managersOnly)) {
    context.put('document', document.id, { managersOnly: true });
  }
}

/** Until the server has read the new file, the text and the thumbnail are still those of the one before. */
function closeEarlierText(document: Document, context: EffectContext): void {
  const text = context.get('documentText', documentTextId(document.id));
  if (!text) return;
  const superseded = text.fileKey !== document.fileKey;
  if (superseded !== !!text.superseded) context.put('documentText', text.id, { superseded });
}

/** Keeps from workers every file that no manager has opened to them. */
export function keepFilesClosed({ before, after, foreign }: Change<Document>, context: EffectContext): void {
  if (!before) return;
  const readersChange = !!before.managersOnly !== !!after.managersOnly;
  const fileChanges = before.fileKey !== after.fileKey;
  if (readersChange) closeEarlierVersions(after, context);
  else if (fileChanges && !after.managersOnly && !foreign) closeForUnseenFile(after, context);
  if (readersChange || fileChanges) closeEarlierText(after, context);
}
