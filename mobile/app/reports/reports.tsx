import { useState, type ReactElement } from 'react';
import { MonthReport } from '@/components/reports/month-report';
import { PeriodReport } from '@/components/reports/period-report';
import { Tabs } from '@/components/ui/tabs';
import { useText } from '@/hooks/use-text';
import { reports } from '@forestry/core/locales/reports';

const KINDS = ['hours', 'volume', 'monthSheet'] as const;

export function ReportsScreen(): ReactElement {
  const t = useText();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('hours');
  const tabs = (
    <Tabs<typeof kind>
      tabs={KINDS.map((value) => ({ value, label: t(reports[value]) }))}
      value={kind}
      onChange={setKind}
    />
  );
  return kind === 'monthSheet' ? <MonthReport tabs={tabs} /> : <PeriodReport kind={kind} tabs={tabs} />;
}
