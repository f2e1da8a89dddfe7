import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  uri: string;
  name: string;
  size?: number;
  mimeType?: string;
}

/** The files that the user chose, or none. */
export async function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return assets ?? [];
}
