import { HOUR_MS, MINUTE_MS } from '@forestry/core/calendar/zone';
import { usage } from '@forestry/core/locales/usage';
import { sumHundredths } from '@forestry/core/numbers/decimal';
import type { Project } from '@forestry/core/projects/project';
import { readProjectWork } from '@forestry/sync/projects/work';
import type { ReactElement } from 'react';
import { readProjectVolume } from '@forestry/sync/timber/totals';
import { Badge } from '@/components/ui/badge';
import { Card, Figure } from '@/components/ui/card';
import { Column, Columns } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useLive, useRecord } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { projects } from '@/locales/projects';

/** Customer, period, output against target and cost against budget. */
export function ProjectSummary({ project }: { project: Project }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { id, budget } = project;
  const customer = useRecord('address', project.customerAddressId);
  const work = useLive([id], (read) => readProjectWork(read, id), ['outbox']);
  const volumeM3 = useLive([id], (read) => readProjectVolume(read, id));
  const period = format.period(project.startDate, project.endDate);
  const output = {
    m3: { value: volumeM3, show: (m3: number) => format.volume(m3) },
    h: {
      value: work && work.workedMs / HOUR_MS,
      show: (hours: number) => `${format.minutes((hours * HOUR_MS) / MINUTE_MS)}\u00a0h`,
    },
    piece: { value: project.pieceCount ?? 0, show: (n: number) => t(projects.pieces, { n, count: format.number(n) }) },
  }[project.outputUnit ?? 'm3'];
  const cost = work && sumHundredths([work.cost, work.usageCost ?? 0]);
  const excess = cost && typeof budget === 'number' ? sumHundredths([cost, -budget]) : 0;
  return (
    <Card>
      {project.status === 'closed' && <Badge icon="lock" label={t(projects.closed)} />}
      {customer && <Fact label={t(projects.customer)} value={customer.name ?? ''} />}
      {period ? <Fact label={t(projects.period)} value={period} /> : null}
      <Columns min={130}>
        <Against label={t(projects.output)} limit={project.outputTarget} {...output} />
        <Against label={t(projects.cost)} limit={budget} value={cost} show={(francs) => format.money(francs)} />
      </Columns>
      {work?.usageCost ? (
        <Text variant="detail">{t(usage.ofWhich, { amount: format.money(work.usageCost) })}</Text>
      ) : null}
      {excess > 0 && (
        <Badge tone="warning" icon="warning" label={t(projects.overBudget, { amount: format.money(excess) })} />
      )}
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Text variant="detail">
      {label}: <Text variant="strong">{value}</Text>
    </Text>
  );
}

interface AgainstProps {
  label: string;
  /** `undefined` while it loads. */
  value: number | undefined;
  limit: number | null | undefined;
  show(amount: number): string;
}

function Against({ label, value, limit, show }: AgainstProps): ReactElement {
  const t = useText();
  return (
    <Column gap="xs">
      <Figure size="figure" label={label} value={value === undefined ? '–' : show(value)} />
      {typeof limit === 'number' && (
        <>
          <ProgressBar label={label} fraction={(value ?? 0) / limit} />
          <Text variant="detail">{t(projects.outOf, { limit: show(limit) })}</Text>
        </>
      )}
    </Column>
  );
}
