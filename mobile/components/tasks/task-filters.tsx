import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Choice } from '@/components/ui/chips';
import { Column, Inline } from '@/components/ui/layout';
import { SPACE } from '@/constants/tokens';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { tasks } from '@/locales/tasks';
import { PersonChip, ProjectChip } from './option-chips';
import type { TaskView } from './task-view';

interface Props {
  view: TaskView;
  onChange(change: Partial<TaskView>): void;
  /** Whether the filters are folded out. */
  open: boolean;
}

const LINKS = [
  ['addressId', tasks.address],
  ['siteId', tasks.site],
  ['stackId', tasks.stack],
] as const;

export function TaskFilters({ view, onChange, open }: Props): ReactElement | null {
  const t = useText();
  const { tab, onlyHigh = false, onlyDue = false } = view;
  if (!open && tab !== 'all') return null;
  const groupings = [
    { value: 'assigneeId', label: t(tasks.byPerson) },
    { value: 'projectId', label: t(tasks.byProject) },
  ] as const;
  return (
    <Column gap="sm" style={styles.filters}>
      {tab === 'all' && (
        <Choice label={t(tasks.grouping)} options={groupings} value={view.by} onChange={(by) => onChange({ by })} />
      )}
      {open && (
        <Inline wrap>
          {tab !== 'mine' && (
            <PersonChip
              value={view.personId}
              none={t(common.all)}
              onChange={(id) => onChange({ personId: id ?? undefined })}
            />
          )}
          <ProjectChip
            value={view.projectId}
            none={t(common.all)}
            onChange={(id) => onChange({ projectId: id ?? undefined })}
          />
          <Chip label={t(tasks.onlyHigh)} selected={onlyHigh} onPress={() => onChange({ onlyHigh: !onlyHigh })} />
          {tab !== 'done' && (
            <Chip label={t(tasks.onlyDue)} selected={onlyDue} onPress={() => onChange({ onlyDue: !onlyDue })} />
          )}
          {LINKS.filter(([field]) => view[field]).map(([field, label]) => (
            <Chip key={field} label={t(label)} selected onPress={() => onChange({ [field]: undefined })} />
          ))}
        </Inline>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs } });
