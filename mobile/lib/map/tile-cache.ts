import { idFrom } from '@forestry/core/imports/new-records';
import { Directory, File, Paths } from 'expo-file-system';
import { readBytes, writeBytes } from '../files/file-bytes';

export interface CachedTile {
  bytes: Uint8Array;
  fetchedAt: number;
}

const FOLDER = 'seen-tiles';
const fileOf = (url: string): File => new File(Paths.cache, FOLDER, idFrom(url));

export async function readCachedTile(url: string): Promise<CachedTile | undefined> {
  const file = fileOf(url);
  return file.exists ? { bytes: readBytes(file), fetchedAt: file.modificationTime ?? 0 } : undefined;
}

export async function cacheTile(url: string, bytes: Uint8Array): Promise<void> {
  writeBytes(fileOf(url), [bytes]);
}

/** Drops the tiles that were fetched before that time. The system clears the rest when it is short of space. */
export async function trimTiles(before: number): Promise<void> {
  const folder = new Directory(Paths.cache, FOLDER);
  for (const file of folder.exists ? folder.list() : [])
    if (file instanceof File && (file.modificationTime ?? 0) < before) file.delete();
}
