import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TextField, ToggleField } from '@/components/form/fields';
import { NumberField } from '@/components/form/number-fields';
import { RecordForm } from '@/components/form/record-form';
import { RecordRow } from '@/components/records/record-row';
import { costCentreName } from '@/components/time/cost-centre-field';
import { useWording } from '@/components/time/wording';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { starterName } from '@/locales/starters';
import { time } from '@/locales/time';
import { office } from '@/locales/time-office';

export function CostCentresScreen(): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const centres = useRecords('costCentre', { orderBy: ['sortName'] });
  return (
    <Split
      navigate={(id) => navigation.navigate('CostCentreForm', { id })}
      detail={(id) => <CostCentreForm id={id} />}
      list={(open, selectedId) => (
        <Screen
          title={t(office.costCentres)}
          layout="fill"
          footer={
            <Button
              kind="primary"
              icon="add"
              label={t(office.newCostCentre)}
              onPress={() => navigation.navigate('CostCentreForm')}
            />
          }
        >
          <List
            rows={centres}
            empty={<EmptyState icon="account-balance" text={t(office.noCostCentres)} />}
            renderRow={(centre) => (
              <RecordRow
                entity="costCentre"
                record={centre}
                title={costCentreName(t, centre)}
                detail={[`${format.money(centre.rate)}/h`, !centre.active && t(office.inactive)]}
                selected={centre.id === selectedId}
                onPress={() => open(centre.id)}
              />
            )}
          />
        </Screen>
      )}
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
