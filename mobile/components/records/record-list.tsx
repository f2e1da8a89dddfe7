import type { EntityName } from '@forestry/core/records/types';
import type { SyncState } from '@forestry/sync/records';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import type { RowProps } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { RecordRow } from './record-row';

interface Props<R> {
  title: string;
  entity: EntityName;
  /** `undefined` while they load. */
  rows: readonly R[] | undefined;
  loadMore?(): void;
  row(record: R): Pick<RowProps, 'title' | 'detail' | 'value' | 'children'>;
  empty?: ReactElement;
  /** The main action, for those who may add a record. */
  add?: false | { label: string; onPress(): void };
  /** What a chosen record shows beside the list, and the way to its own screen where there is no room. */
  detail(id: string): ReactElement;
  navigate(id: string): void;
  /** Icon buttons in the header. */
  actions?: ReactNode;
  /** Stays above the rows, such as a filter. */
  children?: ReactNode;
}

/** A screen that lists the records of one type. */
export function RecordList<R extends { id: string; syncState: SyncState }>(props: Props<R>): ReactElement {
  const { title, entity, rows, loadMore, row, empty, add, detail, navigate, actions, children } = props;
  return (
    <Split
      navigate={navigate}
      detail={detail}
      list={(open, selectedId) => (
        <Screen
          title={title}
          layout="fill"
          actions={actions}
          footer={add && <Button kind="primary" icon="add" {...add} />}
        >
          {children}
          <List
            rows={rows}
            loadMore={loadMore}
            empty={empty}
            renderRow={(record) => (
              <RecordRow
                entity={entity}
                record={record}
                selected={record.id === selectedId}
                onPress={() => open(record.id)}
                {...row(record)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
