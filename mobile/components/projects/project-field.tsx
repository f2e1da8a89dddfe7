import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '@/components/form/fields';
import type { Option } from '@/components/ui/chips';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { projects as text } from '@/locales/projects';

/** The active projects, and the `current` one even if it is closed. */
export function useProjectOptions(current?: string | null): Option[] {
  const projects = useRecords('project', { orderBy: ['sortName'] }) ?? [];
  return projects
    .filter(({ id, status }) => status === 'active' || id === current)
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function ProjectField({ optional }: { optional?: boolean }): ReactElement {
  const t = useText();
  const options = useProjectOptions(useWatch({ name: 'projectId' }));
  return (
    <SelectField
      name="projectId"
      label={t(common.project)}
      options={options}
      none={optional ? t(common.none) : undefined}
      empty={t(text.emptyWorker)}
    />
  );
}
