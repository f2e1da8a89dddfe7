import type { Report, Table } from '@forestry/core/reports/report';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useText } from '@/hooks/use-text';
import { printReport } from '@/lib/print/print-report';
import { shareFile } from '@/lib/files/share';
import { reports } from '@forestry/core/locales/reports';
import { useSession } from '@/stores/session';
import { linesOf, TableRow } from './report-table';

interface Props {
  tabs: ReactNode;
  /** The controls that choose what the report covers. */
  children: ReactNode;
  /** `undefined` while there is none to show. */
  report: Report<Table> | undefined;
}

async function sharePdf(report: Report): Promise<void> {
  await shareFile(`${report.title}.pdf`, 'application/pdf', [await printReport(report)]);
}

async function shareCsv(report: Report<Table>): Promise<void> {
  const { reportCsv } = await import('@forestry/core/reports/report-csv');
  await shareFile(`${report.title}.csv`, 'text/csv', [reportCsv(report)]);
}

/** A report under its controls, with the buttons that export it. */
export function ReportView({ tabs, children, report }: Props): ReactElement {
  const t = useText();
  const company = useSession((state) => state.session?.company?.name ?? '');
  const downloading = useSession((state) => !!state.status.download);
  const lines = [...(report?.lines ?? []), ...(downloading ? [t(reports.incomplete)] : [])];
  const exported = report && { ...report, lines: [company, ...lines] };
  return (
    <Screen
      title={t(reports.title)}
      layout="fill"
      footer={
        <Columns min={64}>
          <Button icon="table-chart" label={t(reports.csv)} disabled={!exported} onPress={() => shareCsv(exported!)} />
          <Button
            icon="picture-as-pdf"
            label={t(reports.pdf)}
            disabled={!exported}
            onPress={() => sharePdf(exported!)}
          />
        </Columns>
      }
    >
      {tabs}
      <List
        rows={report?.blocks.filter(({ rows }) => rows.length > 0).flatMap(linesOf)}
        getItemType={({ kind }) => kind}
        renderRow={(line) => <TableRow {...line} />}
        empty={<EmptyState icon="bar-chart" text={t(reports.nothing)} />}
        header={
          <Column padded gap="md">
            {children}
            {lines.length > 0 && <Text variant="strong">{lines.join('\n')}</Text>}
          </Column>
        }
      />
    </Screen>
  );
}
