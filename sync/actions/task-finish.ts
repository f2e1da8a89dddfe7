import { dateIn, toInstant } from '@forestry/core/calendar/zone';
import { pick } from '@forestry/core/records/parse';
import { nextDue } from '@forestry/core/tasks/repeat';
import { workFields, type Task } from '@forestry/core/tasks/task';
import { v5 } from 'uuid';
import type { Engine } from '../engine';
import type { Writer } from '../local/writer';

export type Undo = () => Promise<unknown>;

const SUCCESSORS = '6f0c1b0e-5d0a-4b53-9a4e-0f6d2f7a8c31';
const HANDED_ON = [...Object.keys(workFields), 'projectId', 'assigneeId', 'siteId', 'stackId', 'addressId'];

/** Every device works out the same id, so that two offline ticks make one next occurrence, with one checklist. */
const successorOf = (id: string): string => v5(id, SUCCESSORS);

async function copyChecklist(writer: Writer, from: Task, taskId: string): Promise<void> {
  const steps = await writer.context.find('checklistItem', 'taskId', from.id);
  const ids = steps.map(({ id }) => successorOf(id));
  await writer.preload('checklistItem', ids);
  for (const { id, title, position } of steps) {
    await writer.create('checklistItem', { id: successorOf(id), taskId, title, position });
  }
}

async function makeNext(writer: Writer, task: Task): Promise<Task | undefined> {
  const { timeZone } = writer.context;
  const due = nextDue(task, dateIn(task.doneAt!, timeZone), timeZone);
  if (!due) return undefined;
  const id = successorOf(task.id);
  const takenBack = await writer.get('task', id);
  if (takenBack && !takenBack.deleted) return undefined;
  const { date, repeat, repeatStart = null } = due;
  const series = { id, repeat, repeatStart, seriesId: task.seriesId ?? task.id, previousId: task.id };
  await writer.create('task', { ...pick(task, HANDED_ON), ...series, dueDate: takenBack && date });
  await copyChecklist(writer, task, id);
  // The date goes apart from the rest, which is the same whoever ticks, and whenever.
  return writer.update('task', id, { countedDate: date });
}

/** An occurrence on which someone has begun stays. */
async function takeBackNext(writer: Writer, task: Task): Promise<void> {
  const next = await writer.get('task', successorOf(task.id));
  if (!next || next.deleted || next.done) return;
  const { context } = writer;
  const begun =
    (await context.find('checklistItem', 'taskId', next.id)).some(({ done }) => done) ||
    (await context.has('taskComment', 'taskId', next.id)) ||
    (await context.has('photo', 'ownerId', next.id));
  if (!begun) await writer.remove('task', next.id);
}

/** The tasks that are still there, as they are now. */
export async function liveTasks(writer: Writer, ids: readonly string[]): Promise<Task[]> {
  await writer.preload('task', ids);
  const tasks = await Promise.all(ids.map((id) => writer.get('task', id)));
  return tasks.filter((task): task is Task => !!task && !task.deleted);
}

/** A task that repeats stays as history. Returns the next occurrences. */
async function finish(writer: Writer, tasks: readonly Task[], former?: ReadonlyMap<string, Task>): Promise<Task[]> {
  const { actor, now } = writer.context;
  const next: Task[] = [];
  for (const task of tasks) {
    const { doneAt, doneBy } = former?.get(task.id) ?? { doneAt: toInstant(now), doneBy: actor.id };
    const made = await makeNext(writer, await writer.update('task', task.id, { done: true, doneAt, doneBy }));
    if (made) next.push(made);
  }
  return next;
}

const openAmong = async (writer: Writer, ids: readonly string[]): Promise<Task[]> =>
  (await liveTasks(writer, ids)).filter(({ done }) => !done);

export function finishTasks(engine: Engine, ids: readonly string[]): Promise<{ next: Task[]; undo: Undo }> {
  return engine.write(async (writer) => {
    const open = await openAmong(writer, ids);
    const finished = open.map(({ id }) => id);
    return { next: await finish(writer, open), undo: () => reopenTasks(engine, finished) };
  });
}

/** Its Undo gives each task back to whoever had finished it. */
export function reopenTasks(engine: Engine, ids: readonly string[]): Promise<Undo> {
  return engine.write(async (writer) => {
    const finished = (await liveTasks(writer, ids)).filter(({ done }) => done);
    for (const task of finished) {
      await writer.update('task', task.id, { done: false });
      if (task.repeat) await takeBackNext(writer, task);
    }
    const former = new Map(finished.map((task) => [task.id, task]));
    return () => engine.write(async (again) => finish(again, await openAmong(again, [...former.keys()]), former));
  });
}
