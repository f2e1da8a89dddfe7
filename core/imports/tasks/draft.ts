import type { Task } from '../../tasks/task';
import type { Place } from '../remarks';

export interface Step {
  title: string;
  done: boolean;
}

type Direct = 'dueDate' | 'dueTime' | 'doneAt' | 'priority' | 'repeat' | 'repeatFromCompletion' | 'repeatStart';

/** All that a to-do or a row says about a task. People and projects are still names. */
export interface Draft extends Place, Pick<Task, 'title' | 'done' | Direct> {
  uid?: string;
  assignee?: string;
  project?: string;
  notes: string[];
  /** Lines for the notes, from what has no field. */
  extras: string[];
  steps: Step[];
}
