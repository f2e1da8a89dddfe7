import { clear, createStore, del, get, set } from 'idb-keyval';
import { sha256 } from './digest';
import type * as Phone from './file-store';

export const openFileStore: typeof Phone.openFileStore = (name) => {
  const store = createStore(name, 'files');
  const blobOf = async (key: string): Promise<Blob> => {
    const blob = await get<Blob>(key, store);
    if (!blob) throw new Error('The file is not on this device');
    return blob;
  };
  return {
    digest: sha256,
    // With this type, a browser never shows the bytes as a page.
    write: (key, bytes) => set(key, new Blob([bytes as BlobPart], { type: 'application/octet-stream' }), store),
    has: async (key) => (await get(key, store)) !== undefined,
    read: async (key) => new Uint8Array(await (await blobOf(key)).arrayBuffer()),
    sizeOf: async (key) => (await blobOf(key)).size,
    readPiece: async (key, start, length) =>
      new Uint8Array(await (await blobOf(key)).slice(start, start + length).arrayBuffer()),
    formPart: blobOf,
    remove: (key) => del(key, store),
    async open(key) {
      const uri = URL.createObjectURL(await blobOf(key));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    destroy: () => clear(store),
  };
};

export const readUri: typeof Phone.readUri = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
