import type { Address } from '@forestry/core/addresses/address';
import type { Local, Reader } from '@forestry/sync/records';
import { compareNames, foldName } from '@forestry/core/search/fold';
import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { AddressRow } from './address-row';

const SHOWN = 50;

async function readRelated(read: Reader, { id, kind, name, organisation }: Address): Promise<Local<'address'>[]> {
  if (kind !== 'organisation')
    return organisation
      ? read.list('address', { where: { sortName: foldName(organisation), kind: 'organisation' } })
      : [];
  const people = await read.list('address', { where: { organisation: name, id: { not: id } }, limit: SHOWN });
  return people.sort((a, b) => compareNames(a.name, b.name));
}

/** An organisation's people, or a person's organisation. */
export function ColleagueRows({ address }: { address: Address }): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const { id, kind, name, organisation } = address;
  const related = useLive([id, kind, name, organisation], (read) => readRelated(read, address));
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
