import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';

export function AddressMoreRows(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return <Row icon="contacts" title={t(addresses.addresses)} onPress={() => navigation.navigate('Addresses')} />;
}
