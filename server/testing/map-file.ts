import { join } from 'node:path';
import { tilesIn } from '@forestry/core/places/tiles';
import Sqlite from 'better-sqlite3';
import { scratchDir } from './scratch';

const EMMENTAL = { south: 46.85, west: 7.8, north: 46.95, east: 7.95 };

/** Starts as a PNG does, and names its place. */
export const namedTile = ({ z, x, y }) => Buffer.from(`\x89PNG ${z}/${x}/${y}`, 'latin1');

/** Writes an MBTiles file of a part of the Emmental, at zoom 10 to 16, and returns its path. */
export function writeMapFile(imageOf = namedTile, format = 'png') {
  const path = join(scratchDir(), 'map.mbtiles');
  const database = new Sqlite(path);
  database.exec(`BEGIN; CREATE TABLE metadata (name, value);
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
      UNIQUE (zoom_level, tile_column, tile_row));
    INSERT INTO metadata VALUES ('format', '${format}'), ('bounds', '7.7,46.85,7.95,46.95')`);
  const insert = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  for (let z = 10; z <= 16; z++)
    for (const tile of tilesIn(EMMENTAL, z)) insert.run(z, tile.x, 2 ** z - 1 - tile.y, imageOf(tile));
  database.exec('COMMIT').close();
  return path;
}
