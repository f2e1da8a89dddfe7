import { readAddressProjects } from '@forestry/sync/addresses/links';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { Involvements } from './involvements';

export function AddressProjects({ addressId }: { addressId: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Involvements
      end={{ addressId }}
      involvements={useLive([addressId], (read) => readAddressProjects(read, addressId))}
      addLabel={t(addresses.addToProject)}
      renderRow={({ project }, part, editButton) => (
        <Row
          title={project.name}
          detail={part}
          after={editButton}
          onPress={() => navigation.navigate('Project', { id: project.id })}
        />
      )}
    />
  );
}
