import { GRADES } from '@forestry/core/timber/wood-list';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, SelectField } from '@/components/form/fields';
import { Columns } from '@/components/ui/layout';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { starterName } from '@/locales/starters';
import { timber } from '@/locales/timber';

export const CLASS_FIELDS = ['species', 'assortment', 'grade'] as const;

function ListedField({ name }: { name: 'species' | 'assortment' }): ReactElement {
  const t = useText();
  const current: string | undefined = useWatch({ name });
  const listed = useRecords(name, { orderBy: ['position', 'id'] })?.map((entry) => entry.name) ?? [];
  const options = [...new Set(current ? [...listed, current] : listed)].map((value) => ({
    value,
    label: starterName(t, value),
  }));
  return <SelectField name={name} label={t(timber[name])} options={options} />;
}

/** Species, assortment and grade. */
export function ClassFields(): ReactElement {
  return (
    <>
      <Columns>
        <ListedField name="species" />
        <ListedField name="assortment" />
      </Columns>
      <ChoiceField
        name="grade"
        label={useText()(timber.grade)}
        options={GRADES.map((grade) => ({ value: grade, label: grade }))}
      />
    </>
  );
}
