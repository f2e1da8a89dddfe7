import { readCategories, type BookFilter } from '@forestry/sync/addresses/book';
import type { ReactElement } from 'react';
import { ChipBar } from '@/components/search/chip-bar';
import { Chip } from '@/components/ui/chips';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';

export const useCategories = (): string[] => useLive([], readCategories, ['address']) ?? [];

export function FilterChips({
  filter,
  onChange,
}: {
  filter: BookFilter;
  onChange(filter: BookFilter): void;
}): ReactElement {
  const t = useText();
  const { category, favourites = false } = filter;
  // The chosen category stays in reach when its last address goes.
  const categories = new Set([...useCategories(), ...(category ? [category] : [])]);
  return (
    <ChipBar>
      <Chip
        icon={favourites ? 'star' : 'star-border'}
        label={t(addresses.favourites)}
        selected={favourites}
        onPress={() => onChange({ ...filter, favourites: !favourites })}
      />
      {[...categories].map((name) => (
        <Chip
          key={name}
          label={name}
          selected={name === category}
          onPress={() => onChange({ ...filter, category: name === category ? undefined : name })}
        />
      ))}
    </ChipBar>
  );
}
