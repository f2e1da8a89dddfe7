import type * as Phone from './tile-cache';

const CACHE = 'map-tiles';
const FETCHED_AT = 'x-fetched-at';
const MAX_TILES = 4000;

const fetchedAtOf = (stored: Response | undefined): number => Number(stored?.headers.get(FETCHED_AT) ?? 0);

export const readCachedTile: typeof Phone.readCachedTile = async (url) => {
  const stored = await (await caches.open(CACHE)).match(url);
  return stored && { bytes: new Uint8Array(await stored.arrayBuffer()), fetchedAt: fetchedAtOf(stored) };
};

export const cacheTile: typeof Phone.cacheTile = async (url, bytes) => {
  const response = new Response(bytes as BodyInit, { headers: { [FETCHED_AT]: String(Date.now()) } });
  await (await caches.open(CACHE)).put(url, response);
};

/** A cache lists its entries in the order in which they were put. */
export const trimTiles: typeof Phone.trimTiles = async (before) => {
  const cache = await caches.open(CACHE);
  const requests = await cache.keys();
  for (const [index, request] of requests.entries()) {
    const isSurplus = index < requests.length - MAX_TILES;
    if (!isSurplus && fetchedAtOf(await cache.match(request)) >= before) return;
    await cache.delete(request);
  }
};
