import { inCallOrder } from '@forestry/core/emergency/emergency-number';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordList } from '@/components/records/record-list';
import { EmptyState } from '@/components/ui/notice';
import { useRecords } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { emergency } from '@/locales/emergency';
import { callLabel } from '@forestry/core/emergency/call-label';
import { EmergencyNumberForm } from './emergency-number-form';

export function EmergencyNumbersScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const numbers = useRecords('emergencyNumber', { orderBy: ['id'] });
  const edit = (id?: string): void => navigation.navigate('EmergencyNumberForm', id ? { id } : undefined);
  return (
    <RecordList
      title={t(emergency.numbers)}
      entity="emergencyNumber"
      rows={numbers && inCallOrder(numbers)}
      row={({ label, number }) => ({ title: callLabel(t, { label, number }), value: number })}
      empty={<EmptyState icon="call" text={t(emergency.noNumbers)} />}
      add={{ label: t(emergency.addNumber), onPress: () => edit() }}
      detail={(id) => <EmergencyNumberForm id={id} />}
      navigate={edit}
    />
  );
}
