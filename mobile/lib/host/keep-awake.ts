import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen from locking while `wanted`. A browser may refuse, and then locks as usual. */
export function useAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => undefined);
    // A browser can only give back a lock that it has already granted.
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [tag, wanted]);
}
