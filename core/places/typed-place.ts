import type { Point } from './distance';
import { fromLv95, gridOf, LV95_BOUNDS, type Lv95 } from './lv95';

export type TypedPlace =
  { point: Point; problem?: undefined } | { point?: undefined; problem: 'unreadable' | 'outsideGrid' | 'swapped' };

const MAX_LENGTH = 100;
const BETWEEN = String.raw`[\s/,;]+`;
/** `46.8835`, `46°53.01'` or `46°53'00.6"`. Whole degrees alone are no place. */
const ANGLE = String.raw`(-?\d{1,3}[.,]\d+°?|-?\d{1,3}(?:° ?| )\d{1,2}(?:[.,]\d+)?(?:(?:' ?| )\d{1,2}(?:[.,]\d+)?"?|')?)`;
const SIDE = '([NSEWO]?)';
const SIDES_AFTER = new RegExp(`^${ANGLE} ?${SIDE}${BETWEEN}${ANGLE} ?${SIDE}$`);
const SIDES_BEFORE = new RegExp(`^${SIDE} ?${ANGLE}${BETWEEN}${SIDE} ?${ANGLE}$`);
/** Seven digits in LV95, and five or six in LV03. Parts of a metre are passed over. */
const METRES = String.raw`(?:[ENOXY][ :=]*)?(\d(?:[' .,]?\d{3}){2}|\d{2,3}[' .,]?\d{3})(?:[.,]\d{1,3})?(?: ?[ENO])?`;
const GRID_PAIR = new RegExp(`^${METRES}${BETWEEN}${METRES}$`);
const LV03_OFFSET: Lv95 = { east: 2_000_000, north: 1_000_000 };

/** NaN if its minutes or seconds reach 60. */
function degreesOf(angle: string, side: string): number {
  const parts = angle.match(/\d+(?:[.,]\d+)?/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')));
  const size = minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : NaN;
  const negative = angle.startsWith('-') || side === 'S' || side === 'W';
  return Number((negative ? -size : size).toFixed(8));
}

function fromDegrees(first: string, firstSide: string, second: string, secondSide: string): TypedPlace {
  const [one, other] = [degreesOf(first, firstSide), degreesOf(second, secondSide)];
  const longitudeFirst = /[EWO]/.test(firstSide) || /[NS]/.test(secondSide);
  const point = longitudeFirst ? { lat: other, lon: one } : { lat: one, lon: other };
  if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180)) return { problem: 'unreadable' };
  return gridOf({ lat: point.lon, lon: point.lat }) ? { problem: 'swapped' } : { point };
}

/** East is the larger number in both grids, so the order does not matter. One number from each is a slip. */
function fromGrid(typed: readonly string[]): TypedPlace {
  const metres = typed.map((text) => Number(text.replace(/\D/g, '')));
  const [east, north] = [Math.max(...metres), Math.min(...metres)];
  const isLv03 = east < LV03_OFFSET.north;
  const grid = isLv03 ? { east: east + LV03_OFFSET.east, north: north + LV03_OFFSET.north } : { east, north };
  const inside = (['east', 'north'] as const).every(
    (axis) => LV95_BOUNDS[axis].min <= grid[axis] && grid[axis] <= LV95_BOUNDS[axis].max,
  );
  return inside ? { point: fromLv95(grid) } : { problem: 'outsideGrid' };
}

/** Reads a pair of coordinates as people type or paste it: LV95, LV03, or degrees with or without minutes. */
export function readPlace(typed: string): TypedPlace {
  if (typed.length > MAX_LENGTH) return { problem: 'unreadable' };
  const text = typed
    .toUpperCase()
    .replace(/[’′`´]/g, "'")
    .replace(/[”″]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .replace(/^ ?(LV|MN) ?(95|03):?/, '')
    .trim();
  // `700.000/100.000` could pass for degrees, but no latitude has three digits.
  const metres = GRID_PAIR.exec(text)?.slice(1);
  if (metres && /^\D*\d{3}/.test(text)) return fromGrid(metres);
  const [, first, firstSide = '', second, secondSide = ''] = SIDES_AFTER.exec(text) ?? [];
  if (first && second) return fromDegrees(first, firstSide, second, secondSide);
  const [, oneSide = '', one, otherSide = '', other] = SIDES_BEFORE.exec(text) ?? [];
  if (one && other) return fromDegrees(one, oneSide, other, otherSide);
  return metres ? fromGrid(metres) : { problem: 'unreadable' };
}
