import { noteLine } from '../text';
import type { Draft } from './draft';

/** A checklist item has only a title and a tick, so all else that the subtask says goes into the task's notes. */
function addStep(task: Draft, { title, done, dueDate, dueTime, priority, repeat, assignee, ...sub }: Draft): void {
  task.steps.push({ title, done });
  const due = dueDate && noteLine('Due', `${dueDate} ${dueTime ?? ''}`.trim());
  const details = [...sub.notes, due, priority && noteLine('Priority', priority), repeat, assignee, ...sub.extras];
  if (details.some(Boolean)) task.extras.push(noteLine(title, details.filter(Boolean).join('; ')));
}

/** Subtasks at any depth become the checklist of the task at the top. Each draft comes with its parent's UID. */
export function nest(drafts: ReadonlyMap<Draft, string>): Draft[] {
  const byUid = new Map([...drafts.keys()].map((draft) => [draft.uid, draft]));
  const tops = new Map<Draft, Draft>();
  for (const draft of drafts.keys()) {
    const path = new Set<Draft>();
    let at = draft;
    for (; !tops.has(at);) {
      path.add(at);
      const parent = byUid.get(drafts.get(at)!);
      // Tasks that are each other's parents end at the last one reached.
      if (!parent?.title || !at.title || path.has(parent)) tops.set(at, at);
      else at = parent;
    }
    for (const below of path) tops.set(below, tops.get(at)!);
  }
  for (const draft of drafts.keys()) if (tops.get(draft) !== draft) addStep(tops.get(draft)!, draft);
  return [...drafts.keys()].filter((draft) => tops.get(draft) === draft);
}
