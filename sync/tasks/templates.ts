import { daysBetween, plusDays } from '@forestry/core/calendar/dates';
import { pick } from '@forestry/core/records/parse';
import { RuleError } from '@forestry/core/records/problem';
import { firstDue } from '@forestry/core/tasks/repeat';
import { partsOf, ruleOf, withMoreTimes } from '@forestry/core/tasks/rule';
import { workFields, type Task } from '@forestry/core/tasks/task';
import type { TaskTemplate, TemplateTask } from '@forestry/core/tasks/task-template';
import type { Engine } from '../engine';
import type { Reader } from '../local/reader';
import type { Writer } from '../local/writer';
import { deleteTasks } from './commands';
import { addSteps } from './checklist';
import type { Undo } from './finish';

export type TemplateSource = { taskId: string } | { projectId: string };

/** A finished project is the usual model, so finished tasks count. A series counts once: as it is now, at its first date. */
async function tasksOf(read: Reader, source: TemplateSource): Promise<Task[]> {
  if ('taskId' in source) return read.list('task', { where: { id: source.taskId } });
  const where = { done: { in: [false, true] }, projectId: source.projectId };
  const series = new Map<string, Task>();
  for (const task of await read.list('task', { where, orderBy: ['rank', 'id'] })) {
    const first = series.get(task.seriesId ?? task.id) ?? task;
    series.set(task.seriesId ?? task.id, { ...task, dueDate: first.dueDate });
  }
  return [...series.values()];
}

/** The repeat with no last date, and with all of its times: each occurrence counts only those that are left. */
async function wholeRepeat(writer: Writer, { repeat, previousId }: Task): Promise<string | undefined> {
  if (!repeat) return undefined;
  const earlier = new Set<string>();
  let id = previousId;
  while (id && !earlier.has(id)) {
    const previous = await writer.get('task', id);
    if (!previous?.repeat || !partsOf(previous.repeat).COUNT) break;
    earlier.add(id);
    id = previous.previousId;
  }
  return ruleOf({ ...partsOf(withMoreTimes(repeat, earlier.size)), UNTIL: '' });
}

/** Dates become days from the earliest. People, links and a repeat's last date belong to one job, and are left out. */
export function saveTemplate(engine: Engine, name: string, source: TemplateSource): Promise<TaskTemplate> {
  return engine.write(async (writer) => {
    const models = await tasksOf(writer.read, source);
    const steps = await writer.read.list('checklistItem', {
      where: { taskId: { in: models.map(({ id }) => id) } },
      orderBy: ['position', 'id'],
    });
    const [start] = models.flatMap(({ dueDate }) => dueDate ?? []).sort();
    const tasks: TemplateTask[] = [];
    for (const task of models) {
      tasks.push({
        ...pick(task, Object.keys(workFields)),
        title: task.title,
        repeat: await wholeRepeat(writer, task),
        offsetDays: start && task.dueDate ? daysBetween(start, task.dueDate) : null,
        checklist: steps.filter(({ taskId }) => taskId === task.id).map(({ title }) => title),
      });
    }
    return writer.create('taskTemplate', { name, tasks });
  });
}

/**
 * Replaces a template's task, adds one past the last `index`, or with no `task` takes one out. They stay in the order
 * of their days. `seen` is the template as it was on the screen.
 */
export async function setTemplateTask(
  engine: Engine,
  seen: TaskTemplate,
  index: number,
  task?: TemplateTask,
): Promise<Undo> {
  const dayOf = ({ offsetDays }: TemplateTask): number => offsetDays ?? Number.MAX_SAFE_INTEGER;
  const tasks = [...seen.tasks.slice(0, index), ...(task ? [task] : []), ...seen.tasks.slice(index + 1)];
  await engine.update('taskTemplate', seen.id, { tasks: tasks.sort((a, b) => dayOf(a) - dayOf(b)) }, { seen });
  return () => engine.update('taskTemplate', seen.id, { tasks: seen.tasks });
}

export interface TemplateUse {
  startDate: string;
  projectId?: string | null;
  assigneeId?: string | null;
}

/** A task that repeats, or has a time, needs a date. A repeat begins on the first day that it names. */
export function dueDateIn({ offsetDays, repeat, dueTime }: TemplateTask, startDate: string): string | null {
  if (typeof offsetDays !== 'number' && !repeat && !dueTime) return null;
  const date = plusDays(startDate, offsetDays ?? 0);
  return repeat ? firstDue(repeat, date) : date;
}

export function applyTemplate(engine: Engine, template: TaskTemplate, use: TemplateUse): Promise<Undo> {
  return engine.write(async (writer) => {
    const { startDate, projectId, assigneeId } = use;
    if (!startDate) throw new RuleError([{ code: 'required', field: 'startDate' }]);
    const ids: string[] = [];
    for (const model of template.tasks) {
      const dueDate = dueDateIn(model, startDate);
      const { id } = await writer.create('task', { ...model, dueDate, projectId, assigneeId });
      await addSteps(writer, id, model.checklist ?? []);
      ids.push(id);
    }
    return () => deleteTasks(engine, ids);
  });
}
