import { readUri } from './file-store';
import { pickFiles } from './pick-files';

export interface PickedImport {
  name: string;
  size: number;
  /** Apart from picking, so that a file past the limit is never loaded. */
  read(): Promise<Uint8Array>;
}

export async function pickImport(): Promise<PickedImport | undefined> {
  const [file] = await pickFiles(false);
  return file && { name: file.name, size: file.size, read: () => readUri(file.uri) };
}
