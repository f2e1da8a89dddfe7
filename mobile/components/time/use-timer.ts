import type { Work } from '@forestry/sync/actions/timer';
import { lastChoiceKey, readKept } from '@forestry/sync/local/kept';
import type { Local } from '@forestry/sync/local/reader';
import { useLive, useRecords } from '@/hooks/use-live';
import { useMe } from '@/stores/session';

/** The user's running entry: `undefined` while it loads, and `null` if there is none. */
export function useRunningEntry(): Local<'timeEntry'> | null | undefined {
  const running = useRecords('timeEntry', { where: { runningFor: useMe().id }, orderBy: ['-start'] });
  return running && (running[0] ?? null);
}

/** The project and the cost centre that were used last on this device, each only if it can still be booked on. */
export function useLastWork(): Partial<Work> | undefined {
  return useLive(
    [],
    async (read) => {
      const last = async (field: string): Promise<string> =>
        (await readKept<string>(read.sql, lastChoiceKey(field))) ?? '';
      const project = await read.get('project', await last('projectId'));
      const centre = await read.get('costCentre', await last('costCentreId'));
      return {
        projectId: project?.status === 'active' && !project.deleted ? project.id : undefined,
        costCentreId: centre?.active && !centre.deleted ? centre.id : undefined,
      };
    },
    ['timeEntry'],
  );
}
