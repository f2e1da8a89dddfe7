import { formatLatLon } from '@forestry/core/places/lv95';
import type { Input } from '@forestry/core/records/types';
import type { TimeEntry } from '@forestry/core/time/time-entry';
import { spanOfTyped, typedSpanOf } from '@forestry/core/time/typed-span';
import { touchingStart } from '@forestry/sync/time/touching-start';
import type { Reader, Writer } from '@forestry/sync/records';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch, type FieldValues } from 'react-hook-form';
import { DateField, TextField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { ProjectField } from '@/components/projects/project-field';
import { CostCentreField } from '@/components/time/cost-centre-field';
import { LockedRecord } from '@/components/time/locked-record';
import { readLockedMonth } from '@/components/time/month-state';
import { PersonLine } from '@/components/people/person-line';
import { usePerson } from '@/components/people/use-person';
import { useWording } from '@/components/time/wording';
import { Columns } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLive, useRecord } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { Complaint, problems } from '@/locales/problems';
import { time } from '@forestry/core/locales/time';
import { useEngine } from '@/stores/session';
import { dateParam } from './params';

/** The rate field holds only a rate that someone typed. */
const typedRateOf = (entry: TimeEntry): number | null => (entry.rate === entry.standardRate ? null : entry.rate);

function toValues(entry: TimeEntry, zone: string): FieldValues {
  const { projectId, costCentreId, note } = entry;
  return { projectId, costCentreId, note, rate: typedRateOf(entry), ...typedSpanOf(entry, zone) };
}

async function toInput(
  { date, start, end, rate, ...rest }: FieldValues,
  seen: TimeEntry | undefined,
  read: Reader,
  zone: string,
): Promise<Input<'timeEntry'>> {
  const missing = !date ? 'date' : !start ? 'start' : !end && !seen?.runningFor ? 'end' : undefined;
  if (missing) throw new Complaint(problems.required, missing);
  if (!dateParam(date)) throw new Complaint(problems.invalid, 'date');
  const cleared = seen && typedRateOf(seen) !== null ? null : undefined;
  const span = spanOfTyped({ date, start, end }, zone, seen);
  if (span.start !== seen?.start) {
    span.start = await touchingStart(
      read,
      { id: seen?.id, userId: seen?.userId ?? rest.userId, start: span.start },
      zone,
    );
  }
  return { ...rest, rate: rate ?? cleared, ...span };
}

/** A move to another cost centre takes that one's rate, unless the earlier rate was typed in again. */
async function keepTypedRate(writer: Writer, saved: TimeEntry, { rate }: FieldValues): Promise<void> {
  if (typeof rate === 'number' && rate !== saved.rate) await writer.update('timeEntry', saved.id, { rate });
}

export function EntryFormScreen({
  route,
}: StaticScreenProps<{ id?: string; date?: string; userId?: string } | undefined>): ReactElement {
  const { t, format } = useWording();
  const { id, date, userId: asked } = route.params ?? {};
  const engine = useEngine();
  const today = useToday();
  const loaded = useLive([id], async (read) => {
    const entry = id ? await read.get('timeEntry', id) : undefined;
    return { entry, locked: entry && (await readLockedMonth(read, entry, [entry.monthId])) };
  });
  const { entry, locked } = loaded ?? {};
  const { userId, name } = usePerson(entry?.userId ?? asked);
  const title = t(time.entry);
  if (!loaded) return <Screen title={title} />;
  if (entry && locked) {
    return (
      <LockedRecord title={title} entity="timeEntry" record={entry} month={locked}>
        <PersonLine name={name} />
      </LockedRecord>
    );
  }
  return (
    <RecordForm
      entity="timeEntry"
      id={id}
      title={title}
      deletable
      defaults={{ userId, date: dateParam(date) ?? today }}
      scope={`${userId} ${date}`}
      remember={['projectId', 'costCentreId']}
      toValues={(record) => toValues(record, format.timeZone)}
      toInput={(values, seen) => toInput(values, seen, engine, format.timeZone)}
      alsoSave={keepTypedRate}
    >
      <PersonLine name={name} />
      {entry?.overrun && <Notice tone="warning" text={t(time.askEnd)} />}
      <ProjectField />
      <CostCentreField />
      <DateField name="date" label={t(common.date)} />
      <SpanFields />
      <RateField entry={entry} />
      <TextField name="note" label={t(common.note)} multiline />
      {typeof entry?.lat === 'number' && typeof entry.lon === 'number' && (
        <Text variant="detail" selectable>
          {t(time.position, { position: formatLatLon({ lat: entry.lat, lon: entry.lon }) })}
        </Text>
      )}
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

function RateField({ entry }: { entry: TimeEntry | undefined }): ReactElement {
  const { t, format } = useWording();
  const { subscribe, setValue, getValues } = useFormContext();
  const centreId: string | undefined = useWatch({ name: 'costCentreId' });
  const centre = useRecord('costCentre', centreId);
  const standard = entry && entry.costCentreId === centreId ? entry.standardRate : centre?.rate;
  useEffect(() => {
    let last: unknown = getValues('costCentreId');
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (values.costCentreId === last) return;
        const moved = !!last;
        last = values.costCentreId;
        if (moved) setValue('rate', null);
      },
    });
  }, [subscribe, setValue, getValues]);
  return (
    <NumberField
      name="rate"
      label={t(time.rate)}
      placeholder={standard === undefined ? undefined : format.number(standard, 2, 2)}
      hint={standard === undefined ? undefined : t(time.standardRate, { rate: format.money(standard) })}
    />
  );
}
