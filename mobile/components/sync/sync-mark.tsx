import type { SyncState } from '@forestry/sync/local/reader';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SIZE } from '@/constants/tokens';
import { useText } from '@/hooks/use-text';
import { sync } from '@/locales/sync';

/** An icon and a word, so that colour never carries the meaning alone. The usual state is the quiet one. */
export function SyncMark({ state }: { state: SyncState }): ReactElement {
  const label = useText()(sync[state]);
  if (state === 'pending') return <Badge tone="warning" icon="schedule" label={label} />;
  if (state === 'conflict') return <Badge tone="danger" icon="error" label={label} />;
  return (
    <Inline gap="xs">
      <Icon name="cloud-done" size={SIZE.smallIcon} color="secondaryText" />
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
    </Inline>
  );
}
