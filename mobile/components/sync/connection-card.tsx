import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useOutboxCounts } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { explainError } from '@/locales/problems';
import { sync } from '@/locales/sync';
import { useSession } from '@/stores/session';

export function ConnectionCard(): ReactElement {
  const t = useText();
  const format = useFormat();
  const { connection, lastSyncAt, download, fault } = useSession((state) => state.status);
  const unsent = useOutboxCounts()?.unsent ?? 0;
  const online = connection === 'online';
  const downloading =
    download?.total &&
    t(sync.downloading, { done: format.number(download.done), total: format.number(download.total) });
  return (
    <Card>
      <Inline>
        <Icon name={online ? 'wifi' : 'wifi-off'} color={online ? 'primary' : 'danger'} />
        <Text variant="title">
          {t(online ? sync.online : connection === 'unknown' ? sync.connecting : sync.offline)}
        </Text>
      </Inline>
      {unsent > 0 && <Text variant="strong">{t(sync.unsent, { n: unsent })}</Text>}
      <Text variant="detail">
        {downloading || t(sync.lastSync, { when: lastSyncAt ? format.dateTime(lastSyncAt) : '–' })}
      </Text>
      {downloading ? <ProgressBar label={downloading} fraction={download.done / download.total!} /> : null}
      {fault ? <Notice tone="danger" text={explainError(t, fault)} /> : null}
    </Card>
  );
}
