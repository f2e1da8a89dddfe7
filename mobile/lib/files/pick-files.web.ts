import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './pick-files';

export const pickFiles: typeof Phone.pickFiles = async (multiple) => {
  // By default each file would be read whole into a data URL.
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return assets?.map((asset) => ({ ...asset, size: asset.size! })) ?? [];
};
