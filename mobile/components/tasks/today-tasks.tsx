import { dueBy, listOpen } from '@forestry/sync/tasks/queries';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, SectionHeading } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { tasks } from '@/locales/tasks';
import { useMe } from '@/stores/session';
import { TaskRow } from './task-row';

/** The way to all tasks counts as one. More rows would push the day's entries off a small screen. */
const ROWS = 3;

/** The user's tasks for the day, the overdue ones included. */
export function TodayTasks(): ReactElement | null {
  const t = useText();
  const today = useToday();
  const navigation = useNavigation();
  const where = { assigneeId: useMe().id, ...dueBy(today) };
  const rows = useLive([where], (read) => listOpen(read, { where }, ROWS + 1));
  if (!rows?.length) return null;
  const hasMore = rows.length > ROWS;
  return (
    <>
      <SectionHeading title={t(tasks.myTasks)} />
      {rows.slice(0, hasMore ? ROWS - 1 : ROWS).map((task) => (
        <TaskRow key={task.id} task={task} today={today} without="assigneeId" />
      ))}
      {hasMore && <Row icon="list" title={t(tasks.showAll)} onPress={() => navigation.navigate('Tasks')} />}
    </>
  );
}
