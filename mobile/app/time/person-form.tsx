import { ROLES, type User } from '@forestry/core/company/user';
import { weeklyHours, withWeeklyTarget } from '@forestry/core/company/weekly-target';
import type { Input } from '@forestry/core/records/types';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceField, DateField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { useWording } from '@/components/time/wording';
import { useRecord } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { Complaint, problems } from '@/locales/problems';
import { session } from '@/locales/session';
import { office } from '@/locales/time-office';
import { notify } from '@/stores/notices';

function toInput({ targetFrom, ...values }: FieldValues, seen: User | undefined): Input<'user'> {
  // Left empty, these would quietly go back to their defaults.
  const empty = ['weeklyTargetHours', 'holidayDaysPerYear'].find((field) => (values[field] ?? null) === null);
  if (empty) throw new Complaint(problems.required, empty);
  const hours = weeklyHours.safeParse(values.weeklyTargetHours).data;
  if (!seen || hours === undefined || hours === seen.weeklyTargetHours) return values;
  if (!targetFrom) throw new Complaint(problems.required, 'targetFrom');
  return { ...values, weeklyTargets: withWeeklyTarget(seen, hours, targetFrom) };
}

export function PersonFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const today = useToday();
  const id = route.params?.id;
  function onAdded(person: User): void {
    navigation.dispatch(StackActions.replace('Person', { id: person.id }));
    if (person.email) notify(t(office.needsPassword));
  }
  return (
    <RecordForm
      entity="user"
      id={id}
      title={t(common.person)}
      defaults={{ role: 'worker', weeklyTargetHours: 42, holidayDaysPerYear: 25, startDate: today }}
      toValues={(person) => ({ ...person, targetFrom: today })}
      toInput={toInput}
      onSaved={id ? undefined : onAdded}
    >
      <TextField name="name" label={t(common.name)} autoCapitalize="words" />
      <TextField
        name="email"
        label={t(common.email)}
        hint={t(office.emailHint)}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField
        name="role"
        label={t(office.role)}
        options={ROLES.map((value) => ({ value, label: t(session[value]) }))}
      />
      <TargetFields id={id} />
      <NumberField name="holidayDaysPerYear" label={t(office.holidayDays)} />
      <DateField name="startDate" label={t(office.startDate)} hint={t(office.startHint)} optional />
      <DateField name="leavingDate" label={t(office.leavingDate)} optional />
    </RecordForm>
  );
}

function TargetFields({ id }: { id: string | undefined }): ReactElement {
  const { t, format } = useWording();
  const person = useRecord('user', id);
  const typed: unknown = useWatch({ name: 'weeklyTargetHours' });
  const history = person?.weeklyTargets?.map(({ from, hours }) =>
    t(from ? office.targetSince : office.perWeek, { hours: format.number(hours), date: from ? format.date(from) : '' }),
  );
  return (
    <>
      <NumberField name="weeklyTargetHours" label={t(office.weeklyTarget)} hint={history?.join(' · ')} />
      {person && typed !== person.weeklyTargetHours && (
        <DateField name="targetFrom" label={t(office.targetFrom)} hint={t(office.targetFromHint)} />
      )}
    </>
  );
}
