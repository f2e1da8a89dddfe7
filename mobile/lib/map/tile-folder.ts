import { tilesIn, type Area, type Tile } from '@forestry/core/places/tiles';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { writeBytes } from '../files/file-bytes';
import type { TileSource } from './map-scene';

const ROOT = 'map-tiles';
const TILE_POINTS = 256;
/** More than a screen holds, in case the phone reports a wrong region. */
const MOST_TILES = 100;
let opened = 0;

/**
 * What `react-native-maps` draws from, while one map is open. The app fills it, since the library's own downloads
 * carry no sign-in, show a tile however old it is, and on iOS keep an error reply as a tile.
 */
export class TileFolder {
  private readonly folder: Directory;
  private readonly begun = new Set<string>();
  private isClosed = false;
  /** The library enlarges the wrong part of a tile whose size it does not know. */
  tilePixels: number | undefined;

  constructor(private readonly source: TileSource) {
    const root = new Directory(Paths.cache, ROOT);
    // An app that was killed left its folder behind.
    if (opened === 0 && root.exists) root.delete();
    this.folder = new Directory(root, String(++opened));
    this.folder.create({ idempotent: true, intermediates: true });
  }

  get uri(): string {
    return this.folder.uri;
  }

  /** Puts in the tiles that are in view. The phone picks a level near ours, and enlarges a coarser one if need be. */
  async fill(area: Area, widthPoints: number, onAdded: () => void): Promise<void> {
    const zoom = Math.floor(Math.log2((360 * widthPoints) / TILE_POINTS / (area.east - area.west)));
    const { minZoom, maxZoom } = this.source;
    const finest = Math.min(zoom, maxZoom);
    const levels = [finest - 1, finest].filter((z) => z >= minZoom);
    const tiles = levels.flatMap((z) => tilesIn(area, z)).slice(0, MOST_TILES);
    await Promise.all(tiles.map(async (tile) => (await this.add(tile)) && onAdded()));
  }

  close(): void {
    this.isClosed = true;
    if (this.folder.exists) this.folder.delete();
  }

  private async add(tile: Tile): Promise<boolean> {
    const path = `${tile.z}/${tile.x}/${tile.y}`;
    if (this.begun.has(path)) return false;
    this.begun.add(path);
    try {
      const bytes = await this.source.load(tile);
      if (!bytes || this.isClosed) return false;
      const file = new File(this.folder, path);
      writeBytes(file, [bytes]);
      this.tilePixels ??= (await Image.getSize(file.uri)).width;
      return true;
    } catch {
      // It stays grey, and the next move tries again.
      this.begun.delete(path);
      return false;
    }
  }
}
