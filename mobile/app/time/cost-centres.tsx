import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TextField, ToggleField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { RecordList } from '@/components/records/record-list';
import { useWording } from '@/components/time/wording';
import { costCentreName } from '@forestry/core/time/cost-centre-name';
import { EmptyState } from '@/components/ui/notice';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { starterName } from '@forestry/core/locales/starters';
import { time } from '@forestry/core/locales/time';
import { office } from '@forestry/core/locales/time-office';

export function CostCentresScreen(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const centres = useRecords('costCentre', { orderBy: ['sortName'] });
  return (
    <RecordList
      title={t(office.costCentres)}
      entity="costCentre"
      rows={centres}
      row={(centre) => ({
        title: costCentreName(t, centre),
        detail: [`${format.money(centre.rate)}/h`, !centre.active && t(office.inactive)],
      })}
      empty={<EmptyState icon="account-balance" text={t(office.noCostCentres)} />}
      add={{ label: t(office.newCostCentre), onPress: () => navigation.navigate('CostCentreForm') }}
      detail={(id) => <CostCentreForm id={id} />}
      navigate={(id) => navigation.navigate('CostCentreForm', { id })}
    />
  );
}

export function CostCentreFormScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  return <CostCentreForm id={route.params?.id} />;
}

function CostCentreForm({ id }: { id: string | undefined }): ReactElement {
  const t = useText();
  return (
    <RecordForm
      entity="costCentre"
      id={id}
      title={t(time.costCentre)}
      deletable
      defaults={{ active: true }}
      toValues={(centre) => ({ ...centre, name: starterName(t, centre.name) })}
      toInput={(values, seen) =>
        seen && values.name === starterName(t, seen.name) ? { ...values, name: seen.name } : values
      }
    >
      <TextField name="code" label={t(office.code)} />
      <TextField name="name" label={t(common.name)} />
      <NumberField name="rate" label={t(time.rate)} hint={id && t(office.rateHint)} />
      <ToggleField name="active" label={t(office.active)} />
    </RecordForm>
  );
}
