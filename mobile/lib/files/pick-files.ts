import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  uri: string;
  name: string;
  size: number;
  mimeType?: string;
}

/** The files that the user chose, or none. Any may be picked: phones label files in too many ways to filter by type. */
export async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  // The size of the copy, since a cloud drive on Android need not tell one.
  return assets?.map((asset) => ({ ...asset, size: new File(asset.uri).size })) ?? [];
}
