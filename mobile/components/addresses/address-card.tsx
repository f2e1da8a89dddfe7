import type { Local } from '@forestry/sync/records';
import type { ReactElement } from 'react';
import { SyncMark } from '@/components/sync/sync-mark';
import { Card } from '@/components/ui/card';
import { FittedText } from '@/components/ui/fitted-text';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

/** Who an address is, at the head of its page. */
export function AddressCard({ address }: { address: Local<'address'> }): ReactElement {
  const { kind, name, role, organisation, categories, syncState } = address;
  const position = [role, organisation !== name && organisation].filter(Boolean).join(' · ');
  return (
    <Card>
      <Inline gap="md">
        <Icon name={kind === 'organisation' ? 'business' : 'person'} color="primary" />
        <Column grow gap="xs">
          <FittedText variant="large" selectable>
            {name}
          </FittedText>
          {position ? <Text selectable>{position}</Text> : null}
          {categories?.length ? <Text variant="detail">{categories.join(', ')}</Text> : null}
        </Column>
      </Inline>
      <Inline>
        <SyncMark state={syncState} />
      </Inline>
    </Card>
  );
}
