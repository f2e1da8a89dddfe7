import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { usePaged } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { templates } from '@/locales/task-templates';
import { TemplateDetail } from './template';

export function TemplatesScreen({ route }: StaticScreenProps<{ projectId?: string } | undefined>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { rows, loadMore } = usePaged([], (read, limit) =>
    read.list('taskTemplate', { orderBy: ['sortName', 'id'], limit }),
  );
  return (
    <Split
      navigate={(id) => navigation.navigate('TaskTemplate', { ...route.params, id })}
      detail={(id) => <TemplateDetail id={id} projectId={route.params?.projectId} onApplied={navigation.goBack} />}
      list={(open, selectedId) => (
        <Screen title={t(templates.templates)} layout="fill">
          <List
            rows={rows}
            loadMore={loadMore}
            empty={<EmptyState icon="bookmarks" text={t(templates.empty)} />}
            renderRow={(template) => (
              <RecordRow
                entity="taskTemplate"
                record={template}
                title={template.name}
                detail={t(templates.taskCount, { n: template.tasks.length })}
                selected={template.id === selectedId}
                onPress={() => open(template.id)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
