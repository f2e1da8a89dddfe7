import { RuleError } from '@forestry/core/records/problem';
import { LIMITS } from '@forestry/core/wire/limits';
import { saveTemplate, type TemplateSource } from '@forestry/sync/tasks/templates';
import type { ReactElement } from 'react';
import { useText } from '@/hooks/use-text';
import { Complaint } from '@/locales/problems';
import { templates } from '@/locales/task-templates';
import { notify } from '@/stores/notices';
import { useEngine } from '@/stores/session';
import { TemplateNameSheet } from './template-name-sheet';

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
  async function save(chosen: string): Promise<void> {
    await saveTemplate(engine, chosen, source).catch(explainSize);
    notify(t(templates.saved));
  }
  return (
    <TemplateNameSheet
      title={t(templates.saveAs)}
      name={name}
      hint={t(templates.hint)}
      onSave={save}
      onClose={onClose}
    />
  );
}
