import type { ReactElement } from 'react';
import { useField } from '@/components/form/form';
import { Chip } from '@/components/ui/chips';
import { Input, Labelled } from '@/components/ui/input';
import { Column, Inline } from '@/components/ui/layout';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';

const SUGGESTIONS = 4;

/** Free text. It offers the organisations of the book, with their towns, since two may have one name. */
export function OrganisationField(): ReactElement {
  const t = useText();
  const { value: search, onChange, error } = useField<string>('organisation');
  const { value: linkedId, onChange: link } = useField<string>('organisationId');
  const found = useLive([search], async (read) =>
    search
      ? read.pluck('address', ['id', 'name', 'town'], {
          where: { kind: 'organisation' },
          search,
          orderBy: ['sortName', 'id'],
          limit: SUGGESTIONS,
        })
      : [],
  );
  const set = (name: string, id: string | null): void => {
    onChange(name || null);
    link(id);
  };
  const label = t(addresses.organisation);
  return (
    <Column gap="sm">
      <Labelled label={label} error={error}>
        <Input
          label={label}
          value={search ?? ''}
          onChangeText={(text) => set(text, null)}
          autoComplete="off"
          autoCorrect={false}
        />
      </Labelled>
      {found?.length && !linkedId ? (
        <Inline wrap role="radiogroup" aria-label={label}>
          {found.map(({ id, name, town }) => {
            const hasNamesake = found.some((other) => other.id !== id && other.name === name);
            return (
              <Chip
                key={id}
                role="radio"
                icon="business"
                label={hasNamesake && town ? `${name}, ${town}` : name}
                selected={false}
                onPress={() => set(name, id)}
              />
            );
          })}
        </Inline>
      ) : null}
    </Column>
  );
}
