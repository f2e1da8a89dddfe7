import { strFromU8, unzipSync, ZipPassThrough, zipSync } from 'fflate';
import { LIMITS } from '../../wire/limits';
import { checkPieces, ImportFailure } from '../remarks';

const DIRECTORY_ENTRY = 0x02014b50;
const CHECKSUM_AT = 16;

/** The checksums in the archive's directory. Neither library compares them, so a changed byte would be a changed name. */
function statedChecksums(zip: Uint8Array): Set<number> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const checksums = new Set<number>();
  for (let at = 0; at + CHECKSUM_AT + 4 <= zip.length; at++) {
    if (view.getUint32(at, true) === DIRECTORY_ENTRY) checksums.add(view.getInt32(at + CHECKSUM_AT, true));
  }
  return checksums;
}

function checksumOf(part: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(part, true);
  return entry.crc | 0;
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The cells that reading a sheet of an xlsx file makes. A link makes one for each place in its range. */
function cellsInXlsx(xml: string): number {
  const marks = /<\/(?:\w+:)?c>|hyperlink [^<>]*?ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g;
  let cells = 0;
  for (const [, left, top, right, bottom] of xml.matchAll(marks)) {
    cells += left ? Math.abs((columnNumber(right!) - columnNumber(left) + 1) * (Number(bottom) - Number(top) + 1)) : 1;
  }
  return cells;
}

/** In an ods file, a row, a cell or a space may say that it stands for any number of its kind. */
function cellsInOds(xml: string): number {
  let cells = 0;
  let rows = 1;
  for (const [tag, name] of xml.matchAll(/<(table:table-row|table:table-cell|text:s)[ >][^<>]*>?/g)) {
    const times = Number(/(?:-repeated|text:c)="(\d+)"/.exec(tag)?.[1] ?? 1);
    if (name === 'table:table-row') rows = times;
    else if (name === 'text:s') cells += times;
    else if (tag.includes('value-type') || !tag.endsWith('/>')) cells += rows * times;
  }
  return cells;
}

function cellsIn(name: string, part: Uint8Array): number {
  if (name === 'content.xml') return cellsInOds(strFromU8(part));
  return /worksheets\/[^/]+$/.test(name) ? cellsInXlsx(strFromU8(part)) : 0;
}

/** An xlsx or ods file that is whole and within the limits, packed again without compression so that it cannot grow. */
export function checkedZip(zip: Uint8Array): Uint8Array {
  let bytes = 0;
  const filter = ({ originalSize, size }: { originalSize: number; size: number }): boolean => {
    bytes += Math.max(originalSize, size);
    if (bytes > LIMITS.importUnpackedBytes) throw new ImportFailure('too_large_unpacked');
    return false;
  };
  unzipSync(zip, { filter });
  const parts = unzipSync(zip);
  const stated = statedChecksums(zip);
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    checkPieces((cells += cellsIn(name, part)));
    if (!stated.has(checksumOf(part))) throw new ImportFailure('unreadable');
  }
  return zipSync(parts, { level: 0 });
}
