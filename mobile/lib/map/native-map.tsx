import type { Area } from '@forestry/core/places/tiles';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import NativeMap, { Marker, Polygon, UrlTile, type Region } from 'react-native-maps';
import { FONT, OUTLINE, PALETTES, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { MARGIN_DEGREES, MARKER_LOOKS, MISSING_TILE, type MapMarker, type MapViewProps } from './map-scene';
import { TileFolder } from './tile-folder';

const IS_ANDROID = Platform.OS === 'android';
const TILE_PIXELS = 256;
/** Tiles that arrive within this time are drawn together. */
const REDRAW_MS = 300;
/** Android's blank map is not grey, so a grey sheet lies under the tiles. */
const EUROPE = [
  [30, -20],
  [30, 40],
  [70, 40],
  [70, -20],
].map(([latitude, longitude]) => ({ latitude: latitude!, longitude: longitude! }));

const regionOf = ({ south, west, north, east }: Area): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const areaOf = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Area => ({
  south: latitude - latitudeDelta / 2,
  west: longitude - longitudeDelta / 2,
  north: latitude + latitudeDelta / 2,
  east: longitude + longitudeDelta / 2,
});

/** The tiles in place of the system's map. */
function Tiles({
  source,
  region,
  width,
}: Pick<MapViewProps, 'source'> & { region: Region; width: number }): ReactElement {
  const [folder] = useState(() => new TileFolder(source));
  const [{ edition, tileSize }, setDrawn] = useState({ edition: 0, tileSize: TILE_PIXELS });
  const redraw = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(redraw.current);
      folder.close();
    },
    [folder],
  );
  useEffect(() => {
    if (width === 0) return;
    void folder.fill(areaOf(region), width, () => {
      if (redraw.current) return;
      redraw.current = setTimeout(() => {
        redraw.current = undefined;
        setDrawn((last) => ({ edition: last.edition + 1, tileSize: folder.tilePixels ?? TILE_PIXELS }));
      }, REDRAW_MS);
    });
  }, [folder, region, width]);
  // In offline mode the address is never called. Changing it makes the library read the folder again.
  return (
    <UrlTile
      urlTemplate={`https://tiles.invalid/${edition}/{z}/{x}/{y}`}
      offlineMode
      tileCachePath={folder.uri}
      tileSize={tileSize}
      maximumNativeZ={source.maxZoom}
      shouldReplaceMapContent
      zIndex={1}
    />
  );
}

export function NativeTiledMap({
  source,
  start,
  markers,
  onPress,
  onLongPress,
  onMoved,
  ref,
}: MapViewProps): ReactElement {
  const map = useRef<NativeMap>(null);
  const [initialRegion] = useState(() => regionOf(start));
  const [region, setRegion] = useState(initialRegion);
  const [width, setWidth] = useState(0);
  // Android's map loses track of its markers when one is removed, or added other than last. So spare ones are hidden.
  const [longest, setLongest] = useState(markers);
  if (markers.length > longest.length) setLongest(markers);
  const slots = [...markers, ...longest.slice(markers.length)];
  useImperativeHandle(ref, () => ({
    show: (area) => map.current?.animateToRegion(regionOf(area)),
    centreOn: ({ lat, lon }) =>
      map.current?.animateToRegion({
        latitude: lat,
        longitude: lon,
        latitudeDelta: 2 * MARGIN_DEGREES,
        longitudeDelta: 2 * MARGIN_DEGREES,
      }),
    zoomBy(steps) {
      const { latitudeDelta, longitudeDelta, ...centre } = region;
      const scaled = (delta: number): number => Math.min(delta / 2 ** steps, 45);
      map.current?.animateToRegion({
        ...centre,
        latitudeDelta: scaled(latitudeDelta),
        longitudeDelta: scaled(longitudeDelta),
      });
    },
  }));
  return (
    <NativeMap
      ref={map}
      style={styles.map}
      initialRegion={initialRegion}
      mapType={IS_ANDROID ? 'none' : 'standard'}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onRegionChangeComplete={(moved) => {
        setRegion(moved);
        onMoved(areaOf(moved));
      }}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {IS_ANDROID && <Polygon coordinates={EUROPE} fillColor={MISSING_TILE} strokeWidth={0} zIndex={0} />}
      <Tiles source={source} region={region} width={width} />
      {slots.map((marker, slot) => (
        <Pin key={slot} marker={marker} isSpare={slot >= markers.length} onPress={onPress} />
      ))}
    </NativeMap>
  );
}

interface PinProps extends Pick<MapViewProps, 'onPress'> {
  marker: MapMarker;
  isSpare: boolean;
}

function Pin({ marker: { id, kind, lat, lon, caption, label }, isSpare, onPress }: PinProps): ReactElement {
  const { fill, ink, sign } = MARKER_LOOKS[kind];
  // Far from the forest, a spare one takes no other's tap.
  const coordinate = isSpare ? { latitude: 0, longitude: 0 } : { latitude: lat, longitude: lon };
  return (
    <Marker
      coordinate={coordinate}
      anchor={{ x: 0.5, y: 0.5 }}
      opacity={isSpare ? 0 : 1}
      accessibilityLabel={isSpare ? undefined : label}
      onPress={() => !isSpare && onPress(id)}
    >
      <View style={styles.target}>
        <Text numberOfLines={1} style={[styles.pin, { backgroundColor: fill, color: ink }]}>
          {caption ? `${sign} ${caption}` : sign}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: MISSING_TILE },
  target: {
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    maxWidth: 160,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    paddingHorizontal: SPACE.xs,
    borderWidth: OUTLINE.thin,
    borderColor: PALETTES.light.onPrimary,
    borderRadius: RADIUS.control,
    fontSize: FONT.sm,
    fontWeight: '700',
  },
});
