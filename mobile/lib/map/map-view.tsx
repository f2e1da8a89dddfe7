import { idFrom } from '@forestry/core/imports/new-records';
import { Directory, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import NativeMap, { Marker, Polygon, UrlTile, type Region } from 'react-native-maps';
import { FONT, OUTLINE, PALETTES, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import {
  MARGIN_DEGREES,
  MARKER_LOOKS,
  MISSING_TILE,
  TILE_REFRESH_S,
  type Area,
  type MapMarker,
  type MapViewProps,
} from './map-scene';

const IS_ANDROID = Platform.OS === 'android';
const TILE_PIXELS = 256;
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

/** The library names a stored tile by its place alone, and iOS also stores the answer to a wrong token. */
function tileFolder(urlTemplate: string): string {
  const folder = new Directory(Paths.cache, 'map-tiles', idFrom(urlTemplate));
  folder.create({ idempotent: true, intermediates: true });
  return folder.uri;
}

/** The configured tiles in place of the system's map. Tiles that have been seen are kept for use offline. */
export function MapView({ start, ...props }: MapViewProps): ReactElement {
  const [region, setRegion] = useState(() => regionOf(start));
  // Android's map loses track of its markers when one is removed, or added other than last, so it is made anew then.
  const places = IS_ANDROID ? props.markers.flatMap(({ id, kind }) => (kind === 'me' ? [] : id)).join() : undefined;
  return <TiledMap key={places} {...props} region={region} onMoved={setRegion} />;
}

interface TiledMapProps extends Omit<MapViewProps, 'start'> {
  region: Region;
  onMoved(region: Region): void;
}

function TiledMap({ tiles: { urlTemplate }, markers, region, onMoved, onLongPress, ref }: TiledMapProps): ReactElement {
  const map = useRef<NativeMap>(null);
  const [initialRegion] = useState(region);
  const [cachePath] = useState(() => tileFolder(urlTemplate));
  useImperativeHandle(ref, () => ({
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
      onRegionChangeComplete={onMoved}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {IS_ANDROID && <Polygon coordinates={EUROPE} fillColor={MISSING_TILE} strokeWidth={0} zIndex={0} />}
      {/* No `maximumNativeZ`: past it the library enlarges the wrong part of a tile whose size it does not know. */}
      <UrlTile
        urlTemplate={urlTemplate}
        tileSize={urlTemplate.includes('@2x') ? 2 * TILE_PIXELS : TILE_PIXELS}
        tileCachePath={cachePath}
        tileCacheMaxAge={TILE_REFRESH_S}
        shouldReplaceMapContent
        zIndex={1}
      />
      {markers.map((marker) => (
        <Pin key={marker.id} {...marker} />
      ))}
    </NativeMap>
  );
}

function Pin({ kind, lat, lon, caption, label, onPress }: MapMarker): ReactElement {
  const { fill, sign } = MARKER_LOOKS[kind];
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View style={styles.target}>
        <Text numberOfLines={1} style={[styles.pin, { backgroundColor: fill }]}>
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
    color: PALETTES.light.onPrimary,
    fontSize: FONT.sm,
    fontWeight: '700',
  },
});
