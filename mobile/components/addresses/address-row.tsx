import type { Address } from '@forestry/core/addresses/address';
import { isFax, phonesOf } from '@forestry/core/addresses/channels';
import { dialString } from '@forestry/core/addresses/phone';
import type { Local } from '@forestry/sync/records';
import type { ReactElement } from 'react';
import { SyncMark } from '@/components/sync/sync-mark';
import { IconButton } from '@/components/ui/button';
import { Inline } from '@/components/ui/layout';
import { Row, type RowProps } from '@/components/ui/row';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { showFlags } from '@/stores/notices';
import { call } from './reach';

/** The number that one tap calls, which is never a fax. */
export const mainNumberOf = (address: Address): string | undefined =>
  phonesOf(address).find((number) => dialString(number.value) && !isFax(number))?.value;

/** What tells two people of one name apart. */
export const summaryOf = (address: Address): (string | null | undefined | false)[] => [
  address.organisation !== address.name && address.organisation,
  address.town,
  mainNumberOf(address)?.replace(/ /g, '\u00a0') ?? address.email,
];

/**
 * An address, with the button that calls it. The button takes the place of a `RecordRow`'s sync mark, which goes
 * under the name while there is something to say.
 */
export function AddressRow({
  address,
  onPress,
  after,
  ...row
}: Partial<RowProps> & { address: Local<'address'> }): ReactElement {
  const t = useText();
  const { id, name, syncState } = address;
  const number = mainNumberOf(address);
  return (
    <Row
      title={name}
      detail={summaryOf(address)}
      {...row}
      onPress={syncState === 'conflict' ? () => showFlags({ entity: 'address', id }) : onPress}
      after={
        <>
          {after}
          {number && <IconButton icon="call" label={t(addresses.call, { name })} onPress={() => call(number)} />}
        </>
      }
    >
      {syncState !== 'synced' && (
        <Inline>
          <SyncMark state={syncState} />
        </Inline>
      )}
    </Row>
  );
}
