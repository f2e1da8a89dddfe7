import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '@/components/form/fields';
import { useText } from '@/hooks/use-text';
import { tasks } from '@/locales/tasks';
import { usePeopleOptions } from './people';

export function AssigneeField(): ReactElement {
  const t = useText();
  const options = usePeopleOptions(useWatch({ name: 'assigneeId' }));
  return <SelectField name="assigneeId" label={t(tasks.assignee)} options={options} none={t(tasks.nobody)} />;
}
