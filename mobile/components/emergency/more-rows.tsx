import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, SectionHeading } from '@/components/ui/row';
import { useText } from '@/hooks/use-text';
import { common } from '@forestry/core/locales/common';
import { emergency } from '@/locales/emergency';
import { useIsManager } from '@/stores/session';

export function EmergencyMoreRows(): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  if (!useIsManager()) return null;
  return (
    <>
      <SectionHeading title={t(common.emergency)} />
      <Row icon="local-hospital" title={t(emergency.points)} onPress={() => navigation.navigate('RescuePoints')} />
      <Row icon="call" title={t(emergency.numbers)} onPress={() => navigation.navigate('EmergencyNumbers')} />
    </>
  );
}
