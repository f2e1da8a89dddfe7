import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './pick-import';

export const pickImport: typeof Phone.pickImport = async () => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  const { file, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
};
