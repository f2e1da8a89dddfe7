import { useEffect, useState } from 'react';
import { locate, type Position } from '@/lib/map/location';

export interface Locating {
  /** The last position that was found. It stays while the next is looked for. */
  fix?: Position & { foundAt: number };
  state: 'locating' | 'found' | 'denied' | 'unavailable';
}

/** Looks for the position as the screen opens, and again on `renew`. */
export function usePosition(): Locating & { renew(): void } {
  const [{ fix, state }, set] = useState<Locating>({ state: 'locating' });
  useEffect(() => {
    if (state !== 'locating') return;
    void locate().then((result) =>
      set(
        typeof result === 'string'
          ? { fix, state: result }
          : { fix: { ...result, foundAt: Date.now() }, state: 'found' },
      ),
    );
  }, [fix, state]);
  return { fix, state, renew: () => set({ fix, state: 'locating' }) };
}
