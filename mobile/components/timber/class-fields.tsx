import { currentNames } from '@forestry/core/timber/listed-name';
import { GRADES } from '@forestry/core/timber/wood-list';
import type { Local } from '@forestry/sync/records';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/form/fields';
import { useField } from '@/components/form/form';
import { Labelled } from '@/components/ui/input';
import { Select } from '@/components/ui/select';
import { Columns } from '@/components/ui/layout';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { starterName } from '@forestry/core/locales/starters';
import { timber } from '@forestry/core/locales/timber';

export const CLASS_FIELDS = ['species', 'assortment', 'grade'] as const;

export type NameList = 'species' | 'assortment';

export const useListedNames = (list: NameList): Local<NameList>[] | undefined =>
  useRecords(list, { orderBy: ['position', 'id'] });

/** A value that was recorded or remembered under a former name shows as today's. */
export function ListedField({ name }: { name: NameList }): ReactElement {
  const t = useText();
  const { value: recorded, onChange, error } = useField<string>(name);
  const entries = useListedNames(name) ?? [];
  const current = recorded && currentNames(entries)(recorded);
  const listed = entries.map((entry) => entry.name);
  const options = [...new Set(current ? [...listed, current] : listed)].map((value) => ({
    value,
    label: starterName(t, value),
  }));
  return (
    <Labelled label={t(timber[name])} error={error}>
      <Select
        value={current}
        onChange={onChange}
        invalid={!!error}
        label={t(timber[name])}
        options={options}
        none={name === 'assortment' ? t(common.none) : undefined}
        empty={t(timber.noNames)}
      />
    </Labelled>
  );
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
        optional
        name="grade"
        label={useText()(timber.grade)}
        options={GRADES.map((grade) => ({ value: grade, label: grade }))}
      />
    </>
  );
}
