import type { Point } from './distance';

/** Numbered as on the web, with y from the north. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface Area {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EQUATOR_M = 40_075_017;
/** How far around a site or stack the map is kept, at least. */
const REACH_M = 750;

export function tileAt({ lat, lon }: Point, z: number): Tile {
  const count = 2 ** z;
  const indexOf = (share: number): number => Math.min(count - 1, Math.max(0, Math.floor(share * count)));
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { z, x: indexOf((lon + 180) / 360), y: indexOf((1 - northing / Math.PI) / 2) };
}

function cornersOf({ south, west, north, east }: Area, z: number): [first: Tile, last: Tile] {
  return [tileAt({ lat: north, lon: west }, z), tileAt({ lat: south, lon: east }, z)];
}

export function tilesIn(area: Area, z: number): Tile[] {
  const [first, last] = cornersOf(area, z);
  const tiles: Tile[] = [];
  for (let x = first.x; x <= last.x; x++) for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  return tiles;
}

/** The edge of the web's map. */
const WORLD: Area = { south: -85, west: -180, north: 85, east: 180 };

/** The tiles of one zoom level around the points, each once. There is always a ring of them, to fill a phone's screen. */
export function tilesAround(points: readonly Point[], z: number, bounds: Area = WORLD): Tile[] {
  const [first, last] = cornersOf(bounds, z);
  const numberOf = (x: number, y: number): number => x * 2 ** z + y;
  const centres = new Set<number>();
  const tiles = new Map<number, Tile>();
  for (const point of points) {
    const centre = tileAt(point, z);
    if (Math.abs(point.lat) > WORLD.north || centres.has(numberOf(centre.x, centre.y))) continue;
    centres.add(numberOf(centre.x, centre.y));
    const tileM = (EQUATOR_M * Math.cos((point.lat * Math.PI) / 180)) / 2 ** z;
    const ring = Math.ceil(REACH_M / tileM);
    for (let x = Math.max(first.x, centre.x - ring); x <= Math.min(last.x, centre.x + ring); x++)
      for (let y = Math.max(first.y, centre.y - ring); y <= Math.min(last.y, centre.y + ring); y++)
        tiles.set(numberOf(x, y), { z, x, y });
  }
  return [...tiles.values()];
}
