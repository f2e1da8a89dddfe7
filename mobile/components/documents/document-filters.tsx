import type { DocumentOrder } from '@forestry/sync/actions/document-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, type Option } from '@/components/ui/chips';
import { OptionSheet } from '@/components/ui/select';
import { SPACE } from '@/constants/tokens';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { documents } from '@/locales/documents';
import { useTypeOptions } from './type-field';

export interface Filters {
  projectId?: string;
  type?: string;
  order?: DocumentOrder;
  expiring?: boolean;
}

export function DocumentFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange(filters: Filters): void;
}): ReactElement {
  const t = useText();
  const projects = useRecords('project', { orderBy: ['status', 'sortName'] }) ?? [];
  const types = useTypeOptions(filters.type);
  const orders = [
    { value: 'date', label: t(common.date) },
    { value: 'title', label: t(documents.title) },
  ];
  const set = (change: Filters): void => onChange({ ...filters, ...change });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <OptionChip
        label={t(common.project)}
        none={t(common.all)}
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.projectId}
        onChange={(projectId) => set({ projectId })}
      />
      <OptionChip
        label={t(documents.type)}
        none={t(common.all)}
        options={types}
        value={filters.type}
        onChange={(type) => set({ type })}
      />
      <Chip
        label={t(documents.expiring)}
        selected={!!filters.expiring}
        onPress={() => set({ expiring: !filters.expiring, order: undefined })}
      />
      <OptionChip
        label={t(documents.sort)}
        none={t(filters.expiring ? documents.expiresOn : documents.lastAdded)}
        options={orders}
        value={filters.order}
        onChange={(order) => set({ order: order as DocumentOrder | undefined })}
      />
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  none: string;
  options: Option[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

function OptionChip({ onChange, ...choice }: ChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Chip
        icon="arrow-drop-down"
        label={chosen?.label ?? choice.label}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet {...choice} onChange={(value) => onChange(value ?? undefined)} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
