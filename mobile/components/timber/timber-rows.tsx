import type { Local } from '@forestry/sync/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { Badge } from '@/components/ui/badge';
import { useRecords } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { photos } from '@forestry/core/locales/photos';
import type { Translate } from '@forestry/core/locales/phrase';
import { starterName } from '@forestry/core/locales/starters';
import { timber } from '@forestry/core/locales/timber';

const classOf = (t: Translate, { species, assortment, grade }: Local<'stem' | 'logStack'>): string =>
  [starterName(t, species), assortment && starterName(t, assortment), grade].filter(Boolean).join(' · ');

export function StackRow({ stack }: { stack: Local<'logStack'> }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const shots = useRecords('photo', { where: { ownerId: stack.id } }) ?? [];
  // A stack has not arrived until its photos have.
  const waits = stack.syncState === 'synced' && shots.some(({ syncState }) => syncState !== 'synced');
  return (
    <RecordRow
      entity="logStack"
      record={waits ? { id: stack.id, syncState: 'pending' } : stack}
      title={classOf(t, stack)}
      detail={[t(timber.stack), t(timber[stack.method]), shots.length > 0 && t(photos.count, { n: shots.length })]}
      value={format.volume(stack.volumeM3)}
      onPress={() => navigation.navigate('StackForm', { id: stack.id })}
    >
      <Badge
        tone={stack.status === 'new' ? 'neutral' : stack.status === 'delivered' ? 'success' : 'info'}
        label={t(timber[stack.status])}
      />
    </RecordRow>
  );
}

export function StemRow({ stem }: { stem: Local<'stem'> }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const diameters = stem.diametersCm.map((diameter) => format.number(diameter)).join('/');
  return (
    <RecordRow
      entity="stem"
      record={stem}
      title={classOf(t, stem)}
      detail={[t(timber.stem), `${format.number(stem.lengthM)} m`, `Ø ${diameters} cm`]}
      value={format.volume(stem.volumeM3)}
      onPress={() => navigation.navigate('StemForm', { id: stem.id })}
    />
  );
}
