import { dateIn } from '@forestry/core/calendar/zone';
import { trashDaysLeft } from '@forestry/core/records/trash';
import type { StoredRecord } from '@forestry/core/records/types';
import type { TrashedEntity } from '@forestry/sync/trash/queries';
import type { ReactElement } from 'react';
import { describeRecord } from '@/components/records/kinds';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { useFormat, useText } from '@/hooks/use-text';
import { trash } from '@/locales/trash';
import { notify } from '@/stores/notices';
import { useEngine } from '@/stores/session';

export function TrashRow({
  entity,
  record,
  now,
}: {
  entity: TrashedEntity;
  record: StoredRecord;
  now: number;
}): ReactElement {
  const t = useText();
  const format = useFormat();
  const engine = useEngine();
  const { title: name } = describeRecord(entity, record, { t, format });
  const deletedAt = record.deletedAt!;

  async function restore(): Promise<void> {
    await engine.restore(entity, record.id);
    notify(t(trash.restored, { name }));
  }

  return (
    <Row
      title={name}
      detail={[
        Boolean(record.mergedIntoId) && t(trash.merged),
        t(trash.deletedOn, { date: format.date(dateIn(deletedAt, format.timeZone)) }),
        t(trash.daysLeft, { n: trashDaysLeft(deletedAt, now) }),
      ]}
      after={<IconButton icon="restore-from-trash" label={t(trash.restore, { name })} onPress={restore} />}
    />
  );
}
