import { toCsv } from '../imports/csv-export';
import type { Cell, Report, Table } from './report';

const valuesOf = (row: readonly Cell[]): (string | number)[] =>
  row.map((cell) => (typeof cell === 'string' ? cell : cell.value));

/** The title and its lines, then each table after an empty row. */
export function reportCsv({ title, lines, blocks }: Report<Table>): string {
  const tables = blocks.flatMap(({ heading, columns, rows, total }) => [
    [],
    [heading],
    columns,
    ...rows,
    ...(total ? [total] : []),
  ]);
  return toCsv([[title], ...lines.map((line) => [line]), ...tables.map(valuesOf)]);
}
