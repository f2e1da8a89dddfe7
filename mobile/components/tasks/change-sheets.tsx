import { RuleError } from '@forestry/core/records/problem';
import { quickDates } from '@forestry/core/tasks/due';
import type { ReactElement } from 'react';
import { DateField } from '@/components/form/fields';
import { Form, useFormHandle } from '@/components/form/form';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { OptionSheet } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/hooks/use-now';
import { useFormat, useText } from '@/hooks/use-text';
import { tasks } from '@/locales/tasks';
import { usePeopleOptions } from './people';
import { useTaskActions } from './use-task-actions';

interface Props {
  ids: readonly string[];
  onClose(): void;
  onChanged?(): void;
}

/** With no `current`, as for several tasks, no option is marked. */
export function AssignSheet({
  ids,
  onClose,
  onChanged,
  current = '?',
}: Props & { current?: string | null }): ReactElement {
  const t = useText();
  const { assign } = useTaskActions();
  return (
    <OptionSheet
      label={t(tasks.assign)}
      options={usePeopleOptions(current)}
      none={t(tasks.nobody)}
      value={current}
      onChange={(assigneeId) => void assign(ids, assigneeId).then((succeeded) => succeeded && onChanged?.())}
      onClose={onClose}
    />
  );
}

export function PostponeSheet({ ids, onClose, onChanged }: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { postpone } = useTaskActions();
  async function moveTo(date: string): Promise<void> {
    if (!(await postpone(ids, date))) return;
    onClose();
    onChanged?.();
  }
  const handle = useFormHandle<{ date?: string }>({}, async ({ date }) => {
    if (!date) throw new RuleError([{ code: 'required', field: 'date' }]);
    await moveTo(date);
  });
  return (
    <Sheet title={t(tasks.postpone)} layout="rows" onClose={onClose}>
      {quickDates(today).map(([name, date]) => (
        <Row
          key={name}
          icon="event"
          title={t(tasks[name])}
          detail={format.date(date, 'weekday')}
          onPress={() => void moveTo(date)}
        />
      ))}
      <Form handle={handle}>
        <Column padded gap="md">
          <DateField name="date" label={t(tasks.otherDate)} />
          <Button label={t(tasks.postpone)} onPress={handle.submit} />
        </Column>
      </Form>
    </Sheet>
  );
}
