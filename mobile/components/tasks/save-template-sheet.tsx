import { RuleError } from '@forestry/core/records/problem';
import { LIMITS } from '@forestry/core/wire/limits';
import { saveTemplate, type TemplateSource } from '@forestry/sync/actions/task-templates';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form/fields';
import { Form, FormError, useFormHandle } from '@/components/form/form';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { Complaint } from '@/locales/problems';
import { templates } from '@/locales/task-templates';
import { notify } from '@/stores/notices';
import { useEngine } from '@/stores/session';

interface Props {
  source: TemplateSource;
  name?: string;
  onClose(): void;
}

function explainSize(error: unknown): never {
  const ofSize = error instanceof RuleError && error.problem.field === 'tasks';
  throw ofSize ? new Complaint(templates.size, undefined, { max: LIMITS.listLength }) : error;
}

export function SaveTemplateSheet({ source, name = '', onClose }: Props): ReactElement {
  const t = useText();
  const engine = useEngine();
  const handle = useFormHandle({ name }, async (values) => {
    await saveTemplate(engine, values.name, source).catch(explainSize);
    onClose();
    notify(t(templates.saved));
  });
  return (
    <Sheet title={t(templates.saveAs)} onClose={onClose}>
      <Form handle={handle}>
        <TextField name="name" label={t(common.name)} hint={t(templates.hint)} autoFocus />
        <FormError />
        <Button kind="primary" icon="check" label={t(common.save)} onPress={handle.submit} />
      </Form>
    </Sheet>
  );
}
