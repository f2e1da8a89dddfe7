import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { useText } from '@/hooks/use-text';
import { reports } from '@forestry/core/locales/reports';

export function ReportMoreRows(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return <Row icon="bar-chart" title={t(reports.title)} onPress={() => navigation.navigate('Reports')} />;
}
