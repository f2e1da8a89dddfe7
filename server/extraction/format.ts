import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

export type Format = 'pdf' | 'image';

/** JPEG, PNG, GIF, WebP and TIFF. SVG is left out, since it is a program of sorts. */
const IMAGE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|II\*\0|MM\0\*)/s;

/** By the file's first bytes, since the type on its record is only what the sender said. */
export async function formatOf(path: string): Promise<Format | undefined> {
  const head = (await buffer(createReadStream(path, { end: 1023 }))).toString('latin1');
  if (IMAGE.test(head)) return 'image';
  return head.includes('%PDF-') ? 'pdf' : undefined;
}
