import { useEffect, useState, type ReactElement } from 'react';
import { CaliperState } from '@/components/timber/caliper-state';
import { useCaliperScan } from '@/components/timber/use-caliper-scan';
import { Button } from '@/components/ui/button';
import { Card, Figure } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/notice';
import { Row, SectionHeading } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { attempt } from '@/hooks/use-action';
import { useFormat, useText } from '@/hooks/use-text';
import { HAS_BLUETOOTH } from '@/lib/caliper/caliper';
import { shareFile } from '@/lib/files/share';
import { useAwake } from '@/lib/host/keep-awake';
import { caliper } from '@/locales/caliper';
import { onReading, pairCaliper, seekCaliper, useCaliper } from '@/stores/caliper';

export function CaliperScreen(): ReactElement {
  const t = useText();
  const { paired, radio } = useCaliper();
  const choosing = radio === 'on' && !paired;
  const { found, running, error, restart } = useCaliperScan(choosing);
  useEffect(() => seekCaliper(), []);
  useAwake(!!paired);
  const hint = error ? caliper.scanFailed : running ? caliper.scanning : found.length === 0 && caliper.noneFound;
  const forget = (): Promise<void> => pairCaliper(null).then(restart);
  return (
    <Screen
      title={t(caliper.title)}
      layout="rows"
      footer={
        paired ? (
          <Button icon="link-off" label={t(caliper.forget)} onPress={forget} />
        ) : (
          choosing && (
            <Button kind="primary" icon="search" label={t(caliper.scan)} disabled={running} onPress={restart} />
          )
        )
      }
    >
      <Column padded gap="md">
        <CaliperState />
        {paired && <LastReading />}
        {paired && <UnreadLines name={paired.name} />}
        {HAS_BLUETOOTH && <Text variant="detail">{t(caliper.unconfirmed)}</Text>}
      </Column>
      {choosing && (
        <>
          <SectionHeading title={t(caliper.nearby)} />
          {found.map((device) => (
            <Row
              key={device.id}
              icon="bluetooth"
              title={device.name}
              onPress={() => attempt(() => pairCaliper(device))}
            />
          ))}
          {hint && <EmptyState icon="bluetooth-searching" text={t(hint, { cause: error?.message ?? '' })} />}
        </>
      )}
    </Screen>
  );
}

/** Lets a newly paired caliper be tried without making a stem. */
function LastReading(): ReactElement {
  const t = useText();
  const format = useFormat();
  const [diameterCm, setDiameterCm] = useState<number>();
  useEffect(() => onReading((reading) => setDiameterCm(reading.diameterCm)), []);
  return (
    <Card>
      <Figure
        size="display"
        label={t(caliper.lastReading)}
        value={diameterCm === undefined ? '–' : `${format.number(diameterCm)} cm`}
      />
    </Card>
  );
}

/** What an unknown model sends, so that its owner can report it. */
function UnreadLines({ name }: { name: string }): ReactElement | null {
  const t = useText();
  const lines = useCaliper(({ unread }) => unread).join('\n');
  if (!lines) return null;
  return (
    <Column gap="sm">
      <Text variant="strong">{t(caliper.unread)}</Text>
      <Text variant="detail">{lines}</Text>
      <Button
        icon="share"
        label={t(caliper.shareUnread)}
        onPress={() => shareFile('caliper.txt', 'text/plain', [`${name}\n${lines}\n`])}
      />
    </Column>
  );
}
