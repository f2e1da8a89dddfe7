import { sumHundredths } from '@forestry/core/numbers/decimal';
import { projectTotalId, type ProjectTotal } from '@forestry/core/projects/project-total';
import { costOf, workedMs } from '@forestry/core/time/span';
import type { TimeEntry } from '@forestry/core/time/time-entry';
import type { Reader } from '../local/reader';
import { readRefused } from './time-refused';

export type ProjectWork = Pick<ProjectTotal, 'workedMs' | 'cost'>;

/** Each entry that has unsent changes, as the server has it and as this device shows it. */
const CHANGED_ENTRIES = `SELECT b.body AS sent, json(r.body) AS shown
  FROM bases b CROSS JOIN records_timeEntry r ON r.id = b.id
  WHERE b.entity = 'timeEntry' AND r.version > 0`;

/** A project's time and cost: the server's total, with the difference that this device's unsent entries make. Refused ones make none. */
export async function readProjectWork(read: Reader, projectId: string): Promise<ProjectWork> {
  const total = await read.get('projectTotal', projectTotalId(projectId));
  // An entry keeps version 0 until it comes back from the server, and the total that includes it comes with it.
  const fresh = await read.pluck('timeEntry', ['id', 'start', 'end', 'rate'], { where: { version: 0, projectId } });
  const changed = await read.sql.all<Record<'sent' | 'shown', string>>(CHANGED_ENTRIES);
  const counted = (side: 'sent' | 'shown'): TimeEntry[] =>
    changed
      .map((row): TimeEntry => JSON.parse(row[side]))
      .filter((entry) => !entry.deleted && entry.projectId === projectId);
  const refused = (await readRefused(read)).timeEntry;
  const unrefused = ({ id }: { id: string }): boolean => !refused.has(id);
  const [added, removed] = [[...fresh, ...counted('shown')].filter(unrefused), counted('sent').filter(unrefused)];
  const terms = (measure: typeof costOf): number[] => [
    ...added.map(measure),
    ...removed.map((entry) => -measure(entry)),
  ];
  return {
    workedMs: terms(workedMs).reduce((sum, ms) => sum + ms, total?.workedMs ?? 0),
    cost: sumHundredths([total?.cost ?? 0, ...terms(costOf)]),
  };
}
