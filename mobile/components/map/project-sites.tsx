import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { map } from '@/locales/map';
import { MapReadiness } from './map-readiness';
import { AddSiteButton, SiteList, useSites } from './site-list';
import { WorkOrderButton } from './work-order-button';

/** A project's Sites tab. */
export function ProjectSites({ projectId }: { projectId: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <>
      <Column padded gap="sm">
        <Columns>
          <Button icon="map" label={t(map.title)} onPress={() => navigation.navigate('ProjectMap', { projectId })} />
          <AddSiteButton projectId={projectId} />
        </Columns>
        <WorkOrderButton projectId={projectId} />
        <MapReadiness projectId={projectId} />
      </Column>
      <SiteList sites={useSites([projectId])} />
    </>
  );
}
