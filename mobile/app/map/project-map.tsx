import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MapScreen } from '@/components/map/map-screen';
import { AbsentScreen } from '@/components/ui/screen';
import { useRecord } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { map } from '@/locales/map';

export function ProjectMapScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const t = useText();
  const project = useRecord('project', route.params.projectId);
  return project ? <MapScreen project={project} /> : <AbsentScreen title={t(map.title)} record={project} />;
}

export function ProjectsMapScreen(): ReactElement {
  return <MapScreen />;
}
