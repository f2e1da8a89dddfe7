import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { usePaged } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { projects } from '@/locales/projects';
import { useIsManager } from '@/stores/session';
import { ProjectDetail } from './project';

export function ProjectsScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const { rows, loadMore } = usePaged([], (read, limit) =>
    read.list('project', { orderBy: ['status', 'sortName'], limit }),
  );
  const add = isManager && (
    <Button kind="primary" icon="add" label={t(projects.add)} onPress={() => navigation.navigate('ProjectForm')} />
  );
  return (
    <Split
      navigate={(id) => navigation.navigate('Project', { id })}
      detail={(id) => <ProjectDetail id={id} />}
      list={(open, selectedId) => (
        <Screen title={t(common.projects)} layout="fill" footer={add}>
          <List
            rows={rows}
            loadMore={loadMore}
            empty={<EmptyState icon="assignment" text={t(isManager ? projects.emptyManager : projects.emptyWorker)} />}
            renderRow={(project) => (
              <RecordRow
                entity="project"
                record={project}
                title={project.name}
                detail={[t(projects[project.status]), format.period(project.startDate, project.endDate)]}
                selected={project.id === selectedId}
                onPress={() => open(project.id)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
