import type { VolumeRow } from '@forestry/core/reports/period-reports';
import { hasTerms, saleOf } from '@forestry/core/timber/sale';
import type { SqlValue } from '../local/database';
import { columnOf, filterSql, type Filter } from '../local/query';
import type { Reader } from '../local/reader';
import { readCurrentNames } from './queries';

function sumsSql<E extends 'stem' | 'logStack'>(entity: E, filter: Filter<E>, parameters: SqlValue[]): string {
  return `SELECT ${columnOf('species')} AS species, ${columnOf('assortment')} AS assortment,
    total(round(${columnOf('volumeM3')} * 100)) / 100 AS volumeM3
    ${filterSql(entity, filter, parameters)} GROUP BY 1, 2`;
}

/** The wood recorded in a span, under today's names. The stems of a list with terms have their sale volume. */
export async function readRecordedWood(
  read: Reader,
  projectId: string | undefined,
  createdAt: { gte?: string; lt?: string },
): Promise<VolumeRow[]> {
  const lists = await read.pluck('woodList', ['id', 'roundDown', 'barkPercent'], { where: { projectId } });
  const withTerms = new Map(lists.filter(hasTerms).map((list) => [list.id, list]));
  const inScope = projectId ? { in: lists.map(({ id }) => id) } : undefined;
  const asMeasured =
    withTerms.size > 0 ? { in: lists.map(({ id }) => id).filter((id) => !withTerms.has(id)) } : inScope;
  const parameters: SqlValue[] = [];
  const stacks = sumsSql(
    'logStack',
    { where: { woodListId: inScope, createdAt, method: { not: 'stems' } } },
    parameters,
  );
  const stems = sumsSql('stem', { where: { woodListId: asMeasured, createdAt } }, parameters);
  const rows = await read.sql.all<VolumeRow>(`${stacks} UNION ALL ${stems}`, parameters);

  const speciesName = await readCurrentNames(read, 'species');
  const assortmentName = await readCurrentNames(read, 'assortment');
  const sold = await read.pluck('stem', ['woodListId', 'species', 'assortment', 'lengthM', 'diametersCm'], {
    where: { woodListId: { in: [...withTerms.keys()] }, createdAt },
  });
  for (const stem of sold) {
    const { saleVolumeM3 } = saleOf(stem, withTerms.get(stem.woodListId) ?? {}, speciesName);
    rows.push({ species: stem.species, assortment: stem.assortment ?? null, volumeM3: saleVolumeM3, byTerms: true });
  }
  return rows.map((row) => ({
    ...row,
    species: speciesName(row.species),
    assortment: row.assortment && assortmentName(row.assortment),
  }));
}
