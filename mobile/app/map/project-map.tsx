import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AddSiteButton, SiteList, useSites } from '@/components/map/site-list';
import { SiteMap } from '@/components/map/site-map';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { AbsentScreen, Screen } from '@/components/ui/screen';
import { useRecord } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { loadMapLibrary, type MapLibrary } from '@/lib/map/map-library';
import { canDrawMap } from '@/lib/map/map-scene';
import { map } from '@/locales/map';
import { useSession } from '@/stores/session';

/** The map, or the list of sites where there can be none. */
export function ProjectMapScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const t = useText();
  const { projectId } = route.params;
  const project = useRecord('project', projectId);
  const sites = useSites(projectId);
  const tiles = useSession(({ session }) => (canDrawMap() ? session?.account.map : undefined));
  const [library, setLibrary] = useState<MapLibrary | 'failed'>();
  useEffect(() => void (tiles && loadMapLibrary().then(setLibrary, () => setLibrary('failed'))), [tiles]);

  if (!project) return <AbsentScreen title={t(map.title)} record={project} />;
  if (!tiles || library === 'failed') {
    return (
      <Screen
        title={project.name}
        typedTitle
        layout="rows"
        footer={<AddSiteButton kind="primary" projectId={projectId} />}
      >
        <Column padded>
          <Notice icon="map" text={t(tiles ? map.failed : map.notSetUp)} />
        </Column>
        <SiteList sites={sites} />
      </Screen>
    );
  }
  return (
    <Screen title={project.name} typedTitle layout="fill">
      {library && sites && <SiteMap MapView={library.MapView} tiles={tiles} projectId={projectId} sites={sites} />}
    </Screen>
  );
}
