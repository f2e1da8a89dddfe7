import { fromLv95, gridOf, groupMetres, LV95_BOUNDS } from '@forestry/core/places/lv95';
import type { RescuePoint } from '@forestry/core/projects/rescue-point';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { Columns } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { emergency } from '@/locales/emergency';
import { Complaint } from '@/locales/problems';

function toValues(point: RescuePoint): FieldValues {
  const grid = gridOf(point);
  return { ...point, ...grid, system: grid ? 'lv95' : 'degrees' };
}

function metresOf(values: FieldValues, axis: keyof typeof LV95_BOUNDS): number {
  const { min, max } = LV95_BOUNDS[axis];
  if (values[axis] >= min && values[axis] <= max) return values[axis];
  throw new Complaint(emergency.outsideGrid, axis, { min: groupMetres(min), max: groupMetres(max) });
}

/** The form shows whole metres, which must not move a point whose coordinates nobody touched. */
function toInput(values: FieldValues, seen: RescuePoint | undefined): FieldValues {
  if (values.system !== 'lv95') return values;
  const typed = { east: metresOf(values, 'east'), north: metresOf(values, 'north') };
  const before = seen && gridOf(seen);
  const { lat, lon } = seen && before?.east === typed.east && before.north === typed.north ? seen : fromLv95(typed);
  return { ...values, lat, lon };
}

export function RescuePointFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  return <RescuePointForm id={route.params?.id} />;
}

export function RescuePointForm({ id }: { id?: string }): ReactElement {
  const t = useText();
  return (
    <RecordForm
      entity="rescuePoint"
      id={id}
      title={t(emergency.point)}
      defaults={{ system: 'lv95' }}
      toValues={toValues}
      toInput={toInput}
      deletable
    >
      <TextField name="code" label={t(emergency.code)} />
      <TextField name="name" label={t(common.name)} />
      <Coordinates />
      <TextField name="accessNote" label={t(emergency.accessNote)} multiline />
    </RecordForm>
  );
}

function Coordinates(): ReactElement {
  const t = useText();
  const system = useWatch({ name: 'system' });
  const systems = (['lv95', 'degrees'] as const).map((value) => ({ value, label: t(emergency[value]) }));
  return (
    <>
      <ChoiceField name="system" label={t(emergency.coordinates)} options={systems} />
      {system === 'lv95' ? (
        <Columns key={system}>
          <NumberField name="east" label={t(emergency.east)} />
          <NumberField name="north" label={t(emergency.north)} />
        </Columns>
      ) : (
        <Columns key={system}>
          <NumberField name="lat" label={t(common.latitude)} signed />
          <NumberField name="lon" label={t(common.longitude)} signed />
        </Columns>
      )}
    </>
  );
}
