import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedImport {
  name: string;
  size: number;
  /** Apart from picking, so that a file past the limit is never loaded. */
  read(): Promise<Uint8Array>;
}

/** Any file may be picked: phones label vCard and CSV files in too many ways to filter by type. */
export async function pickImport(): Promise<PickedImport | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: asset.size ?? file.size, read: () => file.bytes() };
}
