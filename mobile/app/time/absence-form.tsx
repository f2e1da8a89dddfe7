import { monthsOf } from '@forestry/core/calendar/dates';
import { ABSENCE_TYPES } from '@forestry/core/time/absence';
import { monthIdOf } from '@forestry/core/time/month';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, TextField, ToggleField } from '@/components/form/fields';
import { RecordForm } from '@/components/form/record-form';
import { LockedRecord } from '@/components/time/locked-record';
import { readLockedMonth } from '@/components/time/month-state';
import { PersonLine } from '@/components/people/person-line';
import { usePerson } from '@/components/people/use-person';
import { Columns } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { time } from '@forestry/core/locales/time';
import { dateParam } from './params';

export function AbsenceFormScreen({
  route,
}: StaticScreenProps<{ id?: string; date?: string; userId?: string } | undefined>): ReactElement {
  const t = useText();
  const { id, date, userId: asked } = route.params ?? {};
  const today = useToday();
  const loaded = useLive([id], async (read) => {
    const absence = id ? await read.get('absence', id) : undefined;
    const monthIds = absence && monthsOf(absence.from, absence.to).map((month) => monthIdOf(absence.userId, month));
    return { absence, locked: absence && (await readLockedMonth(read, absence, monthIds!)) };
  });
  const { absence, locked } = loaded ?? {};
  const { userId, name } = usePerson(absence?.userId ?? asked);
  const title = t(time.absence);
  if (!loaded) return <Screen title={title} />;
  if (absence && locked) {
    return (
      <LockedRecord title={title} entity="absence" record={absence} month={locked}>
        <PersonLine name={name} />
      </LockedRecord>
    );
  }
  const day = dateParam(date) ?? today;
  return (
    <RecordForm
      entity="absence"
      id={id}
      title={title}
      deletable
      defaults={{ userId, type: 'holiday', from: day, to: day }}
      scope={`${userId} ${day}`}
    >
      <PersonLine name={name} />
      <ChoiceField
        name="type"
        label={t(time.type)}
        options={ABSENCE_TYPES.map((value) => ({ value, label: t(time[value]) }))}
      />
      <InLieuField />
      <Columns min={180}>
        <DateField name="from" label={t(time.firstDay)} />
        <DateField name="to" label={t(time.lastDay)} />
      </Columns>
      <ToggleField name="halfDay" label={t(time.halfDay)} />
      <TextField name="note" label={t(common.note)} multiline />
    </RecordForm>
  );
}

function InLieuField(): ReactElement | null {
  const t = useText();
  return useWatch({ name: 'type' }) === 'other' ? <ToggleField name="inLieu" label={t(time.inLieu)} /> : null;
}
