import { OUTPUT_UNITS, PROJECT_STATUSES } from '@forestry/core/projects/project';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AddressField } from '@/components/addresses/address-field';
import { ChoiceField, DateField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { Columns } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { projects } from '@/locales/projects';

export function ProjectFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const id = route.params?.id;
  return (
    <RecordForm
      entity="project"
      id={id}
      title={t(id ? common.project : projects.add)}
      defaults={{ outputUnit: 'm3' }}
      deletable
      onDeleted={() => navigation.dispatch(StackActions.popToTop())}
    >
      <TextField name="name" label={t(common.name)} autoFocus={!id} />
      <AddressField name="customerAddressId" label={t(projects.customer)} optional />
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
      <PieceCountField />
      <NumberField name="budget" label={t(projects.budget)} />
      {id && (
        <ChoiceField
          name="status"
          label={t(common.status)}
          hint={t(projects.closingHint)}
          options={PROJECT_STATUSES.map((value) => ({ value, label: t(projects[value]) }))}
        />
      )}
    </RecordForm>
  );
}

/** Volume and hours are added up from the records. Pieces are counted by hand. */
function PieceCountField(): ReactElement | null {
  const t = useText();
  return useWatch({ name: 'outputUnit' }) === 'piece' ? (
    <NumberField name="pieceCount" label={t(projects.pieceCount)} />
  ) : null;
}
