import type { SyncState } from '@forestry/sync/records';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { useText } from '@/hooks/use-text';
import { sync } from '@/locales/sync';

/** An icon and a word, so that colour never carries the meaning alone. The usual state shows nothing. */
export function SyncMark({ state }: { state: SyncState }): ReactElement | null {
  const t = useText();
  if (state === 'pending') return <Badge tone="warning" icon="schedule" label={t(sync.pending)} />;
  return state === 'conflict' ? <Badge tone="danger" icon="error" label={t(sync.conflict)} /> : null;
}
