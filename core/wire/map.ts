import type { Area } from '../places/tiles';
import type { MapTiles } from './messages';

/** The firm's own map, which the server gives out at `/tiles`. */
export interface MapFile {
  /** Changes with the file. */
  id: string;
  attribution: string;
  minZoom: number;
  maxZoom: number;
  bounds?: Area;
  /** The mean size of a tile, by which devices budget. */
  tileBytes: number;
}

/** The reply of `GET /map`. A device shows the file if there is one. */
export interface MapSettings {
  file: MapFile | null;
  tiles: MapTiles | null;
}
