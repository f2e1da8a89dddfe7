import { readLastWork, type Work } from '@forestry/sync/time/timer';
import type { Local } from '@forestry/sync/records';
import { useLive, useRecords } from '@/hooks/use-live';
import { useMe } from '@/stores/session';

/** The user's running entry: `undefined` while it loads, and `null` if there is none. */
export function useRunningEntry(): Local<'timeEntry'> | null | undefined {
  const running = useRecords('timeEntry', { where: { runningFor: useMe().id }, orderBy: ['-start'] });
  return running && (running[0] ?? null);
}

export const useLastWork = (): Partial<Work> | undefined => useLive([], readLastWork, ['timeEntry']);
