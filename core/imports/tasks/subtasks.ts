import type { Translate } from '../../locales/phrase';
import { taskNotes } from '../../locales/task-notes';
import { noteLine } from '../text';
import type { Draft } from './draft';

/** A checklist item has only a title and a tick, so all else that the subtask says goes into the task's notes. */
function addStep(task: Draft, subtask: Draft, t: Translate): void {
  const { title, done, dueDate, dueTime, priority, repeat, assignee, notes, extras, steps } = subtask;
  task.steps.push({ title, done }, ...steps);
  const due = dueDate && noteLine(t(taskNotes.due), `${dueDate} ${dueTime ?? ''}`.trim());
  const details = [...notes, due, priority && t(taskNotes[priority]), repeat, assignee?.name, ...extras];
  if (details.some(Boolean)) task.extras.push(noteLine(title, details.filter(Boolean).join('; ')));
}

/** Subtasks at any depth become the checklist of the task at the top. */
export function nest(drafts: readonly Draft[], parentOf: (draft: Draft) => Draft | undefined, t: Translate): Draft[] {
  const tops = new Map<Draft, Draft>();
  for (const draft of drafts) {
    const path = new Set<Draft>();
    let at = draft;
    while (!tops.has(at)) {
      path.add(at);
      const parent = parentOf(at);
      // Tasks that are each other's parents end at the last one reached.
      if (!parent?.title || !at.title || path.has(parent)) tops.set(at, at);
      else at = parent;
    }
    for (const below of path) tops.set(below, tops.get(at) ?? at);
  }
  for (const draft of drafts) {
    const top = tops.get(draft) ?? draft;
    if (top !== draft) addStep(top, draft, t);
  }
  return drafts.filter((draft) => tops.get(draft) === draft);
}
