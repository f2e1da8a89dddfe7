import { formatLatLon, formatLv95 } from '@forestry/core/places/lv95';
import { rescuePointTitle } from '@forestry/core/projects/rescue-point';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Split } from '@/components/ui/split';
import { usePaged } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { emergency } from '@/locales/emergency';
import { RescuePointForm } from './rescue-point-form';

export function RescuePointsScreen(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { rows, loadMore } = usePaged([], (read, limit) =>
    read.list('rescuePoint', { orderBy: ['sortName', 'id'], limit }),
  );
  const edit = (id?: string): void => navigation.navigate('RescuePointForm', id ? { id } : undefined);
  return (
    <Split
      navigate={edit}
      detail={(id) => <RescuePointForm id={id} />}
      list={(open, selectedId) => (
        <Screen
          title={t(emergency.points)}
          layout="fill"
          footer={<Button kind="primary" icon="add" label={t(emergency.addPoint)} onPress={() => edit()} />}
        >
          <List
            rows={rows}
            loadMore={loadMore}
            empty={<EmptyState icon="local-hospital" text={t(emergency.noPoints)} />}
            renderRow={(point) => (
              <RecordRow
                entity="rescuePoint"
                record={point}
                title={rescuePointTitle(point)}
                detail={[formatLv95(point) ?? formatLatLon(point), point.accessNote]}
                selected={point.id === selectedId}
                onPress={() => open(point.id)}
              />
            )}
          />
        </Screen>
      )}
    />
  );
}
