import { dateIn } from '@forestry/core/calendar/zone';
import { dueGroupOf } from '@forestry/core/tasks/due';
import { dueBy, listDone, listGrouped, listOpen, type GroupField, type ListedTask } from '@forestry/sync/tasks/queries';
import type { Filter, Reader } from '@forestry/sync/records';
import type { Wording } from '@forestry/core/locales/wording';
import { tasks } from '@/locales/tasks';
import type { TaskLink } from './task-link';

export const TABS = ['mine', 'all', 'done'] as const;

/** Everything that decides which tasks the list shows. */
export interface TaskView extends TaskLink {
  tab: (typeof TABS)[number];
  by: GroupField;
  search: string;
  personId?: string;
  onlyHigh?: boolean;
  onlyDue?: boolean;
}

export interface Heading {
  id: string;
  heading: string;
  count?: number;
}

/** A row carries the view that it was read for, since the list keeps its rows while the next view loads. */
export type ViewedTask = ListedTask & { groupSize?: number; grouping: GroupField | 'due' | 'done' };

const FILTERS = ['personId', 'projectId', 'addressId', 'siteId', 'stackId', 'onlyHigh', 'onlyDue'] as const;
export const NO_FILTERS: Partial<TaskView> = Object.fromEntries(FILTERS.map((name) => [name, undefined]));
export const isFiltered = (view: TaskView): boolean => FILTERS.some((name) => view[name]);

export function filterOf(view: TaskView, userId: string, today: string): Filter<'task'> {
  const { tab, personId, projectId, addressId, siteId, stackId } = view;
  const common = { projectId, addressId, siteId, stackId, priority: view.onlyHigh ? 'high' : undefined };
  const open = { done: false, assigneeId: tab === 'mine' ? userId : personId, ...(view.onlyDue && dueBy(today)) };
  return { where: { ...common, ...(tab === 'done' ? { done: true, doneBy: personId } : open) }, search: view.search };
}

export async function readView(
  read: Reader,
  { tab, by }: TaskView,
  filter: Filter<'task'>,
  limit: number,
): Promise<ViewedTask[]> {
  const rows = await (tab === 'all'
    ? listGrouped(read, filter, by, limit)
    : (tab === 'mine' ? listOpen : listDone)(read, filter, limit));
  const grouping = tab === 'all' ? by : tab === 'mine' ? 'due' : 'done';
  return rows.map((task) => ({ ...task, grouping }));
}

function headingOf(task: ViewedTask, today: string, { t, format }: Wording): [key: string, heading: string] {
  const { grouping } = task;
  if (grouping === 'assigneeId') return [task.assigneeId ?? '', task.personName ?? t(tasks.nobody)];
  if (grouping === 'projectId') return [task.projectId ?? '', task.projectName ?? t(tasks.noProject)];
  if (grouping === 'due') return [dueGroupOf(task, today), t(tasks[dueGroupOf(task, today)])];
  const day = dateIn(task.doneAt!, format.timeZone);
  return [day, day === today ? t(tasks.today) : format.date(day, 'long')];
}

/** Puts a heading before each group. An id has no `|`, so a heading's is never a task's. */
export function withHeadings(rows: readonly ViewedTask[], today: string, wording: Wording): (ViewedTask | Heading)[] {
  let last: string | undefined;
  return rows.flatMap((task) => {
    const [key, heading] = headingOf(task, today, wording);
    const starts = key !== last;
    last = key;
    return starts ? [{ id: `|${key}`, heading, count: task.groupSize }, task] : [task];
  });
}
