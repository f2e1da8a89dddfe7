import { HISTORY_OF, historyWith, TERM_VALUES, type Term } from '@forestry/core/people/terms';
import { ROLES, type User } from '@forestry/core/people/user';
import type { Input } from '@forestry/core/records/types';
import { yearPeriod } from '@forestry/core/time/periods';
import { yearOf } from '@forestry/core/calendar/dates';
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
import { common } from '@forestry/core/locales/common';
import { Complaint, problems } from '@/locales/problems';
import { session } from '@/locales/session';
import { office } from '@forestry/core/locales/time-office';
import { notify } from '@/stores/notices';
import { dateParam, typedYear } from '../time/params';

function firstDayOf(term: Term, { targetFrom, holidayFrom }: FieldValues): string {
  if (term === 'holidayDaysPerYear') return yearPeriod(typedYear(holidayFrom, 'holidayFrom'))[0];
  if (!dateParam(targetFrom)) throw new Complaint(targetFrom ? problems.invalid : problems.required, 'targetFrom');
  return targetFrom;
}

function toInput(values: FieldValues, seen: User | undefined): Input<'user'> {
  const input = { ...values };
  for (const term of ['weeklyTargetHours', 'holidayDaysPerYear'] as const) {
    // Left empty, it would quietly go back to its default.
    if ((values[term] ?? null) === null) throw new Complaint(problems.required, term);
    const value = TERM_VALUES[term].safeParse(values[term]).data;
    if (seen && value !== undefined && value !== seen[term]) {
      input[HISTORY_OF[term]] = historyWith(seen, term, value, firstDayOf(term, values));
    }
  }
  return input;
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
      toValues={(person) => ({ ...person, targetFrom: today, holidayFrom: yearOf(today) })}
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
      <TermFields id={id} />
      <DateField name="startDate" label={t(office.startDate)} hint={t(office.startHint)} optional />
      <DateField name="leavingDate" label={t(office.leavingDate)} optional />
    </RecordForm>
  );
}

/** A change of either term asks from when it holds. */
function TermFields({ id }: { id: string | undefined }): ReactElement {
  const { t, format } = useWording();
  const person = useRecord('user', id);
  const [hours, days] = useWatch({ name: ['weeklyTargetHours', 'holidayDaysPerYear'] });
  const historyText = (term: Term, dateText: (from: string) => string): string | undefined =>
    person?.[HISTORY_OF[term]]
      ?.map(({ from, value }) =>
        from ? t(office.since, { value: format.number(value), date: dateText(from) }) : format.number(value),
      )
      .join(' → ');
  return (
    <>
      <NumberField
        name="weeklyTargetHours"
        label={t(office.weeklyTarget)}
        hint={historyText('weeklyTargetHours', (from) => format.date(from))}
      />
      {person && hours !== person.weeklyTargetHours && (
        <DateField name="targetFrom" label={t(office.targetFrom)} hint={t(office.targetFromHint)} />
      )}
      <NumberField
        name="holidayDaysPerYear"
        label={t(office.holidayDays)}
        hint={historyText('holidayDaysPerYear', (from) => String(yearOf(from)))}
      />
      {person && days !== person.holidayDaysPerYear && (
        <NumberField name="holidayFrom" label={t(office.holidayFrom)} hint={t(office.holidayFromHint)} />
      )}
    </>
  );
}
