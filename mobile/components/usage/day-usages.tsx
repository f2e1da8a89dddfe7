import { monthIdOf } from '@forestry/core/time/month';
import { readUsages } from '@forestry/sync/usage/queries';
import type { ReactElement } from 'react';
import { useLive } from '@/hooks/use-live';
import { UsageRow } from './usage-row';

export function DayUsageRows({ userId, date }: { userId: string; date: string }): ReactElement {
  const usages = useLive([userId, date], (read) =>
    readUsages(read, { monthId: monthIdOf(userId, date.slice(0, 7)), date }),
  );
  return (
    <>
      {usages?.map((usage) => (
        <UsageRow key={usage.id} usage={usage} />
      ))}
    </>
  );
}
