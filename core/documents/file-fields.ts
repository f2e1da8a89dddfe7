import { z } from 'zod';
import { fileKey, text } from '../records/fields';

/** What a document and each of its versions say about their file. */
export const fileFields = {
  fileKey,
  mime: text.default('application/octet-stream'),
  fileName: text.normalize('NFC').nullish(),
  size: z.int().min(0).nullish(),
};

export type DocumentFile = z.output<z.ZodObject<typeof fileFields>>;

export const FILE_FIELDS = ['fileKey', 'mime', 'fileName', 'size'] as const;

export function fileOf({ fileKey, mime, fileName, size }: DocumentFile): DocumentFile {
  return { fileKey, mime, fileName, size };
}
