import { v5 as idFromName } from 'uuid';
import { z } from 'zod';
import { EVERYONE, MANAGERS, only } from '../records/audience';
import { defineEntity, partOf } from '../records/entity';
import { fileKey, id } from '../records/fields';
import type { RecordWith } from '../records/types';

export const MAX_DOCUMENT_TEXT = 60_000;
const ID_NAMESPACE = '5d0c1f0e-7a53-4b0b-9d1c-3f6e2a8b4c71';
const GROUPED_NUMBER = /\b[A-Z]{0,2}\d[\dA-Z]{0,9}(?:[ '’][\dA-Z]{1,6}\b)+(?:[.,]\d+)?/g;
const GROUP_MARK = /[ '’]/g;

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
  /** Of the server's reader. A later one tries again where an earlier one found nothing. */
  edition: z.number().nullish(),
  /** The document has another file by now. */
  superseded: z.boolean().nullish(),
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

/** An IBAN, a reference or an amount is printed in groups, and often typed without them. */
function ungroupedNumbers(text: string): string[] {
  const numbers = text.match(GROUPED_NUMBER) ?? [];
  return [...new Set(numbers.map((number) => number.replace(GROUP_MARK, '')))];
}

export const documentText = defineEntity('documentText', {
  fields,
  computed: true,
  refs: { documentId: partOf('document') },
  files: ['thumbnailKey'],
  lookups: ['documentId', 'fileKey'],
  readers: ({ superseded }) => (superseded ? only(MANAGERS) : EVERYONE),
  search: ({ text }) => [withoutRepeats(text), ...ungroupedNumbers(text)],
});
