import type { Comparable } from '@forestry/core/addresses/duplicates';
import { findLookalikes } from '@forestry/sync/addresses/book';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { duplicates } from '@/locales/addresses';
import { summaryOf } from './address-row';

const PAUSE_MS = 300;
const SHOWN = 3;

/** The form's values as of the last pause in typing. */
function useCandidate(): Comparable {
  const [name, phone, email, town] = useWatch<Comparable, ['name', 'phone', 'email', 'town']>({
    name: ['name', 'phone', 'email', 'town'],
  });
  const [candidate, setCandidate] = useState<Comparable>({});
  useEffect(() => {
    const timer = setTimeout(() => setCandidate({ name, phone, email, town }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [name, phone, email, town]);
  return candidate;
}

/** The addresses that the one in the form may repeat. It never stops the form from being saved. */
export function DuplicateWarning({ onOpen }: { onOpen(id: string): void }): ReactElement | null {
  const t = useText();
  const candidate = useCandidate();
  const matches = useLive([candidate], (read) => findLookalikes(read, candidate));
  if (!matches?.length) return null;
  return (
    <Column>
      <Notice tone="warning" text={t(duplicates.warning)} />
      {matches.slice(0, SHOWN).map(({ address, reason }) => (
        <Row
          key={address.id}
          title={address.name}
          detail={[t(duplicates[reason]), ...summaryOf(address)]}
          onPress={() => onOpen(address.id)}
        />
      ))}
    </Column>
  );
}
