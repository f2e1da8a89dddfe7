import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { readUri } from './file-store';

const MAX_PIXELS = 2_000_000;
const JPEG_QUALITY = 0.8;

/** A picture as an upright JPEG of about `maxPixels` at most. Loading it applies its EXIF rotation. */
export async function compressPhoto(uri: string, maxPixels = MAX_PIXELS): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  const scale = Math.sqrt(maxPixels / (image.width * image.height));
  if (scale < 1) image = await context.resize({ width: Math.round(image.width * scale) }).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return readUri(saved.uri);
}

/** The addresses of the chosen pictures. A browser does not keep to the limit. */
export async function pickPhotos(limit: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: limit,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}
