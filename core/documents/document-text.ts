import { v5 as idFromName } from 'uuid';
import { z } from 'zod';
import { defineEntity, partOf } from '../records/entity';
import { fileKey, id } from '../records/fields';
import type { RecordWith } from '../records/types';

export const MAX_DOCUMENT_TEXT = 60_000;
const ID_NAMESPACE = '5d0c1f0e-7a53-4b0b-9d1c-3f6e2a8b4c71';

const fields = {
  documentId: id,
  /** The file that was read. Until it equals the document's, a newer file is waiting to be read. */
  fileKey,
  /** `unreadable`: no text was found, so only the title and notes are searchable. */
  state: z.enum(['read', 'unreadable']),
  text: z.string().max(MAX_DOCUMENT_TEXT),
  thumbnailKey: fileKey.nullish(),
  pages: z.number().nullish(),
  /** Of the file, in bytes. */
  size: z.number(),
};

/** What the server found in a document's current file. */
export type DocumentText = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    documentText: DocumentText;
  }
}

/** A hash, since a document's id may already be as long as an id can be. */
export const documentTextId = (documentId: string): string => idFromName(documentId, ID_NAMESPACE);

/** A search needs each word once. Numbers all stay, since those that stand together may be one phone number. */
function withoutRepeats(text: string): string {
  const known = new Set<string>();
  return text
    .split(' ')
    .filter((word) => /\d/.test(word) || (!known.has(word) && known.add(word)))
    .join(' ');
}

export const documentText = defineEntity('documentText', {
  fields,
  computed: true,
  refs: { documentId: partOf('document') },
  files: ['thumbnailKey'],
  lookups: ['documentId', 'fileKey'],
  search: ({ text }) => [withoutRepeats(text)],
});
