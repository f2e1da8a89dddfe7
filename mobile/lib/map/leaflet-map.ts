import { tileTypeOf } from '@forestry/core/places/tile-image';
import type { Point } from '@forestry/core/places/distance';
import type { Area } from '@forestry/core/places/tiles';
import {
  divIcon,
  GridLayer,
  map as leafletMap,
  marker as leafletMarker,
  type Coords,
  type DoneCallback,
  type LeafletMouseEvent,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import { FONT, OUTLINE, PALETTES, RADIUS, SIZE, SPACE } from '../../constants/tokens';
import {
  MARKER_LOOKS,
  MAX_ZOOM,
  type MapHandle,
  type MapMarker,
  type MapViewProps,
  type TileSource,
} from './map-scene';

const HOLD_MS = 600;
const CLOSE_ZOOM = 16;

export interface DrawnMap extends MapHandle {
  setMarkers(markers: readonly MapMarker[]): void;
  remove(): void;
}

/** A tile that is neither stored nor reachable stays empty, over the map's grey. */
class SourceTiles extends GridLayer {
  constructor(private readonly source: TileSource) {
    super({ maxNativeZoom: source.maxZoom, maxZoom: MAX_ZOOM });
  }

  protected createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const image = Object.assign(document.createElement('img'), { alt: '' });
    const show = async (): Promise<void> => {
      const bytes = await this.source.load({ z, x, y });
      if (!bytes) throw new Error('There is no such tile');
      image.src = URL.createObjectURL(new Blob([bytes as BlobPart], { type: tileTypeOf(bytes) }));
      await image.decode().finally(() => URL.revokeObjectURL(image.src));
    };
    show().then(
      () => done(undefined, image),
      (error: Error) => done(error, image),
    );
    return image;
  }
}

function pinOf({ id, kind, lat, lon, caption, label }: MapMarker, onPress: (id: string) => void): Marker {
  const { fill, ink, sign } = MARKER_LOOKS[kind];
  const interactive = kind !== 'me';
  // An element, since Leaflet would read a name given as text as HTML.
  const html = Object.assign(document.createElement('span'), { textContent: caption ? `${sign} ${caption}` : sign });
  html.style.cssText = `position: absolute; top: 50%; left: 50%; transform: translate(-50%, -50%); max-width: 160px;
    overflow: hidden; text-overflow: ellipsis; white-space: nowrap; padding: 0 ${SPACE.xs}px; background: ${fill};
    color: ${ink}; border: ${OUTLINE.thin}px solid ${PALETTES.light.background}; border-radius: ${RADIUS.control}px;
    font: 700 ${FONT.sm}px/1.5 system-ui, sans-serif`;
  const icon = divIcon({ html, className: '', iconSize: [SIZE.touch, SIZE.touch] });
  const pin = leafletMarker([lat, lon], {
    icon,
    interactive,
    keyboard: interactive,
    zIndexOffset: kind === 'site' ? 1000 : 0,
  });
  return pin
    .on('add', () => Object.assign(pin.getElement()!, { ariaLabel: label, role: interactive ? 'button' : 'img' }))
    .on('click', () => onPress(id))
    .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onPress(id));
}

/** Leaflet reports a finger's long press, like a right click, as `contextmenu`. A held mouse button is timed here. */
function onHold(map: LeafletMap, listener: (point: Point) => void): void {
  const report = ({ latlng }: LeafletMouseEvent): void => listener({ lat: latlng.lat, lon: latlng.wrap().lng });
  let timer: ReturnType<typeof setTimeout> | undefined;
  map.on('mouseup mouseout dragstart contextmenu unload', () => clearTimeout(timer));
  map.on('contextmenu', report);
  map.on('mousedown', (event) => {
    if (event.originalEvent.button === 0) timer = setTimeout(() => report(event), HOLD_MS);
  });
}

function areaOf(map: LeafletMap): Area {
  const bounds = map.getBounds();
  return { south: bounds.getSouth(), west: bounds.getWest(), north: bounds.getNorth(), east: bounds.getEast() };
}

const cornersOf = ({ south, west, north, east }: Area): [number, number][] => [
  [south, west],
  [north, east],
];

/** The map of the browser, and of the WebView on an Android phone without Google's. */
export function drawMap(
  element: HTMLElement,
  { source, start, onPress, onLongPress, onMoved }: Omit<MapViewProps, 'markers' | 'ref'>,
): DrawnMap {
  // Leaflet's zoom animation throws if the screen is left before it ends.
  const options = { zoomControl: false, attributionControl: false, zoomAnimation: false };
  const map = leafletMap(element, { ...options, minZoom: Math.min(source.minZoom, MAX_ZOOM), maxZoom: MAX_ZOOM });
  const layer = new SourceTiles(source);
  map.on('moveend', () => onMoved(areaOf(map)));
  map.fitBounds(cornersOf(start)).addLayer(layer);
  onHold(map, onLongPress);
  // A screen that another covers has no size.
  const resizing = new ResizeObserver(() => element.clientHeight > 0 && map.invalidateSize());
  resizing.observe(element);
  const fillGaps = (): void => void layer.redraw();
  addEventListener('online', fillGaps);
  const pins = new Map<string, Marker>();

  return {
    centreOn: ({ lat, lon }) => map.setView([lat, lon], CLOSE_ZOOM),
    zoomBy: (steps) => map.zoomIn(steps),
    show: (area) => map.fitBounds(cornersOf(area)),
    /** A pin that has not changed stays, and keeps the keyboard's focus. */
    setMarkers(markers) {
      const wanted = new Map(markers.map((marker) => [JSON.stringify(marker), marker]));
      for (const [key, pin] of pins) {
        if (wanted.has(key)) continue;
        pin.remove();
        pins.delete(key);
      }
      for (const [key, marker] of wanted) if (!pins.has(key)) pins.set(key, pinOf(marker, onPress).addTo(map));
    },
    remove() {
      removeEventListener('online', fillGaps);
      resizing.disconnect();
      map.remove();
    },
  };
}
