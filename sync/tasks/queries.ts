import { plusDays } from '@forestry/core/calendar/dates';
import { foldName } from '@forestry/core/search/fold';
import type { SqlValue } from '../local/database';
import { columnOf, filterSql, type Filter, type Query } from '../local/query';
import type { Local, Reader } from '../local/reader';
import { withAliases } from '../addresses/successors';

/** A task with what its row shows of other records. */
export type ListedTask = Local<'task'> & {
  projectName?: string;
  /** Who finished it, or while it is open, who is to do it. */
  personName?: string;
  steps: number;
  stepsDone: number;
  comments: number;
};

export type GroupField = 'assigneeId' | 'projectId';

const BY_DUE = ['rank', 'id'] as const;

async function namesOf(
  read: Reader,
  entity: 'user' | 'project',
  ids: readonly (string | null | undefined)[],
): Promise<Map<string | null | undefined, string>> {
  const wanted = [...new Set(ids)].filter((id) => typeof id === 'string');
  if (wanted.length === 0) return new Map();
  const named = await read.pluck(entity, ['id', 'name'], { where: { id: { in: wanted } } });
  return new Map(named.map(({ id, name }) => [id, name]));
}

async function listed(read: Reader, tasks: readonly Local<'task'>[]): Promise<ListedTask[]> {
  if (tasks.length === 0) return [];
  const where = { taskId: { in: tasks.map(({ id }) => id) } };
  const personOf = (task: Local<'task'>): string | null | undefined => (task.done ? task.doneBy : task.assigneeId);
  const projectIds = tasks.map(({ projectId }) => projectId);
  const [people, projects, steps, comments] = await Promise.all([
    namesOf(read, 'user', tasks.map(personOf)),
    namesOf(read, 'project', projectIds),
    read.pluck('checklistItem', ['taskId', 'done'], { where }),
    read.pluck('taskComment', ['taskId'], { where }),
  ]);
  const rows = new Map<string, ListedTask>();
  for (const task of tasks) {
    const names = { projectName: projects.get(task.projectId), personName: people.get(personOf(task)) };
    rows.set(task.id, { ...task, ...names, steps: 0, stepsDone: 0, comments: 0 });
  }
  for (const { taskId, done } of steps) {
    rows.get(taskId)!.steps++;
    if (done) rows.get(taskId)!.stepsDone++;
  }
  for (const { taskId } of comments) rows.get(taskId)!.comments++;
  return [...rows.values()];
}

export const listTasks = async (read: Reader, query: Query<'task'>): Promise<ListedTask[]> =>
  listed(read, await read.list('task', { ...query, where: await withAliases(read, query.where) }));

/** Every task that a filter lets through, by due date, for an export. */
export const readTasks = async (read: Reader, { where, search }: Filter<'task'>): Promise<Local<'task'>[]> =>
  read.list('task', { where: await withAliases(read, where), search, orderBy: BY_DUE });

export const readTaskIds = async (read: Reader, { where, search }: Filter<'task'>): Promise<string[]> =>
  (await read.pluck('task', ['id'], { where: await withAliases(read, where), search })).map(({ id }) => id);

/** By due date, with the undated last. */
export const listOpen = (read: Reader, { where, search }: Filter<'task'>, limit: number): Promise<ListedTask[]> =>
  listTasks(read, { where: { ...where, done: false }, search, orderBy: BY_DUE, limit });

/** The last to be finished first. */
export const listDone = (read: Reader, { where, search }: Filter<'task'>, limit: number): Promise<ListedTask[]> =>
  listTasks(read, { where: { ...where, done: true }, search, orderBy: ['-doneAt'], limit });

/** The groups that hold tasks: first the one with no person or project, then A to Z. */
async function groupsOf(read: Reader, filter: Filter<'task'>, by: GroupField): Promise<[string | null, number][]> {
  const values: SqlValue[] = [];
  const counts = `SELECT ${columnOf(by)} AS key, count(*) AS n ${filterSql('task', filter, values)} GROUP BY 1`;
  const [all] = await read.sql.all<{ text: string }>(
    `SELECT json_group_array(json_array(key, n)) AS text FROM (${counts})`,
    values,
  );
  const groups: [string | null, number][] = JSON.parse(all!.text);
  const keys = groups.map(([key]) => key);
  const names = await namesOf(read, by === 'assigneeId' ? 'user' : 'project', keys);
  const order = new Map(keys.map((key) => [key, key === null ? '' : `${foldName(names.get(key) ?? '~')} ${key}`]));
  return groups.sort(([a], [b]) => (order.get(a)! < order.get(b)! ? -1 : 1));
}

/** The open tasks by person or by project, and how many each has in all. A live query must watch `task` itself. */
export async function listGrouped(
  read: Reader,
  { where, search }: Filter<'task'>,
  by: GroupField,
  limit: number,
): Promise<(ListedTask & { groupSize: number })[]> {
  const open = { where: { ...(await withAliases(read, where)), done: false }, search };
  const groups = await groupsOf(read, open, by);
  const inGroups = (condition: string | null | { in: string[] }, most?: number): Promise<Local<'task'>[]> =>
    read.list('task', { where: { ...open.where, [by]: condition }, search, orderBy: [by, ...BY_DUE], limit: most });

  // The groups that fit whole are read at once, so that many small ones cost no more than a large one.
  const whole: string[] = [];
  const reads: Promise<Local<'task'>[]>[] = [];
  let room = limit;
  for (const [key, size] of groups) {
    if (room <= 0) break;
    if (key !== null && size <= room) whole.push(key);
    else reads.push(inGroups(key, room));
    room -= size;
  }
  if (whole.length > 0) reads.push(inGroups({ in: whole }));
  const places = new Map(groups.map(([key, size], place) => [key, { place, size }]));
  const groupOf = (task: Local<'task'>): { place: number; size: number } =>
    places.get(task[by] ?? null) ?? { place: 0, size: 0 };
  const tasks = (await Promise.all(reads)).flat().sort((a, b) => groupOf(a).place - groupOf(b).place);
  return (await listed(read, tasks)).map((task) => ({ ...task, groupSize: groupOf(task).size }));
}

/** A filter for the tasks that are due today or overdue. */
export const dueBy = (today: string): Filter<'task'>['where'] => ({ rank: { lt: plusDays(today, 1) } });

/** A person's open tasks that are due, or that were handed to them after `seenUpTo`. None counts twice. */
export async function countPressing(read: Reader, userId: string, today: string, seenUpTo: string): Promise<number> {
  const mine = { done: false, assigneeId: userId };
  const [due, fresh] = await Promise.all([
    read.count('task', { where: { ...mine, ...dueBy(today) } }),
    read.count('task', { where: { ...mine, rank: { gte: plusDays(today, 1) }, assignedAt: { gt: seenUpTo } } }),
  ]);
  return due + fresh;
}
