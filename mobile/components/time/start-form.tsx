import { startTimer, type Work } from '@forestry/sync/time/timer';
import type { ReactElement } from 'react';
import { Form, FormError, useFormHandle } from '@/components/form/form';
import { ProjectField } from '@/components/projects/project-field';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useText } from '@/hooks/use-text';
import { time } from '@forestry/core/locales/time';
import { useEngine } from '@/stores/session';
import { CostCentreField } from './cost-centre-field';
import { useLastWork } from './use-timer';

interface Props {
  /** With one, only the cost centre is asked for. */
  projectId?: string;
  note?: string;
  onStarted?(): void;
}

/** Chooses the work and starts the timer on it. */
export function StartForm(props: Props): ReactElement | null {
  const last = useLastWork();
  return last ? <Fields {...props} last={last} /> : null;
}

function Fields({ projectId, note, onStarted, last }: Props & { last: Partial<Work> }): ReactElement {
  const t = useText();
  const engine = useEngine();
  const handle = useFormHandle({ ...last, projectId: projectId ?? last.projectId, note }, (work) =>
    startTimer(engine, work as Work).then(onStarted),
  );
  return (
    <Form handle={handle}>
      <Column gap="md">
        {!projectId && <ProjectField />}
        <CostCentreField />
        <FormError />
        <Button kind="primary" icon="play-arrow" label={t(time.start)} onPress={handle.submit} />
      </Column>
    </Form>
  );
}

export function StartSheet({ onClose, onStarted, ...props }: Props & { onClose(): void }): ReactElement {
  return (
    <Sheet title={useText()(time.timer)} onClose={onClose}>
      <StartForm {...props} onStarted={() => (onClose(), onStarted?.())} />
    </Sheet>
  );
}
