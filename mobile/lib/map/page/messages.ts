import type { Point } from '@forestry/core/places/distance';
import type { Area, Tile } from '@forestry/core/places/tiles';
import type { MapMarker } from '../map-scene';

/** From the app to the page. */
export type Command =
  | { type: 'open'; start: Area; minZoom: number; maxZoom: number }
  | { type: 'markers'; markers: readonly MapMarker[] }
  | { type: 'tile'; request: number; base64?: string }
  | { type: 'centreOn'; point: Point }
  | { type: 'zoomBy'; steps: 1 | -1 }
  | { type: 'show'; area: Area };

/** From the page to the app. */
export type Report =
  | { type: 'ready' }
  | { type: 'tile'; request: number; tile: Tile }
  | { type: 'press'; id: string }
  | { type: 'longPress'; point: Point }
  | { type: 'moved'; area: Area };
