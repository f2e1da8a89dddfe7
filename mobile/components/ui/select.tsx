import { fold } from '@forestry/core/search/fold';
import { useState, type ReactElement } from 'react';
import { type ViewStyle } from 'react-native';
import { useText } from '@/hooks/use-text';
import { useColors } from '@/hooks/use-theme';
import { common } from '@forestry/core/locales/common';
import type { Option } from './chips';
import { Icon } from './icon';
import { SearchInput, useBoxStyle } from './input';
import { Column } from './layout';
import { List } from './list';
import { EmptyState } from './notice';
import { Row } from './row';
import { Sheet } from './sheet';
import { Text } from './text';
import { Tap } from './tap';

const SEARCH_FROM = 15;

interface BoxProps {
  label: string;
  shown: string | undefined;
  placeholder?: string;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a sheet to choose from. */
export function SelectBox({ label, shown, placeholder, invalid, onPress }: BoxProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const text = shown ?? placeholder ?? t(common.choose);
  const box = { ...useBoxStyle(invalid), flexDirection: 'row', alignItems: 'center' } as ViewStyle;
  return (
    <Tap
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={({ pressed }) => [box, pressed && { backgroundColor: colors.sunken }]}
    >
      <Text variant={shown ? 'strong' : 'body'} color={shown ? 'text' : 'secondaryText'} style={{ flex: 1 }}>
        {text}
      </Text>
      <Icon name="arrow-drop-down" color="primary" />
    </Tap>
  );
}

export interface SelectProps {
  label: string;
  options: readonly Option[];
  value: string | null | undefined;
  onChange(value: string | null): void;
  /** The label of the option that chooses nothing. Without it there is no such option. */
  none?: string;
  /** What to do if there are no options. */
  empty?: string;
  invalid?: boolean;
}

export function OptionSheet({
  label,
  options,
  value,
  onChange,
  none,
  empty,
  onClose,
}: SelectProps & { onClose(): void }): ReactElement {
  const t = useText();
  const [search, setSearch] = useState('');
  const long = options.length >= SEARCH_FROM;
  const rows = [...(none ? [{ value: '', label: none }] : []), ...options]
    .filter((option: Option) => fold(`${option.label} ${option.detail ?? ''}`).includes(fold(search.trim())))
    .map((option: Option) => ({ ...option, id: option.value }));
  const renderRow = (option: Option): ReactElement => (
    <Row
      key={option.value}
      title={option.label}
      detail={option.detail}
      icon={option.value === (value ?? '') ? 'radio-button-checked' : 'radio-button-unchecked'}
      onPress={() => {
        onClose();
        onChange(option.value || null);
      }}
    />
  );
  return (
    <Sheet title={label} onClose={onClose} layout={long ? 'fill' : 'rows'}>
      {long && (
        <Column padded>
          <SearchInput value={search} onChange={setSearch} />
        </Column>
      )}
      {rows.length === 0 && <EmptyState icon="search-off" text={(!search && empty) || t(common.nothingFound)} />}
      {long ? <List<Option & { id: string }> rows={rows} renderRow={renderRow} /> : rows.map(renderRow)}
    </Sheet>
  );
}

/** One of many options. */
export function Select(props: SelectProps): ReactElement {
  const { label, options, value, none, invalid } = props;
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <SelectBox label={label} shown={shown} placeholder={none} invalid={invalid} onPress={() => setOpen(true)} />
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
