import { TILE_REFRESH_S } from './map-scene';

const CACHE = 'map-tiles';
const FETCHED_AT = 'x-fetched-at';
const MAX_TILES = 4000;

async function download(cache: Cache, url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The tile server answered ${response.status}`);
  const image = await response.blob();
  // With a full disk the tile is still shown.
  await cache.put(url, new Response(image, { headers: { [FETCHED_AT]: String(Date.now()) } })).catch(() => undefined);
  return image;
}

/** A tile for the browser's map. A stored one is shown at once, and renewed behind the scenes when it is old. */
export async function loadTile(url: string): Promise<Blob> {
  const cache = await caches.open(CACHE);
  const stored = await cache.match(url);
  if (!stored) return download(cache, url);
  const isOld = Date.now() - Number(stored.headers.get(FETCHED_AT)) > TILE_REFRESH_S * 1000;
  if (isOld) download(cache, url).catch(() => undefined);
  return stored.blob();
}

/** Drops the tiles that were fetched longest ago. */
export async function trimTiles(): Promise<void> {
  const cache = await caches.open(CACHE);
  await Promise.all((await cache.keys()).slice(0, -MAX_TILES).map((request) => cache.delete(request)));
}
