import type { Point } from './distance';

const DIRECTIONS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** The nearest of the compass's eight points. Over a day's drive the earth counts as flat. */
export function directionTo(from: Point, to: Point): Direction {
  const eastwards = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  const eighths = Math.round((Math.atan2(eastwards, to.lat - from.lat) / Math.PI) * 4);
  return DIRECTIONS[(eighths + 8) % 8] ?? 'north';
}
