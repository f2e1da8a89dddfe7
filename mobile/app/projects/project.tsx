import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ProjectTimer } from '@/components/time/project-timer';
import { IconButton } from '@/components/ui/button';
import { AbsentScreen, Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { useRecord } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { time } from '@/locales/time';
import { useIsManager } from '@/stores/session';

export function ProjectScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  return <ProjectDetail id={route.params.id} />;
}

export function ProjectDetail({ id }: { id: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const project = useRecord('project', id);
  const [tab, setTab] = useState('timer');
  if (!project) return <AbsentScreen title={t(common.project)} record={project} />;
  const edit = isManager && (
    <IconButton icon="edit" label={t(common.edit)} onPress={() => navigation.navigate('ProjectForm', { id })} />
  );
  return (
    <Screen title={project.name} typedTitle layout="rows" actions={edit}>
      <Tabs tabs={[{ value: 'timer', label: t(time.timer) }]} value={tab} onChange={setTab} />
      {tab === 'timer' && <ProjectTimer project={project} />}
    </Screen>
  );
}
