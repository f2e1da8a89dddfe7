import { isDamage } from '@forestry/sync/errors';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { session } from '@/locales/session';
import { rescueData } from '@/stores/session-actions';

/** The way out, if the error says that the device's database is damaged. */
export function RescueButton({ error }: { error: unknown }): ReactElement | null {
  const t = useText();
  return isDamage(error) ? (
    <Button kind="primary" icon="healing" label={t(session.rescue)} onPress={rescueData} />
  ) : null;
}
