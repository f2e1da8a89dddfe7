import { readPercentHere, readProjectTiles } from '@forestry/sync/map/readiness';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useLive } from '@/hooks/use-live';
import { useText } from '@/hooks/use-text';
import { map } from '@/locales/map';

/** Whether the project's map is on this device. It says nothing where no map can be downloaded. */
export function MapReadiness({ projectId }: { projectId: string }): ReactElement | null {
  const t = useText();
  const keys = useLive([projectId], (read) => readProjectTiles(read, projectId)) ?? [];
  const percent = useLive([keys], (read) => readPercentHere(read, keys), ['files']);
  if (percent === undefined) return null;
  if (percent === 100) return <Notice icon="offline-pin" text={t(map.onDevice)} />;
  return <Notice icon="cloud-download" text={t(map.notOnDevice, { percent })} />;
}
