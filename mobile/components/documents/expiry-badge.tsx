import { expiryOf } from '@forestry/core/documents/expiry';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Inline } from '@/components/ui/layout';
import { useToday } from '@/hooks/use-now';
import { useFormat, useText } from '@/hooks/use-text';
import { documents } from '@/locales/documents';

const TONES = { expired: 'danger', soon: 'warning', valid: 'neutral' } as const;

export function ExpiryBadge({ expiresOn }: { expiresOn: string }): ReactElement {
  const t = useText();
  const date = useFormat().date(expiresOn);
  const expiry = expiryOf(expiresOn, useToday());
  return (
    <Inline>
      <Badge tone={TONES[expiry]} label={t(expiry === 'expired' ? documents.expired : documents.expires, { date })} />
    </Inline>
  );
}
