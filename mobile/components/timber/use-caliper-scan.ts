import { useEffect, useState } from 'react';
import { scan, type CaliperDevice } from '@/lib/caliper/caliper';

const SCAN_MS = 30_000;

interface Scan {
  found: CaliperDevice[];
  running: boolean;
  error?: Error;
}

const FRESH: Scan = { found: [], running: true };

/** Looks for devices for half a minute, while `enabled`. */
export function useCaliperScan(enabled: boolean): Scan & { restart(): void } {
  const [state, setState] = useState(FRESH);
  const active = enabled && state.running;
  useEffect(() => {
    if (!active) return;
    const end = (error?: Error): void => setState((last) => ({ ...last, running: false, error }));
    const add = (device: CaliperDevice): void =>
      setState((last) =>
        last.found.some(({ id }) => id === device.id) ? last : { ...last, found: [...last.found, device] },
      );
    const stop = scan(add, end);
    const timer = setTimeout(() => end(), SCAN_MS);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [active]);
  return { ...state, restart: () => setState(FRESH) };
}
