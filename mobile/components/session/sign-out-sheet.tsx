import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOutboxCounts } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { session } from '@/locales/session';
import { signOut } from '@/stores/session-actions';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement | null {
  const t = useText();
  const unsent = useOutboxCounts()?.unsent;
  if (unsent === undefined) return null;
  return (
    <Sheet
      title={t(session.signOut)}
      onClose={onClose}
      footer={<Button kind="danger" label={t(session.signOut)} onPress={signOut} />}
    >
      {unsent > 0 ? (
        <Notice tone="warning" text={t(session.signOutUnsent, { n: unsent })} />
      ) : (
        <Text>{t(session.signOutClean)}</Text>
      )}
      <Text variant="strong">{t(session.needsSignal)}</Text>
    </Sheet>
  );
}
