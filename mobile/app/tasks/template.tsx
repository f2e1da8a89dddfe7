import { date } from '@forestry/core/records/fields';
import { isOwnerOrManager } from '@forestry/core/records/permissions';
import type { TaskTemplate } from '@forestry/core/tasks/task-template';
import { applyTemplate, dueDateIn, type TemplateUse } from '@forestry/sync/actions/task-templates';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '@/components/form/fields';
import { Form, FormError, useFormHandle } from '@/components/form/form';
import { ProjectField } from '@/components/projects/project-field';
import { AssigneeField } from '@/components/tasks/assignee-field';
import { rhythmText } from '@/components/tasks/wording';
import { Button, IconButton } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Row, SectionHeading } from '@/components/ui/row';
import { AbsentScreen, Screen } from '@/components/ui/screen';
import { useLeave } from '@/components/ui/split';
import { useRemove } from '@/hooks/use-action';
import { useRecord } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useFormat, useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { templates } from '@/locales/task-templates';
import { tasks } from '@/locales/tasks';
import { notify } from '@/stores/notices';
import { useEngine, useMe } from '@/stores/session';

interface Props {
  projectId: string | undefined;
  onApplied(): void;
}

export function TemplateScreen({ route }: StaticScreenProps<{ id: string; projectId?: string }>): ReactElement {
  const navigation = useNavigation();
  const { id, projectId } = route.params;
  // Back past the list of templates, to where the new tasks show.
  return <TemplateDetail id={id} projectId={projectId} onApplied={() => navigation.dispatch(StackActions.pop(2))} />;
}

export function TemplateDetail({ id, ...props }: Props & { id: string }): ReactElement {
  const t = useText();
  const template = useRecord('taskTemplate', id);
  if (!template) return <AbsentScreen title={t(templates.template)} record={template} />;
  return <ApplyForm {...props} template={template} />;
}

function ApplyForm({ template, projectId, onApplied }: Props & { template: TaskTemplate }): ReactElement {
  const t = useText();
  const me = useMe();
  const engine = useEngine();
  const remove = useRemove();
  const leave = useLeave();
  const n = template.tasks.length;
  const handle = useFormHandle<TemplateUse>({ projectId, startDate: useToday() }, async (use) => {
    notify(t(templates.applied, { n }), await applyTemplate(engine, template, use));
    onApplied();
  });
  const onDelete = (): Promise<unknown> => remove('taskTemplate', template.id).then((deleted) => deleted && leave());
  return (
    <Form handle={handle}>
      <Screen
        title={template.name}
        typedTitle
        layout="rows"
        actions={
          isOwnerOrManager(template.createdBy, me) && (
            <IconButton icon="delete" color="danger" label={t(common.delete)} onPress={onDelete} />
          )
        }
        footer={
          <>
            <FormError />
            <Button kind="primary" icon="library-add" label={t(templates.apply, { n })} onPress={handle.submit} />
          </>
        }
      >
        <Column padded gap="md">
          <ProjectField optional />
          <DateField name="startDate" label={t(templates.startDate)} />
          <AssigneeField />
        </Column>
        <Preview template={template} />
      </Screen>
    </Form>
  );
}

function Preview({ template }: { template: TaskTemplate }): ReactElement {
  const t = useText();
  const format = useFormat();
  const startDate = date.safeParse(useWatch({ name: 'startDate' })).data;
  return (
    <>
      <SectionHeading title={t(tasks.tasks)} />
      {template.tasks.map((task, index) => {
        const due = startDate && dueDateIn(task, startDate);
        const detail = [
          due ? format.date(due) : t(tasks.undated),
          task.repeat && rhythmText(task.repeat, { t, format }),
          task.checklist?.join(', '),
        ];
        return <Row key={index} title={task.title} detail={detail} />;
      })}
    </>
  );
}
