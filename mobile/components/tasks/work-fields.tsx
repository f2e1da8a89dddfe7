import { PRIORITIES } from '@forestry/core/tasks/due';
import { choiceOf } from '@forestry/core/tasks/repeat-choice';
import type { Priority, Task } from '@forestry/core/tasks/task';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/form/fields';
import { useText } from '@/hooks/use-text';
import { tasks } from '@/locales/tasks';

/** A task, or a template's task, as the values of its form. */
export const workValues = (task: Pick<Task, 'repeat' | 'priority'>, timeZone: string): FieldValues => ({
  ...task,
  ...(task.repeat ? choiceOf(task.repeat, timeZone) : { frequency: null, interval: 1 }),
  priority: task.priority === 'normal' ? null : (task.priority ?? null),
});

/** The checklist is the text `steps`, with a step on each line. */
export function WorkFields({ withChecklist }: { withChecklist: boolean }): ReactElement {
  const t = useText();
  const priorities = PRIORITIES.map((value) => ({ value: value === 'normal' ? null : value, label: t(tasks[value]) }));
  return (
    <>
      <ChoiceField<Priority | null> name="priority" label={t(tasks.priority)} options={priorities} />
      {withChecklist && <TextField name="steps" label={t(tasks.checklist)} hint={t(tasks.checklistHint)} multiline />}
      <TextField name="notes" label={t(tasks.notes)} multiline />
    </>
  );
}
