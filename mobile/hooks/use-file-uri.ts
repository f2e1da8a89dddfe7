import { useEffect, useState } from 'react';
import { useSession } from '@/stores/session';

/**
 * An address for showing a stored file: `undefined` while it loads, and `null` while it cannot be had.
 * It is downloaded when there is a connection and the Wi-Fi setting allows, or at once if the user `asked` for it.
 */
export function useFileUri(key: string | null | undefined, asked = false): string | null | undefined {
  const engine = useSession((state) => state.session?.engine);
  const fileStore = useSession((state) => state.session?.fileStore);
  const lastSyncAt = useSession((state) => state.status.lastSyncAt);
  const [shown, setShown] = useState<{ key: string; uri: string | null }>();
  const [tries, setTries] = useState({ count: 0, lastSyncAt });
  const uri = shown?.key === key ? shown?.uri : undefined;
  if (uri === null && tries.lastSyncAt !== lastSyncAt) setTries({ count: tries.count + 1, lastSyncAt });

  useEffect(() => {
    if (!key || !engine || !fileStore) return;
    let wanted = true;
    const opening = (async () => {
      if (asked || engine.device.mayMoveFiles()) await engine.files.fetch(key);
      return (await fileStore.has(key)) ? fileStore.open(key) : undefined;
    })().catch(() => undefined);
    void opening.then((file) => wanted && setShown({ key, uri: file?.uri ?? null }));
    return () => {
      wanted = false;
      void opening.then((file) => file?.release());
    };
  }, [key, asked, engine, fileStore, tries.count]);

  return key ? uri : null;
}
