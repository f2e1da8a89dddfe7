import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { readTotals } from '@/components/timber/totals';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { useLookup, usePaged } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { timber } from '@/locales/timber';
import { WoodListDetail } from './wood-list';

export function WoodListsScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const projects = useLookup('project');
  const { rows, loadMore } = usePaged([], async (read, limit) => {
    const lists = await read.list('woodList', { orderBy: ['-id'], limit });
    const totals = await readTotals(
      read,
      lists.map(({ id }) => id),
    );
    return lists.map((list, index) => ({ ...list, ...totals[index]! }));
  });
  return (
    <Split
      navigate={(id) => navigation.navigate('WoodList', { id })}
      detail={(id) => <WoodListDetail id={id} />}
      list={(open, selectedId) => (
        <Screen
          title={t(common.timber)}
          layout="fill"
          footer={
            <Button
              kind="primary"
              icon="add"
              label={t(timber.addList)}
              onPress={() => navigation.navigate('WoodListForm')}
            />
          }
        >
          <List
            rows={rows}
            loadMore={loadMore}
            empty={<EmptyState icon="forest" text={t(timber.noLists)} />}
            renderRow={(list) => (
              <RecordRow
                entity="woodList"
                record={list}
                title={list.name}
                detail={[
                  projects.get(list.projectId)?.name,
                  t(timber.stacks, { n: list.stacks.count }),
                  t(timber.stems, { n: list.stems.count }),
                ]}
                value={format.volume(list.volumeM3)}
                selected={list.id === selectedId}
                onPress={() => open(list.id)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
