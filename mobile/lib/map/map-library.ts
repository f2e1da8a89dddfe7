import type { ComponentType } from 'react';
import type { MapViewProps } from './map-scene';

export type MapLibrary = { MapView: ComponentType<MapViewProps> };

/** The map's code is large, so it is loaded when a map is first opened. */
export const loadMapLibrary = (): Promise<MapLibrary> => import('./map-view');
