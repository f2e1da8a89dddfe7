import type { Point } from '@forestry/core/places/distance';
import type { MapTiles } from '@forestry/core/wire/messages';
import Constants from 'expo-constants';
import type { Ref } from 'react';
import { Platform } from 'react-native';
import { PALETTES } from '@/constants/tokens';

export interface MapMarker extends Point {
  id: string;
  kind: keyof typeof MARKER_LOOKS;
  /** Written beside the marker. */
  caption?: string;
  /** For screen readers. */
  label: string;
  onPress?(): void;
}

export interface MapHandle {
  centreOn(point: Point): void;
  zoomBy(steps: 1 | -1): void;
}

export interface MapViewProps {
  tiles: MapTiles;
  /** What is in view at first. */
  start: Area;
  markers: readonly MapMarker[];
  onLongPress(point: Point): void;
  ref: Ref<MapHandle>;
}

export interface Area {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A map's sheets are light in either theme. Each kind has a sign of its own, besides its colour. */
export const MARKER_LOOKS = {
  site: { fill: PALETTES.light.primary, sign: '▲' },
  rescuePoint: { fill: PALETTES.light.danger, sign: '+' },
  me: { fill: PALETTES.light.secondary, sign: '●' },
} as const;
export const MISSING_TILE = '#C8C8C8';
export const TILE_REFRESH_S = 30 * 24 * 3600;

const SWITZERLAND: Area = { south: 45.8, west: 5.9, north: 47.85, east: 10.5 };
/** About 400 m. */
export const MARGIN_DEGREES = 0.004;

/** The points with a margin around them, or the whole country if there are none. */
export function areaAround(points: readonly Point[]): Area {
  if (points.length === 0) return SWITZERLAND;
  const span = (values: number[]): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(MARGIN_DEGREES, (high - low) / 4);
    return [low - margin, high + margin];
  };
  const [[south, north], [west, east]] = [span(points.map(({ lat }) => lat)), span(points.map(({ lon }) => lon))];
  return { south, west, north, east };
}

/** On Android, `react-native-maps` crashes without a Google Maps key, even with other tiles. */
export const canDrawMap = (): boolean => Platform.OS !== 'android' || !!Constants.expoConfig?.extra?.hasGoogleMapsKey;
