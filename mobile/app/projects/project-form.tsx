import { OUTPUT_UNITS } from '@forestry/core/projects/project';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ChoiceField, DateField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { Columns } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { projects } from '@/locales/projects';

export function ProjectFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const t = useText();
  const id = route.params?.id;
  return (
    <RecordForm
      entity="project"
      id={id}
      title={t(id ? common.project : projects.add)}
      defaults={{ outputUnit: 'm3' }}
      deletable
    >
      <TextField name="name" label={t(common.name)} autoFocus={!id} />
      <Columns min={200}>
        <DateField name="startDate" label={t(projects.startDate)} optional />
        <DateField name="endDate" label={t(projects.endDate)} optional />
      </Columns>
      <NumberField name="outputTarget" label={t(projects.outputTarget)} />
      <ChoiceField
        name="outputUnit"
        label={t(projects.outputUnit)}
        options={OUTPUT_UNITS.map((value) => ({ value, label: t(projects[value]) }))}
      />
      <NumberField name="budget" label={t(projects.budget)} />
    </RecordForm>
  );
}
