import { readProjectContacts } from '@forestry/sync/addresses/links';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/notice';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { AddressRow, summaryOf } from './address-row';
import { Involvements } from './involvements';

export function ProjectContacts({ projectId }: { projectId: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const contacts = useLive([projectId], (read) => readProjectContacts(read, projectId));
  return (
    <>
      {contacts?.length === 0 && <EmptyState icon="contacts" text={t(addresses.noContacts)} />}
      <Involvements
        end={{ projectId }}
        involvements={contacts}
        addLabel={t(addresses.addContact)}
        renderRow={({ address }, part, editButton) => (
          <AddressRow
            address={address}
            detail={[part, ...summaryOf(address)]}
            after={editButton}
            onPress={() => navigation.navigate('Address', { id: address.id })}
          />
        )}
      />
    </>
  );
}
