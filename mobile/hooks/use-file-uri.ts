import { useEffect, useState } from 'react';
import { useSession } from '@/stores/session';

const RETRY_MS = 5000;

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

  // The file may arrive by itself. One that the user is waiting for is also tried again soon, from where it broke off.
  useEffect(() => {
    if (uri !== null || !key || !engine) return;
    const retry = (): void => setTries((last) => ({ ...last, count: last.count + 1 }));
    const timer = asked ? setInterval(retry, RETRY_MS) : undefined;
    let moving = key in engine.status.current.transfers;
    const unsubscribe = engine.status.subscribe(({ transfers }) => {
      if (moving && !(key in transfers)) void engine.files.get(key).then((file) => file && retry(), console.warn);
      moving = key in transfers;
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [uri, key, asked, engine]);

  return key ? uri : null;
}
