import { common } from '@forestry/core/locales/common';
import { time } from '@forestry/core/locales/time';
import { office } from '@forestry/core/locales/time-office';
import { isDate } from '@forestry/core/records/fields';
import type { Input } from '@forestry/core/records/types';
import { hourlyRate, ratesOf, ratesWith, type Priced } from '@forestry/core/time/rates';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceField, DateField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { Text } from '@/components/ui/text';
import { useRecord, useRecords } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { Complaint, problems } from '@/locales/problems';
import { terms } from '@/locales/terms';
import { useWording } from './wording';

export const rateValues = (today: string): FieldValues => ({
  ratesFrom: today,
  rateCategory: null,
  categoryRate: null,
});

const changesRates = (values: FieldValues, seen: Priced): boolean => values.rate !== seen.rate || !!values.rateCategory;

/** A new general rate, a new rate for one staff category, or both, from the day that the form names. */
export function ratesInput(values: FieldValues, seen: Priced | undefined, today: string): Input<'costCentre'> {
  const { rate, rateCategory, categoryRate, ratesFrom: from, reprice } = values;
  if (!seen || !changesRates(values, seen) || !hourlyRate.safeParse(rate).success) return {};
  if (!isDate(from)) throw new Complaint(problems.required, 'ratesFrom');
  if (rateCategory && !hourlyRate.safeParse(categoryRate).success)
    throw new Complaint(problems.invalid, 'categoryRate');
  if (from < today && typeof reprice !== 'boolean') throw new Complaint(problems.required, 'reprice');
  const general = rate === seen.rate ? seen.rates : ratesWith(seen, { value: rate, from });
  if (!rateCategory) return { rates: general && [...general] };
  return { rates: ratesWith({ rate, rates: general }, { value: categoryRate, from, staffCategory: rateCategory }) };
}

/** A cost centre's rate. Once it is saved, a change asks for its first day, and staff categories can have their own. */
export function RateFields({ id }: { id: string | undefined }): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const centre = useRecord('costCentre', id);
  const people = useRecords('user') ?? [];
  const [rate, rateCategory, ratesFrom] = useWatch({ name: ['rate', 'rateCategory', 'ratesFrom'] });
  const categories = [...new Set(people.flatMap(({ staffCategory }) => staffCategory ?? []))].sort();
  const historyText = (category?: string): string =>
    ratesOf(centre?.rates, category)
      .map(({ value, from }) =>
        from ? t(office.since, { value: format.money(value), date: format.date(from) }) : format.money(value),
      )
      .join(' → ');
  const changed = !!centre && changesRates({ rate, rateCategory }, centre);
  const answers = [
    { value: true, label: t(common.yes) },
    { value: false, label: t(common.no) },
  ];
  return (
    <>
      <NumberField name="rate" label={t(time.rate)} hint={historyText() || (id && t(office.rateHint))} />
      {categories
        .filter((category) => historyText(category))
        .map((category) => (
          <Text key={category} variant="detail">
            {category}: {historyText(category)}
          </Text>
        ))}
      {centre && categories.length > 0 && (
        <ChoiceField
          name="rateCategory"
          label={t(terms.rateForCategory)}
          options={categories.map((value) => ({ value, label: value }))}
          optional
        />
      )}
      {rateCategory ? (
        <NumberField name="categoryRate" label={t(terms.categoryRate, { category: rateCategory })} />
      ) : null}
      {changed && <DateField name="ratesFrom" label={t(terms.ratesFrom)} />}
      {changed && ratesFrom < today && <ChoiceField name="reprice" label={t(terms.reprice)} options={answers} />}
    </>
  );
}
