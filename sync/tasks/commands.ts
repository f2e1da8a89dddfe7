import { pick } from '@forestry/core/records/parse';
import { isOwnerOrManager } from '@forestry/core/records/permissions';
import type { Input } from '@forestry/core/records/types';
import type { Task } from '@forestry/core/tasks/task';
import type { Engine } from '../engine';
import { liveTasks, type Undo } from './finish';

function changeTasks(engine: Engine, ids: readonly string[], changeOf: (task: Task) => Input<'task'>): Promise<Undo> {
  return engine.write(async (writer) => {
    const before = await liveTasks(writer, ids);
    for (const task of before) await writer.update('task', task.id, changeOf(task));
    return () =>
      engine.write(async (undoer) => {
        for (const task of before) {
          if ((await liveTasks(undoer, [task.id])).length === 0) continue;
          await undoer.update('task', task.id, pick(task, Object.keys(changeOf(task))), { undoes: task });
        }
      });
  });
}

export const assignTasks = (engine: Engine, ids: readonly string[], assigneeId: string | null): Promise<Undo> =>
  changeTasks(engine, ids, () => ({ assigneeId }));

/** It moves this occurrence alone: a series keeps its schedule. */
export const postponeTasks = (engine: Engine, ids: readonly string[], dueDate: string): Promise<Undo> =>
  changeTasks(engine, ids, (task) =>
    task.repeat ? { dueDate, repeatStart: task.repeatStart ?? task.dueDate } : { dueDate },
  );

/** Deletes those that this person may delete, and says how many that were. */
export function deleteTasks(engine: Engine, ids: readonly string[]): Promise<{ deleted: number; undo: Undo }> {
  return engine.write(async (writer) => {
    const tasks = await liveTasks(writer, ids);
    const own = tasks.filter(({ createdBy }) => isOwnerOrManager(createdBy, writer.context.actor));
    for (const { id } of own) await writer.remove('task', id);
    const undo = (): Promise<void> =>
      engine.write(async (again) => {
        // One that the server had refused leaves no trace, and is made again.
        for (const task of own) await again.create('task', task);
      });
    return { deleted: own.length, undo };
  });
}
