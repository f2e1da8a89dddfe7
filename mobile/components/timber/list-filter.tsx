import { STACK_STATUSES, type StackStatus } from '@forestry/core/timber/status';
import type { ReactElement } from 'react';
import { Column, Columns } from '@/components/ui/layout';
import { Select } from '@/components/ui/select';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { timber } from '@/locales/timber';
import type { ListFilter } from './totals';

export function ListFilterBar({
  filter,
  onChange,
}: {
  filter: ListFilter;
  onChange(filter: ListFilter): void;
}): ReactElement {
  const t = useText();
  const projects = useRecords('project', { orderBy: ['status', 'sortName'] }) ?? [];
  return (
    <Column padded>
      <Columns>
        <Select
          label={t(common.project)}
          none={t(timber.allProjects)}
          options={projects.map(({ id, name }) => ({ value: id, label: name }))}
          value={filter.projectId}
          onChange={(projectId) => onChange({ ...filter, projectId: projectId ?? undefined })}
        />
        <Select
          label={t(common.status)}
          none={t(timber.anyStatus)}
          options={STACK_STATUSES.map((value) => ({ value, label: t(timber[value]) }))}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status: (status as StackStatus | null) ?? undefined })}
        />
      </Columns>
    </Column>
  );
}
