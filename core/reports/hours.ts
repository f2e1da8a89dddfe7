import { MINUTE_MS } from '../calendar/zone';
import { sumHundredths } from '../numbers/decimal';
import { costOf, workedMs } from '../time/span';
import type { TimeEntry } from '../time/time-entry';
import { groupBy } from './groups';
import { summableMinutes } from './minutes';

export interface Hours {
  minutes: number;
  cost: number;
}

export type HoursRow = Hours & Pick<TimeEntry, 'projectId' | 'costCentreId'>;
type Entry = Pick<TimeEntry, 'projectId' | 'costCentreId' | 'start' | 'end' | 'rate'>;

/** One row for each project and cost centre. A project's rows add up to its own time and cost. */
export function hoursRows(entries: readonly Entry[]): HoursRow[] {
  const finished = entries.filter(({ end }) => end);
  return [...groupBy(finished, ({ projectId }) => projectId)].flatMap(([projectId, ofProject]) => {
    const centres = [...groupBy(ofProject, ({ costCentreId }) => costCentreId)].sort(([a], [b]) => (a < b ? -1 : 1));
    const minutes = summableMinutes(
      centres.map(([, group]) => group.reduce((sum, entry) => sum + workedMs(entry), 0) / MINUTE_MS),
    );
    return centres.map(([costCentreId, group], index) => ({
      projectId,
      costCentreId,
      minutes: minutes[index]!,
      cost: sumHundredths(group.map(costOf)),
    }));
  });
}

export const sumHours = (rows: readonly Hours[]): Hours => ({
  minutes: rows.reduce((sum, { minutes }) => sum + minutes, 0),
  cost: sumHundredths(rows.map(({ cost }) => cost)),
});
