import { listOpen } from '@forestry/sync/tasks/queries';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { templates } from '@/locales/task-templates';
import { tasks } from '@/locales/tasks';
import { QuickAdd } from './quick-add';
import { SaveTemplateSheet } from './save-template-sheet';
import type { TaskLink } from './task-link';
import { TaskRow } from './task-row';

const SHOWN = 20;

/** The open tasks of a project, an address, a site or a stack, inside that record's screen. */
export function LinkedTasks({ link }: { link: TaskLink }): ReactElement {
  const t = useText();
  const today = useToday();
  const navigation = useNavigation();
  const [saving, setSaving] = useState(false);
  const rows = useLive([link], (read) => listOpen(read, { where: link }, SHOWN + 1));
  const { projectId } = link;
  const ofProject = projectId && !link.siteId && !link.stackId && !link.addressId;
  return (
    <Column>
      {rows?.slice(0, SHOWN).map((task) => (
        <TaskRow key={task.id} task={task} today={today} without={projectId ? 'projectId' : undefined} />
      ))}
      {rows && rows.length > SHOWN && (
        <Row
          icon="list"
          title={t(tasks.showAll)}
          onPress={() => navigation.navigate('Tasks', { ...link, view: 'all' })}
        />
      )}
      <Column padded gap="sm">
        {rows?.length === 0 && <Text variant="detail">{t(tasks.emptyAll)}</Text>}
        <QuickAdd today={today} link={link} />
        <Columns min={200}>
          <Button
            kind="quiet"
            icon="history"
            label={t(tasks.showDone)}
            onPress={() => navigation.navigate('Tasks', { ...link, view: 'done' })}
          />
          {ofProject && (
            <Button
              kind="quiet"
              icon="library-add"
              label={t(templates.use)}
              onPress={() => navigation.navigate('TaskTemplates', { projectId })}
            />
          )}
          {ofProject && (
            <Button kind="quiet" icon="bookmark-add" label={t(templates.saveAs)} onPress={() => setSaving(true)} />
          )}
        </Columns>
      </Column>
      {saving && projectId && <SaveTemplateSheet source={{ projectId }} onClose={() => setSaving(false)} />}
    </Column>
  );
}
