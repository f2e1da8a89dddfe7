import { MINUTE_MS } from '@forestry/core/calendar/zone';
import { workedMs } from '@forestry/core/time/span';
import type { Local } from '@forestry/sync/local/reader';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordRow } from '@/components/records/record-row';
import { Badge } from '@/components/ui/badge';
import { useRecord } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { time } from '@/locales/time';
import { costCentreName } from './cost-centre-field';

export function EntryRow({ entry }: { entry: Local<'timeEntry'> }): ReactElement {
  const t = useText();
  const format = useFormat();
  const navigation = useNavigation();
  const project = useRecord('project', entry.projectId);
  const centre = useRecord('costCentre', entry.costCentreId);
  const { id, start, end, note, overrun } = entry;
  return (
    <RecordRow
      entity="timeEntry"
      record={entry}
      title={project?.name ?? ''}
      detail={[`${format.time(start)}–${end ? format.time(end) : ''}`, costCentreName(t, centre), note]}
      value={end ? format.minutes(workedMs(entry) / MINUTE_MS) : undefined}
      onPress={() => navigation.navigate('EntryForm', { id })}
    >
      {overrun && <Badge tone="warning" icon="help" label={t(time.needsEnd)} />}
    </RecordRow>
  );
}
