import { startKeepingOffline } from '@forestry/sync/files/keep-offline';
import { useEffect } from 'react';
import { watchNetwork } from '@/lib/sync/network';
import { useEngine } from '@/stores/session';
import { useSettings } from '@/stores/settings';

/** While someone is signed in, downloads the documents that should be on this device. */
export function OfflineKeeper(): null {
  const engine = useEngine();
  useEffect(() => {
    const keeper = startKeepingOffline(engine);
    const stops = [
      watchNetwork(keeper.wake),
      useSettings.subscribe((now, before) => now.filesOnWifiOnly !== before.filesOnWifiOnly && keeper.wake()),
      keeper.stop,
    ];
    return () => stops.forEach((stop) => void stop());
  }, [engine]);
  return null;
}
