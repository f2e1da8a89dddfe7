import { isOwnerOrManager } from '@forestry/core/records/permissions';
import { applyTemplate, type TemplateUse } from '@forestry/sync/tasks/templates';
import type { Local } from '@forestry/sync/records';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DateField } from '@/components/form/fields';
import { Form, FormError, useFormHandle } from '@/components/form/form';
import { ProjectField } from '@/components/projects/project-field';
import { FlagNotice } from '@/components/sync/flag-notice';
import { AssigneeField } from '@/components/tasks/assignee-field';
import { TemplateNameSheet } from '@/components/tasks/template-name-sheet';
import { TemplateTasks } from '@/components/tasks/template-tasks';
import { Button, IconButton } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { AbsentScreen, Screen } from '@/components/ui/screen';
import { useLeave } from '@/components/ui/split';
import { useRemove } from '@/hooks/use-action';
import { useRecord } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { templates } from '@/locales/task-templates';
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

function ApplyForm({ template, projectId, onApplied }: Props & { template: Local<'taskTemplate'> }): ReactElement {
  const t = useText();
  const me = useMe();
  const engine = useEngine();
  const remove = useRemove();
  const leave = useLeave();
  const [renaming, setRenaming] = useState(false);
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
        actions={<IconButton icon="edit" label={t(templates.rename)} onPress={() => setRenaming(true)} />}
        footer={
          <>
            <FormError />
            <Button kind="primary" icon="library-add" label={t(templates.apply, { n })} onPress={handle.submit} />
          </>
        }
      >
        <Column padded gap="md">
          <FlagNotice entity="taskTemplate" record={template} />
          <ProjectField optional />
          <DateField name="startDate" label={t(templates.startDate)} />
          <AssigneeField />
        </Column>
        <TemplateTasks template={template} />
        {isOwnerOrManager(template.createdBy, me) && (
          <Column padded>
            <Button kind="warn" icon="delete" label={t(templates.delete)} onPress={onDelete} />
          </Column>
        )}
        {renaming && (
          <TemplateNameSheet
            title={t(templates.rename)}
            name={template.name}
            onSave={(name) => engine.update('taskTemplate', template.id, { name })}
            onClose={() => setRenaming(false)}
          />
        )}
      </Screen>
    </Form>
  );
}
