import { plusDays } from '@forestry/core/calendar/dates';
import { dateIn, instantAt, timeIn } from '@forestry/core/calendar/zone';
import type { Input } from '@forestry/core/records/types';
import type { TimeEntry } from '@forestry/core/time/time-entry';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { DateField, TextField } from '@/components/form/fields';
import { RecordForm } from '@/components/form/record-form';
import { ProjectField } from '@/components/projects/project-field';
import { CostCentreField } from '@/components/time/cost-centre-field';
import { Columns } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { Complaint, problems } from '@/locales/problems';
import { time } from '@/locales/time';
import { useTimeZone } from '@/stores/session';

function toValues({ projectId, costCentreId, note, start, end }: TimeEntry, zone: string): FieldValues {
  return {
    projectId,
    costCentreId,
    note,
    date: dateIn(start, zone),
    start: timeIn(start, zone),
    end: end && timeIn(end, zone),
  };
}

/** A time that was not touched keeps its seconds. An end before the start is on the next day. */
function toInput(
  { date, start, end, ...rest }: FieldValues,
  seen: TimeEntry | undefined,
  zone: string,
): Input<'timeEntry'> {
  const missing = !date ? 'date' : !start ? 'start' : !end && !seen?.runningFor ? 'end' : undefined;
  if (missing) throw new Complaint(problems.required, missing);
  const at = (day: string, clock: string, before?: string | null): string =>
    before && dateIn(before, zone) === day && timeIn(before, zone) === clock ? before : instantAt(day, clock, zone);
  return {
    ...rest,
    start: at(date, start, seen?.start),
    end: end && at(end < start ? plusDays(date, 1) : date, end, seen?.end),
  };
}

export function EntryFormScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const t = useText();
  const zone = useTimeZone();
  return (
    <RecordForm
      entity="timeEntry"
      id={route.params.id}
      title={t(time.entry)}
      deletable
      toValues={(entry) => toValues(entry, zone)}
      toInput={(values, seen) => toInput(values, seen, zone)}
    >
      <ProjectField />
      <CostCentreField />
      <DateField name="date" label={t(common.date)} />
      <SpanFields />
      <TextField name="note" label={t(common.note)} multiline />
    </RecordForm>
  );
}

function SpanFields(): ReactElement {
  const t = useText();
  const [start, end] = useWatch({ name: ['start', 'end'] });
  return (
    <Columns>
      <DateField name="start" mode="time" label={t(time.from)} />
      <DateField name="end" mode="time" label={t(time.to)} hint={end && end < start ? t(time.nextDay) : undefined} />
    </Columns>
  );
}
