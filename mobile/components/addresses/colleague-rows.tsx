import type { Address } from '@forestry/core/addresses/address';
import { readEmployer, readPeople } from '@forestry/sync/addresses/employers';
import type { Local, Reader } from '@forestry/sync/records';
import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { AddressRow } from './address-row';

async function readRelated(read: Reader, address: Address): Promise<Local<'address'>[]> {
  if (address.kind === 'organisation') return readPeople(read, address);
  const employer = await readEmployer(read, address);
  return employer ? [employer] : [];
}

/** An organisation's people, or a person's organisation. */
export function ColleagueRows({ address }: { address: Address }): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const { id, kind, name, town, organisation, organisationId } = address;
  const related = useLive([id, kind, name, town, organisation, organisationId], (read) => readRelated(read, address));
  if (!related?.length) return null;
  return (
    <>
      <SectionHeading title={t(kind === 'organisation' ? addresses.people : addresses.organisation)} />
      {related.map((other) => (
        <AddressRow
          key={other.id}
          address={other}
          onPress={() => navigation.dispatch(StackActions.push('Address', { id: other.id }))}
        />
      ))}
    </>
  );
}
