import { z } from 'zod';
import { defineEntity, partOf } from '../records/entity';
import { id } from '../records/fields';
import { FORBIDDEN } from '../records/problem';
import type { RecordWith } from '../records/types';
import { fileFields } from './file-fields';

const fields = {
  documentId: id,
  ...fileFields,
  /** The file that the document was filed with, so its author and time are the document's. */
  original: z.boolean().nullish(),
};

/** One file in a document's history. A document that was never replaced has none. */
export type DocumentVersion = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    documentVersion: DocumentVersion;
  }
}

/** The same on every device, so that two people who replace a file keep the old one once. */
export const keptVersionId = (documentId: string, fileKey: string): string =>
  `${documentId.slice(-75)}.${fileKey.slice(0, 24)}`;

export const documentVersion = defineEntity('documentVersion', {
  fields,
  fixed: ['documentId', 'fileKey'],
  incidental: ['mime', 'fileName', 'size', 'original'],
  refs: { documentId: partOf('document') },
  files: ['fileKey'],
  lookups: ['documentId'],
  permit: ({ op }) => (op === 'delete' ? FORBIDDEN : undefined),
});
