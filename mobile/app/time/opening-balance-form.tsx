import type { Input } from '@forestry/core/records/types';
import { hoursAndMinutes, readMinutes } from '@forestry/core/time/minutes';
import { openingBalanceId } from '@forestry/core/time/opening-balance';
import { yearOf } from '@forestry/core/calendar/dates';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { PersonLine } from '@/components/people/person-line';
import { useRecord, useRecords } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { Complaint } from '@/locales/problems';
import { time } from '@forestry/core/locales/time';
import { office } from '@forestry/core/locales/time-office';
import { typedYear } from './params';

function toInput({ year, flexitimeMinutes, holidayDays }: FieldValues, userId: string): Input<'openingBalance'> {
  return {
    id: openingBalanceId(userId, typedYear(year, 'year')),
    flexitimeMinutes: readMinutes(flexitimeMinutes ?? ''),
    holidayDays: holidayDays ?? 0,
  };
}

export function OpeningBalanceFormScreen({ route }: StaticScreenProps<{ userId: string; id?: string }>): ReactElement {
  const t = useText();
  const { userId, id } = route.params;
  const person = useRecord('user', userId);
  const entered = useRecords('openingBalance', { where: { userId } });
  return (
    <RecordForm
      entity="openingBalance"
      id={id}
      title={t(office.opening)}
      deletable
      scope={userId}
      defaults={{ year: yearOf(useToday()) }}
      toValues={(opening) => ({ ...opening, flexitimeMinutes: hoursAndMinutes(opening.flexitimeMinutes) })}
      toInput={(values) => {
        // Saving would replace that year's balances unseen.
        if (!id && entered?.some(({ year }) => year === values.year)) throw new Complaint(office.yearTaken, 'year');
        return toInput(values, userId);
      }}
    >
      <PersonLine name={person?.name} />
      <NumberField name="year" label={t(office.year)} readOnly={!!id} />
      <TextField name="flexitimeMinutes" label={t(time.flexitime)} hint={t(office.flexitimeHint)} />
      <NumberField name="holidayDays" label={t(office.extraHoliday)} hint={t(office.extraHolidayHint)} signed />
    </RecordForm>
  );
}
