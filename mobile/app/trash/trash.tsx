import { HOUR_MS } from '@forestry/core/calendar/zone';
import { LIMITS } from '@forestry/core/wire/limits';
import { listTrash, TRASHED_ENTITIES, type TrashedEntity } from '@forestry/sync/trash/queries';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TrashRow } from '@/components/trash/trash-row';
import { SearchInput } from '@/components/ui/input';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Tabs } from '@/components/ui/tabs';
import { CONTENT_COLUMN } from '@/constants/tokens';
import { usePaged } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { common } from '@forestry/core/locales/common';
import { trash } from '@/locales/trash';

const LABELS = { address: addresses.addresses, task: addresses.tasks, document: addresses.documents };

export function TrashScreen({ route }: StaticScreenProps<{ entity?: string } | undefined>): ReactElement {
  const t = useText();
  const now = useNow(HOUR_MS);
  const [search, setSearch] = useState('');
  const [entity, setEntity] = useState<TrashedEntity>(
    TRASHED_ENTITIES.find((name) => name === route.params?.entity) ?? 'address',
  );
  const { rows, loadMore } = usePaged([entity, search, now], async (read, limit) =>
    (await listTrash(read, entity, { search, now, limit })).map((record) => ({ id: record.id, entity, record })),
  );
  const emptyText = search ? t(common.nothingFound) : t(trash.empty, { n: LIMITS.trashDays });
  return (
    <Screen title={t(trash.trash)} layout="fill">
      <Tabs<TrashedEntity>
        tabs={TRASHED_ENTITIES.map((value) => ({ value, label: t(LABELS[value]) }))}
        value={entity}
        onChange={setEntity}
      />
      <Column padded style={CONTENT_COLUMN}>
        <SearchInput value={search} onChange={setSearch} />
      </Column>
      <List
        rows={rows}
        loadMore={loadMore}
        empty={<EmptyState icon="delete-outline" text={emptyText} />}
        renderRow={(row) => <TrashRow entity={row.entity} record={row.record} now={now} />}
      />
    </Screen>
  );
}
