import { GRADES } from '@forestry/core/timber/wood-list';
import type { Local } from '@forestry/sync/records';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, SelectField } from '@/components/form/fields';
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

function ListedField({ name }: { name: NameList }): ReactElement {
  const t = useText();
  const current: string | undefined = useWatch({ name });
  const listed = useListedNames(name)?.map((entry) => entry.name) ?? [];
  const options = [...new Set(current ? [...listed, current] : listed)].map((value) => ({
    value,
    label: starterName(t, value),
  }));
  return (
    <SelectField
      name={name}
      label={t(timber[name])}
      options={options}
      none={name === 'assortment' ? t(common.none) : undefined}
      empty={t(timber.noNames)}
    />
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
