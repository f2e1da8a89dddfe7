import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the share sheet. A browser downloads it. */
export async function shareFile(
  name: string,
  mimeType: string,
  pieces: readonly (Uint8Array | string)[],
): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|%#]/g, '_'));
  file.create({ overwrite: true });
  for (const piece of pieces) file.write(piece, { append: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
