import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { map } from '@/locales/map';

export function AllProjectsButton(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return <IconButton icon="map" label={t(map.allProjects)} onPress={() => navigation.navigate('ProjectsMap')} />;
}
