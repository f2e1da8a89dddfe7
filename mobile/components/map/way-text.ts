import { distanceText } from '@forestry/core/places/distance-text';
import type { Wording } from '@forestry/core/locales/wording';
import { directionTo } from '@forestry/core/places/direction';
import { distanceM, type Point } from '@forestry/core/places/distance';
import { map } from '@/locales/map';

/** `350 m north-east of you` */
export function wayText({ t, format }: Wording, from: Point, to: Point): string {
  const distance = distanceText(distanceM(from, to), format);
  return t(map.way, { distance, direction: t(map[directionTo(from, to)]) });
}
