import type { FileStore } from '@forestry/sync/files/file-store';
import { Directory, File, Paths } from 'expo-file-system';
import { sha256 } from './digest';
import { readBytes, writeBytes } from './file-bytes';

export interface AppFileStore extends FileStore {
  /** An address by which the screen can show the file. Call `release` when it is no longer shown. */
  open(key: string): Promise<{ uri: string; release(): void }>;
  destroy(): Promise<void>;
}

/** One user's files, in the documents folder, which the system does not clear. */
export function openFileStore(name: string): AppFileStore {
  const folder = new Directory(Paths.document, name);
  folder.create({ idempotent: true });
  const fileOf = (key: string): File => new File(folder, key);
  return {
    digest: sha256,
    async write(key, bytes) {
      const partial = fileOf(`${key}.partial`);
      writeBytes(partial, [bytes]);
      partial.moveSync(fileOf(key), { overwrite: true });
    },
    has: async (key) => fileOf(key).exists,
    read: async (key) => readBytes(fileOf(key)),
    sizeOf: async (key) => fileOf(key).size,
    readPiece: async (key, start, length) => readBytes(fileOf(key), start, length),
    // React Native's FormData streams a file that is named by its address.
    formPart: async (key) => ({ uri: fileOf(key).uri, name: key, type: 'application/octet-stream' }) as unknown as Blob,
    async remove(key) {
      if (fileOf(key).exists) fileOf(key).delete();
    },
    open: async (key) => ({ uri: fileOf(key).uri, release: () => undefined }),
    destroy: async () => folder.delete(),
  };
}

/** The bytes at an address that a picker or the camera gave. */
export const readUri = async (uri: string): Promise<Uint8Array> => readBytes(new File(uri));
