import { groupBy } from '../lists/group-by';
import type { Amount, Table } from './report';
import type { Wording } from '../locales/wording';
import { common } from '../locales/common';

export interface Dimension<Row> {
  label: string;
  key(row: Row): string;
  name(row: Row): string;
}

export interface Measures<Row> {
  labels: readonly string[];
  sum(rows: readonly Row[]): Amount[];
}

/** Sums rows by one dimension, largest first and with bars, or by several, from A to Z. */
export function breakdown<Row>(
  { t, format }: Wording,
  heading: string,
  rows: readonly Row[],
  by: readonly Dimension<Row>[],
  { labels, sum }: Measures<Row>,
): Table {
  const bars = by.length === 1;
  const { compare } = new Intl.Collator(format.locale);
  const groups = [...groupBy(rows, (row) => by.map(({ key }) => key(row)).join('|')).values()]
    .map((group) => ({ names: by.map(({ name }) => name(group[0]!)), amounts: sum(group) }))
    .sort(
      (a, b) => (bars && b.amounts[0]!.value - a.amounts[0]!.value) || compare(a.names.join('\t'), b.names.join('\t')),
    );
  return {
    heading,
    columns: [...by.map(({ label }) => label), ...labels],
    textColumns: by.length,
    rows: groups.map(({ names, amounts }) => [...names, ...amounts]),
    total: [...by.map((_, column) => (column === 0 ? t(common.total) : '')), ...sum(rows)],
    bars,
  };
}
