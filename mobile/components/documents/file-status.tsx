import type { ListedDocument } from '@forestry/sync/documents/queries';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { SIZE } from '@/constants/tokens';
import { useText } from '@/hooks/use-text';
import { documents } from '@/locales/documents';
import { useSession } from '@/stores/session';

const ICONS = {
  onDevice: 'offline-pin',
  notHere: 'cloud-queue',
  waiting: 'schedule',
  uploading: 'file-upload',
  downloading: 'file-download',
  refused: 'error',
} as const;

function statusOf(local: ListedDocument['local'], moving: boolean): keyof typeof ICONS {
  if (!local) return moving ? 'downloading' : 'notHere';
  if (local.state === 'waiting') return moving ? 'uploading' : 'waiting';
  return local.state === 'refused' ? 'refused' : 'onDevice';
}

export const sizeOf = ({ local, findings, size }: ListedDocument): number | undefined =>
  local?.size ?? findings?.size ?? size ?? undefined;

export function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={SIZE.smallIcon} color="secondaryText" />
      <Text variant="detail" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Inline>
  );
}

/** Where a document's file is, and how far it has come. */
export function FileStatus({ document }: { document: ListedDocument }): ReactElement {
  const t = useText();
  const { local, fileKey } = document;
  const downloaded = useSession((state) => state.status.transfers[fileKey]);
  const moved = local?.state === 'waiting' ? local.sent || undefined : downloaded;
  const status = statusOf(document.local, moved !== undefined);
  const size = sizeOf(document);
  const label = t(documents[status]);
  if (moved === undefined || !size || status === 'onDevice') return <Fact icon={ICONS[status]} text={label} />;
  return (
    <Column gap="xs" style={{ width: '100%' }}>
      <Fact icon={ICONS[status]} text={`${label} ${Math.min(100, Math.floor((moved / size) * 100))}\u00a0%`} />
      <ProgressBar label={label} fraction={moved / size} />
    </Column>
  );
}
