import { countPressing } from '@forestry/sync/tasks/queries';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { attempt } from '@/hooks/use-action';
import { useLive } from '@/hooks/use-live';
import { useToday } from '@/hooks/use-now';
import { useEngine, useMe } from '@/stores/session';

const SEEN = 'tasks:seenUpTo';

/** The `assignedAt` of the newest task that the user has had in view. */
const useSeenUpTo = (): string | undefined =>
  useLive([], async (read) => (await read.kept<string>(SEEN)) ?? '', ['kept']);

/** How many of the user's tasks are due or newly assigned. */
export function useTaskCount(): number {
  const { id } = useMe();
  const today = useToday();
  const seen = useSeenUpTo();
  return (
    useLive([id, today, seen], async (read) => (seen === undefined ? 0 : countPressing(read, id, today, seen))) ?? 0
  );
}

/** While `inView`, the user's tasks count as seen. Returns the instant after which one is new to this visit. */
export function useSeeing(inView: boolean): string | undefined {
  const engine = useEngine();
  const { id: assigneeId } = useMe();
  const seeing = useIsFocused() && inView;
  const seen = useSeenUpTo();
  const [atFirst, setAtFirst] = useState(seen);
  if (atFirst === undefined && seen !== undefined) setAtFirst(seen);
  const newest = useLive([assigneeId, seen, seeing], async (read) => {
    if (!seeing || seen === undefined) return undefined;
    const where = { done: false, assigneeId, assignedAt: { gt: seen } };
    return (await read.pluck('task', ['assignedAt'], { where, orderBy: ['-assignedAt'], limit: 1 }))[0]?.assignedAt;
  });
  useEffect(() => void (newest && attempt(() => engine.keep(SEEN, newest))), [engine, newest]);
  return atFirst;
}
