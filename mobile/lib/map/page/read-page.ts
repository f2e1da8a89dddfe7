import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readMapPage(): Promise<string> {
  // build-viewer.js makes this asset whenever Metro starts.
  const asset = await Asset.fromModule(require('./dist/map.html')).downloadAsync();
  return new File(asset.localUri!).text();
}
