import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { FileStore } from '../files/file-store';

export function memoryFileStore(files = new Map<string, Uint8Array>()): FileStore & { files: typeof files } {
  return {
    files,
    digest: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    write: async (key, bytes) => void files.set(key, bytes),
    copyIn: async (key, uri) => void files.set(key, await readFile(new URL(uri))),
    has: async (key) => files.has(key),
    read: async (key) => files.get(key)!,
    sizeOf: async (key) => files.get(key)!.length,
    readPiece: async (key, start, length) => files.get(key)!.subarray(start, start + length),
    formPart: async (key) => new Blob([files.get(key) as Uint8Array<ArrayBuffer>]),
    remove: async (key) => void files.delete(key),
  };
}
