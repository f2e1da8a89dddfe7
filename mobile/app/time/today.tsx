import { plusDays } from '@forestry/core/calendar/dates';
import { instantAt, MINUTE_MS } from '@forestry/core/calendar/zone';
import { monthIdOf } from '@forestry/core/time/month';
import { workedMs } from '@forestry/core/time/span';
import { startTimer } from '@forestry/sync/actions/timer';
import { useState, type ReactElement } from 'react';
import { EntryRow } from '@/components/time/entry-row';
import { StartSheet } from '@/components/time/start-form';
import { StopButton, TimerCard } from '@/components/time/timer-card';
import { useLastWork, useRunningEntry } from '@/components/time/use-timer';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useFormat, useText } from '@/hooks/use-text';
import { session } from '@/locales/session';
import { time } from '@/locales/time';
import { useEngine, useMe, useSession } from '@/stores/session';

export function TodayScreen(): ReactElement {
  const t = useText();
  const format = useFormat();
  const engine = useEngine();
  const today = useToday();
  const running = useRunningEntry();
  const last = useLastWork() ?? {};
  const sample = useSession((state) => state.session?.company?.sample);
  const [choosing, setChoosing] = useState(false);
  const [gte, lt] = [today, plusDays(today, 1)].map((date) => instantAt(date, '00:00', format.timeZone));
  const entries = useRecords('timeEntry', {
    where: { monthId: monthIdOf(useMe().id, today.slice(0, 7)), start: { gte, lt } },
    orderBy: ['-start'],
  });
  const worked = entries?.reduce((sum, entry) => sum + workedMs(entry), 0) ?? 0;
  const { projectId, costCentreId } = last;

  const mainAction = running ? (
    <StopButton />
  ) : projectId && costCentreId ? (
    <Button
      kind="primary"
      icon="play-arrow"
      label={t(time.resume)}
      onPress={() => startTimer(engine, { projectId, costCentreId })}
    />
  ) : (
    <Button kind="primary" icon="play-arrow" label={t(time.start)} onPress={() => setChoosing(true)} />
  );
  return (
    <Screen title={t(time.today)} layout="rows" footer={mainAction}>
      <Column padded gap="sm">
        {sample && <Badge tone="info" label={t(session.sample)} />}
        <TimerCard work={running ?? last} />
        {(running || projectId) && (
          <Button icon="swap-horiz" label={t(time.otherWork)} onPress={() => setChoosing(true)} />
        )}
      </Column>
      <SectionHeading title={t(time.todaysEntries)} value={format.minutes(worked / MINUTE_MS)} />
      {entries?.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries?.length === 0 && <EmptyState icon="timer" text={t(time.noEntries)} />}
      {choosing && <StartSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
