import { startTimer } from '@forestry/sync/time/timer';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ExpiringDocuments } from '@/components/documents/expiring-documents';
import { TodayTasks } from '@/components/tasks/today-tasks';
import { AttentionRows } from '@/components/time/attention';
import { AbsenceRow, EntryRow } from '@/components/time/entry-rows';
import { BalancesCard, FiguresCard, useStanding } from '@/components/time/figures';
import { StartSheet } from '@/components/time/start-form';
import { StopButton, TimerCard } from '@/components/time/timer-card';
import { useDayRecords } from '@/components/time/use-day-records';
import { useLastWork, useRunningEntry } from '@/components/time/use-timer';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column, Columns } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/hooks/use-now';
import { useText } from '@/hooks/use-text';
import { session } from '@/locales/session';
import { time } from '@forestry/core/locales/time';
import { useEngine, useMe, useSession } from '@/stores/session';

export function TodayScreen(): ReactElement {
  const t = useText();
  const engine = useEngine();
  const navigation = useNavigation();
  const userId = useMe().id;
  const running = useRunningEntry();
  const last = useLastWork() ?? {};
  const standing = useStanding(userId);
  const records = useDayRecords(userId, useToday());
  const sample = useSession((state) => state.session?.company?.sample);
  const [choosing, setChoosing] = useState(false);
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
      <AttentionRows />
      <Column padded gap="sm">
        {sample && <Badge tone="info" label={t(session.sample)} />}
        <TimerCard work={running ?? last} />
        <Columns>
          <Button icon="qr-code-scanner" label={t(time.scan)} onPress={() => navigation.navigate('QrScan')} />
          {(running || projectId) && (
            <Button icon="swap-horiz" label={t(time.otherWork)} onPress={() => setChoosing(true)} />
          )}
        </Columns>
        {standing && <FiguresCard figures={standing.today} />}
        {standing && <BalancesCard userId={userId} standing={standing} />}
        <Columns min="content">
          <Button label={t(time.day)} onPress={() => navigation.navigate('TimeDay')} />
          <Button label={t(time.week)} onPress={() => navigation.navigate('TimeWeek')} />
          <Button label={t(time.month)} onPress={() => navigation.navigate('TimeMonth')} />
        </Columns>
      </Column>
      <SectionHeading title={t(time.todaysEntries)} />
      {records?.absences.map((absence) => (
        <AbsenceRow key={absence.id} absence={absence} />
      ))}
      {records?.entries.map((entry) => <EntryRow key={entry.id} entry={entry} />).reverse()}
      {records?.entries.length === 0 && <EmptyState icon="timer" text={t(time.noEntries)} />}
      <TodayTasks />
      <ExpiringDocuments />
      {choosing && <StartSheet onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
