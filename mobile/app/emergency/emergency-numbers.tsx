import { inCallOrder } from '@forestry/core/projects/emergency-number';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { emergency } from '@/locales/emergency';
import { starterName } from '@/locales/starters';
import { EmergencyNumberForm } from './emergency-number-form';

export function EmergencyNumbersScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const numbers = useRecords('emergencyNumber', { orderBy: ['id'] });
  const edit = (id?: string): void => navigation.navigate('EmergencyNumberForm', id ? { id } : undefined);
  return (
    <Split
      navigate={edit}
      detail={(id) => <EmergencyNumberForm id={id} />}
      list={(open, selectedId) => (
        <Screen
          title={t(emergency.numbers)}
          layout="fill"
          footer={<Button kind="primary" icon="add" label={t(emergency.addNumber)} onPress={() => edit()} />}
        >
          <List
            rows={numbers && inCallOrder(numbers)}
            empty={<EmptyState icon="call" text={t(emergency.noNumbers)} />}
            renderRow={(record) => (
              <RecordRow
                entity="emergencyNumber"
                record={record}
                title={starterName(t, record.label)}
                value={record.number}
                selected={record.id === selectedId}
                onPress={() => open(record.id)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
