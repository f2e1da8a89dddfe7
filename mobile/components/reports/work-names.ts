import type { TimeEntry } from '@forestry/core/time/time-entry';
import type { Reader } from '@forestry/sync/local/reader';
import { costCentreName } from '@/components/time/wording';
import { common } from '@/locales/common';
import type { Translate } from '@/locales/phrase';
import { time } from '@/locales/time';
import type { Dimension } from './breakdown';

type Work = Pick<TimeEntry, 'projectId' | 'costCentreId'>;

/** How the project and the cost centre of some work are named in a report. */
export async function readWorkNames(
  read: Reader,
  t: Translate,
): Promise<Record<'project' | 'centre', Dimension<Work>>> {
  const projects = new Map((await read.pluck('project', ['id', 'name'])).map(({ id, name }) => [id, name]));
  const centres = new Map((await read.list('costCentre')).map((centre) => [centre.id, costCentreName(t, centre)]));
  return {
    project: {
      label: t(common.project),
      key: (work) => work.projectId,
      name: (work) => projects.get(work.projectId) ?? '',
    },
    centre: {
      label: t(time.costCentre),
      key: (work) => work.costCentreId,
      name: (work) => centres.get(work.costCentreId) ?? '',
    },
  };
}
