import type { FileStore } from '@forestry/sync/files/file-store';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { sha256 } from './digest';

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
      partial.write(bytes);
      partial.moveSync(fileOf(key), { overwrite: true });
    },
    has: async (key) => fileOf(key).exists,
    read: (key) => fileOf(key).bytes(),
    sizeOf: async (key) => fileOf(key).size,
    async readPiece(key, start, length) {
      const handle = fileOf(key).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(Math.min(length, handle.size! - start));
      } finally {
        handle.close();
      }
    },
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
export const readUri = (uri: string): Promise<Uint8Array> => new File(uri).bytes();
