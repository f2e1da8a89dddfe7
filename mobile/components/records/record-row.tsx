import type { EntityName } from '@forestry/core/records/types';
import type { SyncState } from '@forestry/sync/local/reader';
import type { ReactElement } from 'react';
import { SyncMark } from '@/components/sync/sync-mark';
import { Row, type RowProps } from '@/components/ui/row';
import { showFlags } from '@/stores/notices';

interface Props extends Omit<RowProps, 'mark'> {
  entity: EntityName;
  record: { id: string; syncState: SyncState };
}

/** A record's row, with its sync mark. A flagged one opens the sheet in which it is settled. */
export function RecordRow({ entity, record: { id, syncState }, onPress, ...row }: Props): ReactElement {
  return (
    <Row
      {...row}
      mark={<SyncMark state={syncState} />}
      onPress={syncState === 'conflict' ? () => showFlags({ entity, id }) : onPress}
    />
  );
}
