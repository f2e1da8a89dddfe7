import { date } from '@forestry/core/records/fields';
import type { TaskTemplate } from '@forestry/core/tasks/task-template';
import { LIMITS } from '@forestry/core/wire/limits';
import { dueDateIn } from '@forestry/sync/tasks/templates';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Row, SectionHeading } from '@/components/ui/row';
import { useFormat, useText } from '@/hooks/use-text';
import { templates } from '@/locales/task-templates';
import { tasks } from '@/locales/tasks';
import { TemplateTaskSheet } from './template-task-sheet';
import { rhythmText } from './wording';

/** A template's tasks, dated from the form's `startDate`. A tap edits one in the template. */
export function TemplateTasks({ template }: { template: TaskTemplate }): ReactElement {
  const t = useText();
  const format = useFormat();
  const startDate = date.safeParse(useWatch({ name: 'startDate' })).data;
  // The sheet keeps the template that it was opened with, since a colleague's edit may move the tasks meanwhile.
  const [edited, edit] = useState<{ template: TaskTemplate; index: number }>();
  return (
    <>
      <SectionHeading title={t(tasks.tasks)} />
      {template.tasks.map((task, index) => {
        const due = startDate && dueDateIn(task, startDate);
        const detail = [
          due ? `${format.date(due)} ${task.dueTime ?? ''}`.trim() : t(tasks.undated),
          task.repeat && rhythmText(task.repeat, { t, format }),
          task.checklist?.join(', '),
        ];
        return (
          <Row
            key={index}
            title={task.title}
            detail={detail}
            mark={<Icon name="edit" color="primary" />}
            onPress={() => edit({ template, index })}
          />
        );
      })}
      <Column padded>
        <Button
          icon="add"
          label={t(templates.extend)}
          disabled={template.tasks.length >= LIMITS.listLength}
          onPress={() => edit({ template, index: template.tasks.length })}
        />
      </Column>
      {edited && <TemplateTaskSheet {...edited} onClose={() => edit(undefined)} />}
    </>
  );
}
