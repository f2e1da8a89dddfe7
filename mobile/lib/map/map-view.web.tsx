import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { drawMap, type DrawnMap } from './leaflet-map';
import { MISSING_TILE, type MapViewProps } from './map-scene';

export function MapView({ markers, ref, ...props }: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<DrawnMap>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const drawn = drawMap(container.current!, {
      ...latest(),
      onPress: (id) => latest().onPress(id),
      onLongPress: (point) => latest().onLongPress(point),
      onMoved: (area) => latest().onMoved(area),
    });
    map.current = drawn;
    return drawn.remove;
  }, []);
  useEffect(() => map.current?.setMarkers(markers), [markers]);

  useImperativeHandle(ref, () => ({
    centreOn: (point) => map.current?.centreOn(point),
    zoomBy: (steps) => map.current?.zoomBy(steps),
    show: (area) => map.current?.show(area),
  }));
  return <div ref={container} style={{ flex: 1, zIndex: 0, background: MISSING_TILE }} />;
}
