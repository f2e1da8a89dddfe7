import type { EntityName } from '@forestry/core/records/types';
import type { SyncState } from '@forestry/sync/records';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { sync } from '@/locales/sync';
import { showFlags } from '@/stores/notices';

/** On a flagged record's own screen, the way to the sheet. */
export function FlagNotice({
  entity,
  record,
}: {
  entity: EntityName;
  record: { id: string; syncState: SyncState };
}): ReactElement | null {
  const t = useText();
  if (record.syncState !== 'conflict') return null;
  return <Button icon="error" label={t(sync.flagged)} onPress={() => showFlags({ entity, id: record.id })} />;
}
