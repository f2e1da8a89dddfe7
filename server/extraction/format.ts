import { mimeOf } from '@forestry/core/documents/file-type';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export type Format = 'pdf' | 'image';

/** By the file's first bytes, since the type on its record is only what the sender said. */
export async function formatOf(path: string): Promise<Format | undefined> {
  const head = await buffer(createReadStream(path, { end: 1023 }));
  if (mimeOf(head).startsWith('image/')) return 'image';
  return head.includes('%PDF-') ? 'pdf' : undefined;
}
