import { reviewTable } from '@forestry/core/reports/month-days';
import type { Timesheet } from '@forestry/core/time/timesheet';
import type { ReactElement } from 'react';
import { linesOf, TableRow } from '@/components/reports/report-table';
import { useToday } from '@/hooks/use-now';
import { useWording } from './wording';

/** A month's days side by side, each with what it is marked for. */
export function MonthDays({ sheet }: { sheet: Timesheet }): ReactElement | null {
  const table = reviewTable(useWording(), sheet, useToday());
  if (table.rows.length === 0) return null;
  return (
    <>
      {linesOf(table, 0).map((line) => (
        <TableRow key={line.id} {...line} />
      ))}
    </>
  );
}
