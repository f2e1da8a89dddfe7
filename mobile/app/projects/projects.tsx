import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AllProjectsButton } from '@/components/map/all-projects-button';
import { RecordList } from '@/components/records/record-list';
import { EmptyState } from '@/components/ui/notice';
import { usePaged } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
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
  return (
    <RecordList
      title={t(common.projects)}
      entity="project"
      rows={rows}
      loadMore={loadMore}
      row={({ name, status, startDate, endDate }) => ({
        title: name,
        detail: [t(projects[status]), format.period(startDate, endDate)],
      })}
      empty={<EmptyState icon="assignment" text={t(isManager ? projects.emptyManager : projects.emptyWorker)} />}
      add={isManager && { label: t(projects.add), onPress: () => navigation.navigate('ProjectForm') }}
      actions={<AllProjectsButton />}
      detail={(id) => <ProjectDetail id={id} />}
      navigate={(id) => navigation.navigate('Project', { id })}
    />
  );
}
