import { common } from '@forestry/core/locales/common';
import type { Translate } from '@forestry/core/locales/phrase';
import { starterName } from '@forestry/core/locales/starters';
import { time } from '@forestry/core/locales/time';
import { office } from '@forestry/core/locales/time-office';
import { usage } from '@forestry/core/locales/usage';
import type { Input } from '@forestry/core/records/types';
import { ratesWith } from '@forestry/core/time/rates';
import { RESOURCE_KINDS, type Resource } from '@forestry/core/usage/resource';
import { resourceName } from '@forestry/core/usage/wording';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceField, DateField, TextField, ToggleField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { RecordList } from '@/components/records/record-list';
import { useWording } from '@/components/time/wording';
import { EmptyState } from '@/components/ui/notice';
import { useRecord, useRecords } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { Complaint, problems } from '@/locales/problems';

export function ResourcesScreen(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const resources = useRecords('resource', { orderBy: ['sortName'] });
  return (
    <RecordList
      title={t(usage.title)}
      entity="resource"
      rows={resources}
      row={(resource) => ({
        title: resourceName(t, resource),
        detail: [
          t(usage[resource.kind]),
          `${format.money(resource.rate)}/${starterName(t, resource.unit)}`,
          !resource.active && t(office.inactive),
        ],
      })}
      empty={<EmptyState icon="agriculture" text={t(usage.noResources)} />}
      add={{ label: t(usage.newResource), onPress: () => navigation.navigate('ResourceForm') }}
      detail={(id) => <ResourceForm id={id} />}
      navigate={(id) => navigation.navigate('ResourceForm', { id })}
    />
  );
}

export function ResourceFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  return <ResourceForm id={route.params?.id} />;
}

function toValues({ name, unit, kind, rate, code, active }: Resource, t: Translate, today: string): FieldValues {
  return { name: starterName(t, name), unit: starterName(t, unit), kind, rate, code, active, rateFrom: today };
}

function toInput({ rateFrom, ...values }: FieldValues, seen: Resource | undefined, t: Translate): Input<'resource'> {
  if (typeof values.rate !== 'number') throw new Complaint(problems.required, 'rate');
  if (!seen) return values;
  // An example that nobody renamed stays in each user's language.
  for (const field of ['name', 'unit'] as const) {
    if (values[field] === starterName(t, seen[field])) values[field] = seen[field];
  }
  if (values.rate === seen.rate) return values;
  if (!rateFrom) throw new Complaint(problems.required, 'rateFrom');
  return { ...values, rates: ratesWith(seen, { value: values.rate, from: rateFrom }) };
}

function ResourceForm({ id }: { id: string | undefined }): ReactElement {
  const t = useText();
  const today = useToday();
  const kinds = RESOURCE_KINDS.map((kind) => ({ value: kind, label: t(usage[kind]) }));
  return (
    <RecordForm
      entity="resource"
      id={id}
      title={t(usage.add)}
      deletable
      defaults={{ kind: 'machine', unit: 'h', active: true }}
      toValues={(resource) => toValues(resource, t, today)}
      toInput={(values, seen) => toInput(values, seen, t)}
    >
      <TextField name="name" label={t(common.name)} />
      <ChoiceField name="kind" label={t(time.type)} options={kinds} />
      <TextField name="unit" label={t(usage.unit)} hint={t(usage.unitHint)} autoCapitalize="none" />
      <NumberField name="rate" label={t(usage.rate)} />
      <FirstDayField id={id} />
      <TextField name="code" label={t(office.code)} />
      <ToggleField name="active" label={t(office.active)} />
    </RecordForm>
  );
}

/** Shows once the rate differs from the saved one. */
function FirstDayField({ id }: { id: string | undefined }): ReactElement | null {
  const t = useText();
  const saved = useRecord('resource', id);
  const rate: unknown = useWatch({ name: 'rate' });
  if (!saved || saved.rate === rate) return null;
  return <DateField name="rateFrom" label={t(usage.rateFrom)} hint={t(usage.rateHint)} />;
}
