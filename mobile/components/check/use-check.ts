import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useText } from '@/hooks/use-text';
import type { Outcome } from '@/lib/check/outcome';
import { check } from '@/locales/check';
import { useSession } from '@/stores/session';
import { PART_NAMES, PARTS, type Bench, type Part } from './parts';

/** Enough for a question of permission, and for GPS to find a position and improve it. */
const PATIENCE_MS = 100_000;

export type Outcomes = Partial<Record<Part, Outcome>>;

interface Check {
  outcomes: Outcomes;
  /** The part that is being tried, and what its trial shows. */
  current?: Part;
  trial?: ReactElement;
}

/** A part that throws, or never answers, has failed. */
async function tryPart(part: Part, bench: Omit<Bench, 'signal'>, ending: AbortController): Promise<Outcome> {
  const { signal } = ending;
  const timer = setTimeout(() => ending.abort(), PATIENCE_MS);
  const givenUp = new Promise<Outcome>((resolve) =>
    signal.addEventListener('abort', () => resolve({ state: 'failed', detail: bench.t(check.noAnswer) })),
  );
  try {
    return await Promise.race([PARTS[part]({ ...bench, signal }), givenUp]);
  } catch (error) {
    return { state: 'failed', detail: error instanceof Error ? error.message : String(error) };
  } finally {
    clearTimeout(timer);
    ending.abort();
  }
}

/** Tries each part of the device in turn, from `start` until the last one or until the screen is left. */
export function useCheck(): Check & { start(): Promise<void> } {
  const t = useText();
  const [state, setState] = useState<Check>({ outcomes: {} });
  const ending = useRef<AbortController>(undefined);
  const isLeft = useRef(false);
  useEffect(() => {
    isLeft.current = false;
    return () => {
      isLeft.current = true;
      ending.current?.abort();
    };
  }, []);

  async function start(): Promise<void> {
    const { session } = useSession.getState();
    if (!session) return;
    const { engine, fileStore } = session;
    let outcomes: Outcomes = {};
    for (const current of PART_NAMES) {
      if (isLeft.current) return;
      setState({ outcomes, current });
      const show = (trial: ReactElement): void =>
        setState((last) => (last.current === current ? { ...last, trial } : last));
      ending.current = new AbortController();
      const outcome = await tryPart(current, { engine, fileStore, t, show }, ending.current);
      outcomes = { ...outcomes, [current]: outcome };
    }
    setState({ outcomes });
  }
  return { ...state, start };
}
