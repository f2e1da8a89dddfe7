import type { User } from '@forestry/core/company/user';
import { sumHundredths } from '@forestry/core/numbers/decimal';
import { isManager } from '@forestry/core/records/permissions';
import { sumHours, type HoursRow } from '@forestry/core/reports/hours';
import type { Report, Table } from '@forestry/core/reports/report';
import { readHours, readVolumes, type Scope, type VolumeRow } from '@forestry/sync/actions/reports';
import type { Reader } from '@forestry/sync/local/reader';
import type { Wording } from '@/components/records/kind';
import { common } from '@/locales/common';
import { reports } from '@/locales/reports';
import { starterName } from '@/locales/starters';
import { timber } from '@/locales/timber';
import { duration, hundredths } from './amounts';
import { breakdown, type Dimension, type Measures } from './breakdown';
import { readWorkNames } from './work-names';

async function headOf(
  read: Reader,
  { t, format }: Wording,
  name: string,
  scope: Scope,
): Promise<Omit<Report, 'blocks'>> {
  const project = scope.projectId ? await read.get('project', scope.projectId) : undefined;
  return {
    title: `${name}, ${format.period(scope.from, scope.to).trim() || t(reports.allTime)}`,
    lines: project ? [`${t(common.project)}: ${project.name}`] : [],
  };
}

export async function hoursReport(read: Reader, wording: Wording, scope: Scope, me: User): Promise<Report<Table>> {
  const { t, format } = wording;
  const rows = await readHours(read, me, scope);
  const { project, centre } = await readWorkNames(read, t);
  const { title, lines } = await headOf(read, wording, t(reports.hoursTitle), scope);
  const measures: Measures<HoursRow> = {
    labels: [t(reports.hours), t(reports.cost)],
    sum(group) {
      const { minutes, cost } = sumHours(group);
      return [duration(format, minutes), hundredths(format, cost)];
    },
  };
  return {
    title,
    lines: isManager(me) ? lines : [...lines, t(reports.ownHours, { name: me.name })],
    blocks: [
      breakdown<HoursRow>(wording, t(reports.byProject), rows, [project], measures),
      breakdown<HoursRow>(wording, t(reports.byCostCentre), rows, [centre], measures),
      breakdown<HoursRow>(wording, t(reports.byProjectAndCentre), rows, [project, centre], measures),
    ],
  };
}

export async function volumeReport(read: Reader, wording: Wording, scope: Scope): Promise<Report<Table>> {
  const { t, format } = wording;
  const rows = await readVolumes(read, scope);
  const [species, assortment] = (['species', 'assortment'] as const).map((field) => {
    const name = (row: VolumeRow): string => starterName(t, row[field] ?? '') || t(reports.noAssortment);
    return { label: t(timber[field]), key: name, name };
  }) as [Dimension<VolumeRow>, Dimension<VolumeRow>];
  const measures: Measures<VolumeRow> = {
    labels: [t(timber.volumeM3)],
    sum: (group) => [hundredths(format, sumHundredths(group.map(({ volumeM3 }) => volumeM3)))],
  };
  return {
    ...(await headOf(read, wording, t(reports.volumeTitle), scope)),
    blocks: [
      breakdown(wording, t(reports.bySpecies), rows, [species], measures),
      breakdown(wording, t(reports.byAssortment), rows, [assortment], measures),
      breakdown(wording, t(reports.bySpeciesAndAssortment), rows, [species, assortment], measures),
    ],
  };
}
