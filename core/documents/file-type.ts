import type { Document } from './document';

const FORMATS = [
  { mime: 'application/pdf', extension: /\.pdf$/i, signature: /^%PDF-/ },
  { mime: 'image/jpeg', extension: /\.jpe?g$/i, signature: /^\xff\xd8\xff/ },
  { mime: 'image/png', extension: /\.png$/i, signature: /^\x89PNG/ },
  { mime: 'image/gif', extension: /\.gif$/i, signature: /^GIF8/ },
  { mime: 'image/webp', extension: /\.webp$/i, signature: /^RIFF[^]{4}WEBP/ },
  { mime: 'image/tiff', extension: /\.tiff?$/i, signature: /^(II\*\0|MM\0\*)/, unshown: true },
];
const UNKNOWN = 'application/octet-stream';

/** A file's type by its first bytes, since a picker goes by the name alone. */
export function mimeOf(bytes: Uint8Array, claimed?: string): string {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  return FORMATS.find(({ signature }) => signature.test(head))?.mime ?? (claimed || UNKNOWN);
}

type Named = Pick<Document, 'mime' | 'fileName' | 'title'>;

/** How the app shows a file itself, if at all. HTML and SVG can hold scripts, so they are only ever handed on. */
export function viewOf({ mime, fileName, title }: Named): 'pdf' | 'image' | undefined {
  const format = FORMATS.find((known) =>
    mime === UNKNOWN ? known.extension.test(fileName ?? title) : known.mime === mime.toLowerCase(),
  );
  if (!format || format.unshown) return undefined;
  return format.mime === 'application/pdf' ? 'pdf' : 'image';
}

/** The name under which a file leaves the app. Other apps need its extension. */
export function sharedName({ mime, fileName, title }: Named): string {
  const name = fileName ?? title;
  const format = FORMATS.find((known) => known.mime === mime);
  return !format || format.extension.test(name) ? name : `${name}.${mime.split('/')[1]}`;
}
