import type { Task } from '@forestry/core/tasks/task';
import { listTasks, type ListedTask } from '@forestry/sync/tasks/queries';
import type { Reader } from '@forestry/sync/records';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, SectionHeading } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { tasks } from '@/locales/tasks';

const SHOWN = 5;

/** It walks back from one occurrence to the one before, so a long series costs no more than a short one. */
async function readEarlier(read: Reader, previousId: Task['previousId']): Promise<ListedTask[]> {
  const ids: string[] = [];
  for (let id = previousId; id && ids.length < SHOWN; id = (await read.get('task', id))?.previousId) ids.push(id);
  const earlier = ids.length > 0 ? await listTasks(read, { where: { id: { in: ids } } }) : [];
  return earlier.filter(({ done }) => done).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** The occurrences before this one. Each opens with its own checklist, and leads further back. */
export function TaskHistory({ previousId }: Pick<Task, 'previousId'>): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const earlier = useLive([previousId], (read) => readEarlier(read, previousId));
  if (!earlier?.length) return null;
  return (
    <>
      <SectionHeading title={t(tasks.history)} />
      {earlier.map(({ id, doneAt, personName, steps, stepsDone, comments }) => (
        <Row
          key={id}
          icon="history"
          title={format.dateTime(doneAt!)}
          detail={[personName, comments > 0 && t(tasks.commentCount, { n: comments })]}
          value={steps > 0 ? `${stepsDone}/${steps}` : undefined}
          onPress={() => navigation.dispatch(StackActions.push('Task', { id }))}
        />
      ))}
    </>
  );
}
