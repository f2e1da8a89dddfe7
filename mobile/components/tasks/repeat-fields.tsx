import { ruleFor } from '@forestry/core/tasks/repeat-choice';
import { FREQUENCIES, MAX_COUNT, MAX_INTERVAL, WEEKDAYS, type Frequency } from '@forestry/core/tasks/rule';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceField, DateField, ToggleField } from '@/components/form/fields';
import { useField } from '@/components/form/form';
import { NumberField } from '@/components/form/number-fields';
import { Chip } from '@/components/ui/chips';
import { Labelled } from '@/components/ui/input';
import { Columns, Inline } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { Complaint } from '@/locales/problems';
import { repeats } from '@/locales/task-repeats';

function wholeNumber(values: FieldValues, field: string, max: number): number | null {
  const value = values[field] ?? null;
  if (value === null || (Number.isInteger(value) && value >= 1 && value <= max)) return value;
  throw new Complaint(repeats.wholeNumber, field, { max });
}

/** The rule that the form's values stand for. */
export function repeatOf(
  values: FieldValues,
  timeZone: string,
): { repeat: string | null; repeatFromCompletion: boolean } {
  const { frequency, weekdays = [], until = null, dueDate, repeat: former } = values;
  if (!frequency) return { repeat: null, repeatFromCompletion: false };
  const interval = wholeNumber(values, 'interval', MAX_INTERVAL) ?? 1;
  const count = wholeNumber(values, 'count', MAX_COUNT);
  if (until && count) throw new Complaint(repeats.oneEnd, 'count');
  const rule = ruleFor({ frequency, interval, weekdays, until, count }, former, timeZone);
  if (rule !== former && until && until < dueDate) throw new Complaint(repeats.endsEarly, 'until');
  return { repeat: rule, repeatFromCompletion: !!values.repeatFromCompletion };
}

/** A template's tasks are `undated`, and so have no last date. */
export function RepeatFields({ undated }: { undated?: boolean }): ReactElement {
  const t = useText();
  const frequency: Frequency | null = useWatch({ name: 'frequency' });
  const interval = useWatch({ name: 'interval' });
  const options = [
    { value: null, label: t(repeats.never) },
    ...FREQUENCIES.map((value) => ({ value, label: t(repeats[value], { n: 1 }) })),
  ];
  return (
    <>
      <ChoiceField<Frequency | null> name="frequency" label={t(repeats.repeat)} options={options} />
      {frequency === 'WEEKLY' && <WeekdaysField />}
      {frequency && (
        <>
          <NumberField
            name="interval"
            label={t(repeats.interval)}
            inputMode="numeric"
            hint={t(repeats[frequency], { n: Number(interval) || 1 })}
          />
          <ToggleField name="repeatFromCompletion" label={t(repeats.fromCompletion)} />
          <Columns min={200}>
            {!undated && <DateField name="until" label={t(repeats.lastDate)} optional />}
            <NumberField name="count" label={t(repeats.times)} inputMode="numeric" />
          </Columns>
        </>
      )}
    </>
  );
}

function WeekdaysField(): ReactElement {
  const t = useText();
  const { value, onChange } = useField<string[]>('weekdays');
  const days = value ?? [];
  return (
    <Labelled label={t(repeats.weekdays)}>
      <Inline wrap>
        {WEEKDAYS.map((day) => (
          <Chip
            key={day}
            label={t(repeats[day])}
            selected={days.includes(day)}
            onPress={() => onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day])}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
