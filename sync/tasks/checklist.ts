import type { ChecklistItem } from '@forestry/core/tasks/checklist-item';
import type { Engine } from '../engine';
import type { Local, Reader } from '../local/reader';
import type { Writer } from '../local/writer';

export const readChecklist = (read: Reader, taskId: string): Promise<Local<'checklistItem'>[]> =>
  read.list('checklistItem', { where: { taskId }, orderBy: ['position', 'id'] });

/** Adds steps to the end of a checklist. Blank ones are left out. */
export async function addSteps(writer: Writer, taskId: string, titles: readonly string[]): Promise<void> {
  const filled = titles.filter((title) => title.trim());
  if (filled.length === 0) return;
  let position = (await readChecklist(writer.read, taskId)).at(-1)?.position ?? 0;
  for (const title of filled) await writer.create('checklistItem', { taskId, title, position: ++position });
}

/** Moves a step up (-1) or down (1). All are numbered anew, since two devices can give two steps one position. */
export function moveStep(engine: Engine, { id, taskId }: ChecklistItem, by: -1 | 1): Promise<void> {
  return engine.write(async (writer) => {
    const ids = (await readChecklist(writer.read, taskId)).map((step) => step.id);
    const from = ids.indexOf(id);
    if (from < 0 || !ids[from + by]) return;
    [ids[from], ids[from + by]] = [ids[from + by]!, id];
    for (const [index, stepId] of ids.entries()) await writer.update('checklistItem', stepId, { position: index + 1 });
  });
}
