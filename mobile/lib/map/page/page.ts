import type { Tile } from '@forestry/core/places/tiles';
import { drawMap, type DrawnMap } from '../leaflet-map';
import { MISSING_TILE } from '../map-scene';
import type { Command, Report } from './messages';

const host = window as unknown as {
  ReactNativeWebView: { postMessage(text: string): void };
  obey(command: Command): void;
};
const report = (message: Report): void => host.ReactNativeWebView.postMessage(JSON.stringify(message));

const waiting = new Map<number, (bytes: Uint8Array | undefined) => void>();
let requests = 0;
let map: DrawnMap | undefined;

/** The page reaches no network. The app hands it each tile. */
function load(tile: Tile): Promise<Uint8Array | undefined> {
  const request = ++requests;
  report({ type: 'tile', request, tile });
  return new Promise((resolve) => waiting.set(request, resolve));
}

const bytesOf = (base64: string): Uint8Array => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));

host.obey = (command) => {
  switch (command.type) {
    case 'open':
      map = drawMap(document.getElementById('map')!, {
        source: { minZoom: command.minZoom, maxZoom: command.maxZoom, load },
        start: command.start,
        onPress: (id) => report({ type: 'press', id }),
        onLongPress: (point) => report({ type: 'longPress', point }),
        onMoved: (area) => report({ type: 'moved', area }),
      });
      return;
    case 'tile':
      waiting.get(command.request)?.(command.base64 ? bytesOf(command.base64) : undefined);
      waiting.delete(command.request);
      return;
    case 'markers':
      return map?.setMarkers(command.markers);
    case 'centreOn':
      return map?.centreOn(command.point);
    case 'zoomBy':
      return map?.zoomBy(command.steps);
    case 'show':
      return map?.show(command.area);
  }
};

document.getElementById('map')!.style.background = MISSING_TILE;
report({ type: 'ready' });
