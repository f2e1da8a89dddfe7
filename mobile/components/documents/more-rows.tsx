import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { useText } from '@/hooks/use-text';
import { documents } from '@/locales/documents';

export function DocumentMoreRows(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return <Row icon="folder" title={t(documents.documents)} onPress={() => navigation.navigate('Documents')} />;
}
