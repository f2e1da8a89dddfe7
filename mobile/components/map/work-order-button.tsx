import { workOrder } from '@forestry/core/locales/work-order';
import { workOrderReport } from '@forestry/core/projects/work-order';
import { readWorkOrder } from '@forestry/sync/projects/work-order';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useRecord } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { shareFile } from '@/lib/files/share';
import { printReport } from '@/lib/print/print-report';
import { useEngine } from '@/stores/session';
import type { Wording } from '@forestry/core/locales/wording';
import type { Project } from '@forestry/core/projects/project';
import type { Engine } from '@forestry/sync/engine';

async function shareWorkOrder(wording: Wording, engine: Engine, project: Project): Promise<void> {
  const { create } = await import('qrcode');
  const order = await readWorkOrder(engine, project);
  const report = workOrderReport(wording, order, (text) => create(text, { errorCorrectionLevel: 'Q' }).modules);
  await shareFile(`${report.title} ${project.name}.pdf`, 'application/pdf', [await printReport(report)]);
}

export function WorkOrderButton({ projectId }: { projectId: string }): ReactElement {
  const t = useText();
  const format = useFormat();
  const engine = useEngine();
  const project = useRecord('project', projectId);
  return (
    <Button
      icon="picture-as-pdf"
      label={t(workOrder.title)}
      disabled={!project}
      onPress={() => project && shareWorkOrder({ t, format }, engine, project)}
    />
  );
}
