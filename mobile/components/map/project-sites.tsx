import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { map } from '@/locales/map';
import { AddSiteButton, SiteList, useSites } from './site-list';

/** A project's Sites tab. */
export function ProjectSites({ projectId }: { projectId: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <>
      <Column padded>
        <Columns>
          <Button icon="map" label={t(map.title)} onPress={() => navigation.navigate('ProjectMap', { projectId })} />
          <AddSiteButton projectId={projectId} />
        </Columns>
      </Column>
      <SiteList sites={useSites(projectId)} />
    </>
  );
}
