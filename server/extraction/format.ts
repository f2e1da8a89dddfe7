import { mimeOf } from '@forestry/core/documents/file-type';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export type Format = 'pdf' | 'image' | 'zip' | 'oldOffice';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

/** By the file's first bytes, since the type on its record is only what the sender said. */
export async function formatOf(path: string): Promise<Format | undefined> {
  const head = await buffer(createReadStream(path, { end: 1023 }));
  if (mimeOf(head).startsWith('image/')) return 'image';
  const signature = head.toString('hex', 0, 4);
  if (signature === ZIP) return 'zip';
  if (signature === OLD_OFFICE) return 'oldOffice';
  return head.includes('%PDF-') ? 'pdf' : undefined;
}
