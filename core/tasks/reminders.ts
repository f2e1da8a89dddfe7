import { instantAt } from '../calendar/zone';
import type { Task } from './task';
import { getOrInsert } from '../lists/get-or-insert';

/** iOS keeps no more pending notifications than this. */
const MAX_REMINDERS = 64;
/** When a task with no time of its own is announced. */
const MORNING = '07:00';

export type DueTask = Pick<Task, 'id' | 'title' | 'dueDate' | 'dueTime'>;

export interface PlannedReminder {
  at: string;
  tasks: DueTask[];
}

/** The next reminders. Tasks that fall due together share one, so that the phone rings once. */
export function planReminders(tasks: readonly DueTask[], now: number, timeZone: string): PlannedReminder[] {
  const byInstant = new Map<string, DueTask[]>();
  for (const task of tasks) {
    const at = task.dueDate && instantAt(task.dueDate, task.dueTime ?? MORNING, timeZone);
    if (at && Date.parse(at) > now) getOrInsert(byInstant, at, () => []).push(task);
  }
  const instants = [...byInstant.keys()].sort().slice(0, MAX_REMINDERS);
  return instants.map((at) => ({ at, tasks: byInstant.get(at)! }));
}
