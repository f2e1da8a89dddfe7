import type { EntityName } from '@forestry/core/records/types';
import type { SyncState } from '@forestry/sync/records';
import type { ReactElement, ReactNode } from 'react';
import { SyncMark } from '@/components/sync/sync-mark';
import { Inline } from '@/components/ui/layout';
import { Row, type RowProps } from '@/components/ui/row';
import { showFlags } from '@/stores/notices';

interface Props extends Omit<RowProps, 'mark'> {
  entity: EntityName;
  record: { id: string; syncState: SyncState };
  /** A last line, which the mark then shares, where a picture leaves no room beside the text. */
  footnote?: ReactNode;
}

/** A record's row, with its sync mark. A flagged one opens the sheet in which it is settled. */
export function RecordRow({
  entity,
  record: { id, syncState },
  onPress,
  footnote,
  children,
  ...row
}: Props): ReactElement {
  const mark = syncState !== 'synced' && <SyncMark state={syncState} />;
  return (
    <Row
      {...row}
      mark={!footnote && mark}
      onPress={syncState === 'conflict' ? () => showFlags({ entity, id }) : onPress}
    >
      {children}
      {footnote && (
        <Inline wrap style={{ rowGap: 0 }}>
          {footnote}
          {mark}
        </Inline>
      )}
    </Row>
  );
}
