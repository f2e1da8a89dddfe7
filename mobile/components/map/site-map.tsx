import { nearestFirst, type Point } from '@forestry/core/places/distance';
import { formatCoordinates } from '@forestry/core/places/lv95';
import { rescuePointTitle, type RescuePoint } from '@forestry/core/emergency/rescue-point';
import type { Site } from '@forestry/core/projects/site';
import type { MapTiles } from '@forestry/core/wire/messages';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ComponentType, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { OUTLINE, RADIUS, SPACE } from '@/constants/tokens';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { themedStyles } from '@/hooks/use-theme';
import { areaAround, type MapHandle, type MapMarker, type MapViewProps } from '@/lib/map/map-scene';
import { map as text } from '@/locales/map';
import { timber } from '@forestry/core/locales/timber';
import { notify } from '@/stores/notices';
import { useOwnPosition } from './use-own-position';

interface Props {
  MapView: ComponentType<MapViewProps>;
  tiles: MapTiles;
  projectId: string;
  sites: readonly Site[];
}

/** A project's sites, the rescue points and the user's position. */
export function SiteMap({ MapView, tiles, projectId, sites }: Props): ReactElement | null {
  const t = useText();
  const styles = useStyles();
  const navigation = useNavigation();
  const map = useRef<MapHandle>(null);
  const points = useRecords('rescuePoint');
  const { position, obstacle } = useOwnPosition();
  const [shownPoint, showPoint] = useState<RescuePoint>();
  if (!points) return null;

  const markers: MapMarker[] = [
    ...points.map((point): MapMarker => {
      const { id, lat, lon, code, name } = point;
      const label = `${t(text.rescuePoint)} ${rescuePointTitle(point)}`;
      return { id, lat, lon, kind: 'rescuePoint', caption: code || name!, label, onPress: () => showPoint(point) };
    }),
    ...sites.map(({ id, lat, lon, name }): MapMarker => {
      const onPress = (): void => navigation.navigate('SiteForm', { id });
      return { id, lat, lon, kind: 'site', caption: name, label: `${t(text.site)} ${name}`, onPress };
    }),
    ...(position ? [{ id: 'me', kind: 'me' as const, ...position, label: t(text.me) }] : []),
  ];
  const start = areaAround(sites.length > 0 ? [...sites, ...nearestFirst(points, sites).slice(0, 1)] : points);
  const addSite = ({ lat, lon }: Point): void =>
    navigation.navigate('SiteForm', { projectId, lat: lat.toFixed(6), lon: lon.toFixed(6) });
  const toMe = (): void =>
    position ? map.current?.centreOn(position) : notify(t(obstacle ? timber[obstacle] : text.locating));

  return (
    <Column grow>
      <Column grow>
        <MapView ref={map} tiles={tiles} start={start} markers={markers} onLongPress={addSite} />
        <Column style={styles.controls}>
          <IconButton repeats icon="add" label={t(text.zoomIn)} onPress={() => map.current?.zoomBy(1)} />
          <IconButton repeats icon="remove" label={t(text.zoomOut)} onPress={() => map.current?.zoomBy(-1)} />
          <IconButton icon="my-location" label={t(text.toMe)} onPress={toMe} />
        </Column>
      </Column>
      <Column style={styles.legend}>
        <Text>{t(text.holdToAdd)}</Text>
        {tiles.attribution ? <Text variant="detail">{tiles.attribution}</Text> : null}
      </Column>
      {shownPoint && (
        <Sheet title={t(text.rescuePoint)} onClose={() => showPoint(undefined)}>
          <Text variant="name">{rescuePointTitle(shownPoint)}</Text>
          <Text variant="figure">{formatCoordinates(shownPoint)}</Text>
          {shownPoint.accessNote ? <Text>{shownPoint.accessNote}</Text> : null}
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  controls: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: SPACE.sm,
    borderWidth: OUTLINE.thin,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  legend: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
