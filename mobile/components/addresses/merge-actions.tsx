import { HOUR_MS } from '@forestry/core/calendar/zone';
import { readUndoableMerge, undoMerge } from '@forestry/sync/addresses/merge';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLive } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { duplicates } from '@/locales/addresses';
import { useEngine } from '@/stores/session';
import { AddressPicker } from './address-picker';

/** On an address's page: merges it with any other, and undoes its last merge. */
export function MergeActions({ id }: { id: string }): ReactElement {
  const t = useText();
  const engine = useEngine();
  const navigation = useNavigation();
  const now = useNow(HOUR_MS);
  const [picking, setPicking] = useState(false);
  const last = useLive([id, now], (read) => readUndoableMerge(read, id, now), ['address']);
  return (
    <>
      <Button kind="quiet" icon="merge" label={t(duplicates.mergeWith)} onPress={() => setPicking(true)} />
      {last && (
        <>
          <Notice icon="merge" text={t(duplicates.mergedWith, { name: last.dropped.name })} />
          <Button
            kind="quiet"
            icon="undo"
            label={t(duplicates.undoMerge)}
            onPress={() => undoMerge(engine, last.merge)}
          />
        </>
      )}
      {picking && (
        <AddressPicker
          title={t(duplicates.merge)}
          besidesId={id}
          onChoose={(secondId) => navigation.navigate('AddressMerge', { firstId: id, secondId: secondId! })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
