import type { ReactElement } from 'react';
import { TextField } from '@/components/form/fields';
import { useField } from '@/components/form/form';
import { Chip } from '@/components/ui/chips';
import { Column, Inline } from '@/components/ui/layout';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';

const SUGGESTIONS = 4;

/** Free text. It offers the organisations of the book, whose exact name is what ties a person to one. */
export function OrganisationField(): ReactElement {
  const t = useText();
  const { value: search, onChange } = useField<string>('organisation');
  const found = useLive([search], async (read) =>
    search
      ? read.pluck('address', ['name'], {
          where: { kind: 'organisation' },
          search,
          orderBy: ['sortName', 'id'],
          limit: SUGGESTIONS,
        })
      : [],
  );
  const names = [...new Set(found?.map(({ name }) => name))];
  return (
    <Column gap="sm">
      <TextField name="organisation" label={t(addresses.organisation)} autoComplete="off" autoCorrect={false} />
      {search && names.length > 0 && !names.includes(search) ? (
        <Inline wrap role="radiogroup" aria-label={t(addresses.organisation)}>
          {names.map((name) => (
            <Chip
              key={name}
              role="radio"
              icon="business"
              label={name}
              selected={false}
              onPress={() => onChange(name)}
            />
          ))}
        </Inline>
      ) : null}
    </Column>
  );
}
