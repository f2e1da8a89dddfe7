import { DAY_MS } from '@forestry/core/calendar/zone';
import { tileTypeOf } from '@forestry/core/places/tile-image';
import type { Tile } from '@forestry/core/places/tiles';
import { cacheTile, readCachedTile, trimTiles } from './tile-cache';

/** Mapbox lets a device keep a tile for no longer. */
const KEEP_MS = 30 * DAY_MS;
const TIMEOUT_MS = 30_000;

export class TileRefusal extends Error {
  constructor(readonly status: number) {
    super(`The tile server answered ${status}`);
  }
}

async function download(url: string): Promise<Uint8Array | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    // Mapbox also answers 404 for a style that does not exist.
    if (!response.ok) throw new TileRefusal(response.status);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return tileTypeOf(bytes) ? bytes : undefined;
  } finally {
    clearTimeout(timer);
  }
}

/** A tile of `MAP_TILE_URL` that is on screen. Only images are kept. */
export async function loadAddressTile(urlTemplate: string, tile: Tile): Promise<Uint8Array | undefined> {
  const url = urlTemplate.replace(/\{([xyz])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
  const cached = await readCachedTile(url);
  if (cached && cached.fetchedAt >= Date.now() - KEEP_MS) return cached.bytes;
  const bytes = await download(url);
  // With a full disk the tile is still shown.
  if (bytes) await cacheTile(url, bytes).catch(() => undefined);
  return bytes;
}

export const dropExpiredTiles = (): Promise<void> => trimTiles(Date.now() - KEEP_MS);
