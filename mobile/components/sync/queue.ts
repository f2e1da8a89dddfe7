import { readQueue, type Queue } from '@forestry/sync/queue/queries';
import type { Engine } from '@forestry/sync/engine';
import type { Phrase } from '@forestry/core/locales/phrase';
import { sync } from '@/locales/sync';

/** A line of the Sync screen. */
export type QueueLine = { id: string } & (
  | { type: 'heading'; title: Phrase }
  | ({ type: 'file' } & Queue['files'][number])
  | ({ type: 'change' } & Queue['changes'][number])
  | ({ type: 'conflict' } & Queue['conflicts'][number])
);

const section = (title: Phrase, lines: QueueLine[]): QueueLine[] =>
  lines.length > 0 ? [{ id: title[0], type: 'heading', title }, ...lines] : [];

const changeLine = (change: Queue['changes'][number]): QueueLine => ({
  id: change.queued.item.id,
  type: 'change',
  ...change,
});

/** What is flagged, then the files and changes that wait, each up to `limit`. */
export async function readQueueLines(engine: Engine, limit: number): Promise<QueueLine[]> {
  const { refused, conflicts, files, changes } = await readQueue(engine, limit);
  const conflictLines = conflicts.map((line): QueueLine => ({ id: line.conflict.id, type: 'conflict', ...line }));
  const fileLines = files.map((line): QueueLine => ({ id: line.file.key, type: 'file', ...line }));
  return [
    ...section(sync.flagged, [...refused.map(changeLine), ...conflictLines]),
    ...section(sync.waitingFiles, fileLines),
    ...section(sync.waitingChanges, changes.map(changeLine)),
  ];
}
