import 'leaflet/dist/leaflet.css';
import {
  divIcon,
  GridLayer,
  layerGroup,
  map as leafletMap,
  marker as leafletMarker,
  type Coords,
  type DoneCallback,
  type LeafletMouseEvent,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { FONT, OUTLINE, PALETTES, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { MARKER_LOOKS, MISSING_TILE, type MapMarker, type MapViewProps } from './map-scene';
import { loadTile, trimTiles } from './tile-cache';

const HOLD_MS = 600;
const CLOSE_ZOOM = 16;
const MAX_TILE_ZOOM = 18;

/** A tile that is neither stored nor reachable stays empty, over the map's grey. */
class StoredTiles extends GridLayer {
  constructor(private readonly urlTemplate: string) {
    super({ maxNativeZoom: MAX_TILE_ZOOM });
  }

  protected createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const image = Object.assign(document.createElement('img'), { alt: '' });
    const url = this.urlTemplate.replace(/\{([xyz])\}/g, (_, axis: 'x' | 'y' | 'z') => String(coords[axis]));
    loadTile(url)
      .then((blob) => {
        image.src = URL.createObjectURL(blob);
        return image.decode().finally(() => URL.revokeObjectURL(image.src));
      })
      .then(
        () => done(undefined, image),
        (error: Error) => done(error, image),
      );
    return image;
  }
}

function pinOf({ kind, lat, lon, caption, label, onPress }: MapMarker): Marker {
  const { fill, sign } = MARKER_LOOKS[kind];
  // An element, since Leaflet would read a name given as text as HTML.
  const html = Object.assign(document.createElement('span'), { textContent: caption ? `${sign} ${caption}` : sign });
  html.style.cssText = `position: absolute; top: 50%; left: 50%; transform: translate(-50%, -50%); max-width: 160px;
    overflow: hidden; text-overflow: ellipsis; white-space: nowrap; padding: 0 ${SPACE.xs}px; background: ${fill};
    color: ${PALETTES.light.onPrimary}; border: ${OUTLINE.thin}px solid; border-radius: ${RADIUS.control}px;
    font: 700 ${FONT.sm}px/1.5 system-ui, sans-serif`;
  const icon = divIcon({ html, className: '', iconSize: [SIZE.touch, SIZE.touch] });
  const pin = leafletMarker([lat, lon], {
    icon,
    interactive: !!onPress,
    keyboard: !!onPress,
    zIndexOffset: kind === 'site' ? 1000 : 0,
  });
  return pin
    .on('add', () => Object.assign(pin.getElement()!, { ariaLabel: label, role: onPress ? 'button' : 'img' }))
    .on('click', () => onPress?.())
    .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onPress?.());
}

/** Leaflet reports a finger's long press, like a right click, as `contextmenu`. A held mouse button is timed here. */
function onHold(map: LeafletMap, listener: (event: LeafletMouseEvent) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  map.on('mouseup mouseout dragstart contextmenu unload', () => clearTimeout(timer));
  map.on('contextmenu', listener);
  map.on('mousedown', (event) => {
    if (event.originalEvent.button === 0) timer = setTimeout(() => listener(event), HOLD_MS);
  });
}

export function MapView({ tiles, start, markers, onLongPress, ref }: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const [pins] = useState(() => layerGroup());
  const [{ south, west, north, east }] = useState(start);
  const onHeld = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    onLongPress({ lat: latlng.lat, lon: latlng.wrap().lng }),
  );

  useEffect(() => {
    const element = container.current!;
    // Leaflet's zoom animation throws if the screen is left before it ends.
    const options = {
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: false,
      minZoom: 3,
      maxZoom: MAX_TILE_ZOOM,
    };
    const created = leafletMap(element, options).fitBounds([
      [south, west],
      [north, east],
    ]);
    const layer = new StoredTiles(tiles.urlTemplate);
    map.current = created.addLayer(layer).addLayer(pins);
    onHold(created, (event) => onHeld(event));
    // A screen that another covers has no size.
    const resizing = new ResizeObserver(() => element.clientHeight > 0 && created.invalidateSize());
    resizing.observe(element);
    const fillGaps = (): void => void layer.redraw();
    addEventListener('online', fillGaps);
    void trimTiles();
    return () => {
      removeEventListener('online', fillGaps);
      resizing.disconnect();
      created.remove();
    };
  }, [tiles.urlTemplate, pins, south, west, north, east]);

  useEffect(() => {
    for (const marker of markers) pins.addLayer(pinOf(marker));
    return () => void pins.clearLayers();
  }, [pins, markers]);

  useImperativeHandle(ref, () => ({
    centreOn: ({ lat, lon }) => map.current?.setView([lat, lon], CLOSE_ZOOM),
    zoomBy: (steps) => map.current?.zoomIn(steps),
  }));
  return <div ref={container} style={{ flex: 1, zIndex: 0, background: MISSING_TILE }} />;
}
