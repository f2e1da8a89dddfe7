import { common } from '@forestry/core/locales/common';
import { timber } from '@forestry/core/locales/timber';
import { woodPapers } from '@forestry/core/locales/wood-papers';
import { readPieces, readSaleVolume } from '@forestry/sync/timber/queries';
import { readTotals, type ListTotals } from '@forestry/sync/timber/totals';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SendSheet } from '@/components/timber/send-sheet';
import { StackRow, StemRow } from '@/components/timber/timber-rows';
import { Button, IconButton } from '@/components/ui/button';
import { Card, Figure } from '@/components/ui/card';
import { Column, Columns } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { AbsentScreen, Screen } from '@/components/ui/screen';
import { useLive, usePaged, useRecord } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { measuring } from '@/locales/measuring';

export function WoodListScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  return <WoodListDetail id={route.params.id} />;
}

export function WoodListDetail({ id: woodListId }: { id: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const list = useRecord('woodList', woodListId);
  const totals = useLive([woodListId], (read) => readTotals(read, [woodListId]))?.[0];
  const { rows, loadMore } = usePaged([woodListId], (read, limit) => readPieces(read, woodListId, limit));
  const saleVolumeM3 = useLive([woodListId], (read) => readSaleVolume(read, woodListId));
  const [sending, setSending] = useState(false);
  if (!list) return <AbsentScreen title={t(timber.woodList)} record={list} />;
  return (
    <Screen
      title={list.name}
      typedTitle
      layout="fill"
      actions={
        <>
          <IconButton icon="share" label={t(woodPapers.send)} onPress={() => setSending(true)} />
          <IconButton
            icon="edit"
            label={t(common.edit)}
            onPress={() => navigation.navigate('WoodListForm', { id: woodListId })}
          />
        </>
      }
      footer={
        <>
          <Columns>
            <Button label={t(timber.addStack)} onPress={() => navigation.navigate('StackForm', { woodListId })} />
            <Button label={t(timber.addStem)} onPress={() => navigation.navigate('StemForm', { woodListId })} />
          </Columns>
          <Button
            kind="primary"
            icon="dialpad"
            label={t(measuring.measure)}
            onPress={() => navigation.navigate('Measure', { woodListId })}
          />
        </>
      }
    >
      <List
        rows={rows}
        loadMore={loadMore}
        header={totals && <VolumeTotals totals={totals} saleVolumeM3={saleVolumeM3} />}
        empty={<EmptyState icon="forest" text={t(timber.emptyList)} />}
        renderRow={(piece) => ('method' in piece ? <StackRow stack={piece} /> : <StemRow stem={piece} />)}
      />
      {sending && <SendSheet list={list} onClose={() => setSending(false)} />}
    </Screen>
  );
}

function VolumeTotals({
  totals: { stacks, stems, volumeM3 },
  saleVolumeM3,
}: {
  totals: ListTotals;
  saleVolumeM3: number | undefined;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  return (
    <Column padded>
      <Card>
        <Figure size="display" label={t(common.total)} value={format.volume(volumeM3)} />
        {saleVolumeM3 !== undefined && <Figure label={t(timber.saleVolume)} value={format.volume(saleVolumeM3)} />}
        <Columns min={120}>
          <Figure size="figure" label={t(timber.stacks, { n: stacks.count })} value={format.volume(stacks.sum)} />
          <Figure size="figure" label={t(timber.stems, { n: stems.count })} value={format.volume(stems.sum)} />
        </Columns>
      </Card>
    </Column>
  );
}
