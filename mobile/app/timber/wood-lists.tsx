import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { ListFilterBar } from '@/components/timber/list-filter';
import { readWoodLists, type ListFilter } from '@/components/timber/totals';
import { Badge } from '@/components/ui/badge';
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
  const [filter, setFilter] = useState<ListFilter>({});
  const { projectId, status } = filter;
  const { rows, loadMore } = usePaged([filter], (read, limit) => readWoodLists(read, filter, limit));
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
              onPress={() => navigation.navigate('WoodListForm', projectId ? { projectId } : undefined)}
            />
          }
        >
          <ListFilterBar filter={filter} onChange={setFilter} />
          <List
            rows={rows}
            loadMore={loadMore}
            empty={<EmptyState icon="forest" text={t(projectId || status ? timber.noMatch : timber.noLists)} />}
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
              >
                {status && list.inStatus && (
                  <Badge tone="info" label={`${t(timber[status])}: ${t(timber.stacks, { n: list.inStatus.count })}`} />
                )}
              </RecordRow>
            )}
          />
        </Screen>
      )}
    />
  );
}
