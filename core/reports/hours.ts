import { MINUTE_MS } from '../calendar/zone';
import { groupBy } from '../lists/group-by';
import { sumHundredths } from '../numbers/decimal';
import { costAt } from '../time/span';
import type { TimeEntry } from '../time/time-entry';
import { summableMinutes } from './minutes';

export interface Hours {
  minutes: number;
  cost: number;
}

export type HoursRow = Hours & Pick<TimeEntry, 'projectId' | 'costCentreId'>;

/** Finished entries that share a project, a cost centre and a rate. Each one's cost is rounded by itself. */
export type Work = Pick<TimeEntry, 'projectId' | 'costCentreId' | 'rate'> & { lengthsMs: readonly number[] };

/** One row for each project and cost centre. A project's rows add up to its own time and cost. */
export function hoursRows(work: readonly Work[]): HoursRow[] {
  return [...groupBy(work, ({ projectId }) => projectId)].flatMap(([projectId, ofProject]) => {
    const centres = [...groupBy(ofProject, ({ costCentreId }) => costCentreId)].sort(([a], [b]) => (a < b ? -1 : 1));
    const minutes = summableMinutes(
      centres.map(
        ([, group]) => group.flatMap(({ lengthsMs }) => lengthsMs).reduce((sum, ms) => sum + ms, 0) / MINUTE_MS,
      ),
    );
    return centres.map(([costCentreId, group], index) => ({
      projectId,
      costCentreId,
      minutes: minutes[index]!,
      cost: sumHundredths(group.flatMap(({ lengthsMs, rate }) => lengthsMs.map((ms) => costAt(ms, rate)))),
    }));
  });
}

export const sumHours = (rows: readonly Hours[]): Hours => ({
  minutes: rows.reduce((sum, { minutes }) => sum + minutes, 0),
  cost: sumHundredths(rows.map(({ cost }) => cost)),
});
