import { combineAddresses } from '@forestry/core/addresses/combine';
import { findMergeObstacle, markDistinct, mergeAddresses, undoMerge } from '@forestry/sync/addresses/merge';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AddressSummary } from '@/components/addresses/address-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chips';
import { Column, Columns } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { AbsentScreen, Screen } from '@/components/ui/screen';
import { useLeave } from '@/components/ui/split';
import { Text } from '@/components/ui/text';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { duplicates } from '@/locales/addresses';
import { notify } from '@/stores/notices';
import { useEngine, useMe } from '@/stores/session';

type Ids = { firstId: string; secondId: string };

export function AddressMergeScreen({ route }: StaticScreenProps<Ids>): ReactElement {
  return <AddressMerge {...route.params} />;
}

/** Shows both addresses and what they would become. */
export function AddressMerge({ firstId, secondId }: Ids): ReactElement {
  const t = useText();
  const me = useMe();
  const engine = useEngine();
  const leave = useLeave();
  const [chosenId, choose] = useState<string>();
  const sides = useLive([firstId, secondId], async (read) => {
    const both = await read.list('address', { where: { id: { in: [firstId, secondId] } } });
    if (both[0]?.id !== firstId) both.reverse();
    return Promise.all(
      both.map(async (address) => ({ address, obstacle: await findMergeObstacle(read, me, address) })),
    );
  });
  const [first, second] = sides ?? [];
  if (!first || !second) return <AbsentScreen title={t(duplicates.merge)} record={sides && null} />;

  const keepsSecond = chosenId ? chosenId === secondId : second.obstacle && !first.obstacle;
  const [kept, dropped] = keepsSecond ? [second, first] : [first, second];

  async function merge(): Promise<void> {
    const done = await mergeAddresses(engine, kept.address.id, dropped.address.id);
    leave();
    notify(t(duplicates.merged), () => undoMerge(engine, done));
  }

  async function keepBoth(): Promise<void> {
    const undo = await markDistinct(engine, secondId, firstId);
    leave();
    notify(t(duplicates.markedDistinct), undo);
  }

  const footer = (
    <>
      {dropped.obstacle && <Notice text={t(duplicates[dropped.obstacle], { name: dropped.address.name })} />}
      <Columns min={240}>
        <Button label={t(duplicates.distinct)} onPress={keepBoth} />
        <Button kind="primary" icon="merge" label={t(duplicates.merge)} disabled={!!dropped.obstacle} onPress={merge} />
      </Columns>
    </>
  );
  return (
    <Screen title={t(duplicates.title)} footer={footer}>
      <Text color="secondaryText">{t(duplicates.explanation)}</Text>
      <Column role="radiogroup" aria-label={t(duplicates.explanation)}>
        <Columns min={260}>
          {[first, second].map(({ address }) => (
            <Card key={address.id} plain>
              <AddressSummary address={address} />
              <Chip
                role="radio"
                label={t(duplicates.keep)}
                selected={address === kept.address}
                onPress={() => choose(address.id)}
              />
            </Card>
          ))}
        </Columns>
      </Column>
      <Text variant="heading" role="heading" aria-level={2}>
        {t(duplicates.result)}
      </Text>
      <Card>
        <AddressSummary address={combineAddresses(kept.address, dropped.address)} />
      </Card>
    </Screen>
  );
}
