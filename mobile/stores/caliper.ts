import { CaliperStream, type Reading } from '@forestry/core/timber/caliper';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { connect, mayUseBluetooth, watchRadio, type CaliperDevice, type Radio } from '@/lib/caliper/caliper';

const RETRY_MS = 2000;
const UNREAD_LINES = 10;

export type Link = 'unpaired' | 'connecting' | 'connected' | 'lost' | 'noCaliper';

interface CaliperState {
  /** These two are remembered on the device. */
  paired: CaliperDevice | null;
  autoNext: boolean;
  radio: Radio;
  link: Link;
  /** The last lines that held no diameter, for the owner of an unknown model to report. */
  unread: string[];
}

export const useCaliper = create<CaliperState>()(
  persist((): CaliperState => ({ paired: null, autoNext: false, radio: 'starting', link: 'unpaired', unread: [] }), {
    name: 'caliper',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ paired, autoNext }) => ({ paired, autoNext }),
  }),
);

const set = (change: Partial<CaliperState>): void => void useCaliper.setState(change);
const listeners = new Set<(reading: Reading) => void>();
let screensWaiting = 0;
let dialling = false;
let retry: ReturnType<typeof setTimeout> | undefined;
let hangUp: (() => Promise<void>) | undefined;

function noteUnread(line: string): void {
  const legible = line.replace(/[^ -~]/g, (letter) => `<${letter.charCodeAt(0).toString(16).padStart(2, '0')}>`);
  set({ unread: [...useCaliper.getState().unread, legible].slice(-UNREAD_LINES) });
}

function onLost(): void {
  hangUp = undefined;
  if (useCaliper.getState().paired) set({ link: 'lost' });
  if (screensWaiting > 0) retry = setTimeout(dial, RETRY_MS);
}

/** Connects to the paired caliper, unless that is done, under way or impossible. */
async function dial(): Promise<void> {
  const { paired, radio, link } = useCaliper.getState();
  if (!paired || radio !== 'on' || screensWaiting === 0 || dialling || hangUp) return;
  clearTimeout(retry);
  dialling = true;
  if (link !== 'lost') set({ link: 'connecting' });
  const stream = new CaliperStream(noteUnread);
  const onText = (piece: string, service: string): void => {
    for (const reading of stream.take(piece, Date.now(), service)) for (const listener of listeners) listener(reading);
  };
  const outcome = await connect(paired.id, { onText, onLost }).catch(() => 'unreachable' as const);
  dialling = false;
  if (useCaliper.getState().paired?.id !== paired.id) {
    if (typeof outcome === 'function') await outcome();
    return dial();
  }
  if (outcome === 'unreachable') return onLost();
  hangUp = outcome;
  set(outcome ? { link: 'connected' } : { link: 'noCaliper', paired: null });
}

/**
 * Watches the radio and keeps trying the paired caliper, until the returned function is called.
 * A connection outlasts that, so the next stem's form has it at once.
 */
export function seekCaliper(): () => void {
  let active = true;
  let unwatch: (() => void) | undefined;
  async function start(how: 'ask' | 'check'): Promise<void> {
    const allowed = await mayUseBluetooth(how);
    if (!active || unwatch) return;
    if (!allowed) return set({ radio: 'denied' });
    unwatch = watchRadio((radio) => {
      set({ radio });
      void dial();
    });
  }
  screensWaiting++;
  void start('ask');
  // The permission may have been given in the system's settings meanwhile.
  const foreground = AppState.addEventListener('change', (state) => void (state === 'active' && start('check')));
  return () => {
    active = false;
    unwatch?.();
    foreground.remove();
    if (--screensWaiting === 0) clearTimeout(retry);
  };
}

/** Remembers a caliper in place of the last one, and connects. `null` only forgets. */
export async function pairCaliper(paired: CaliperDevice | null): Promise<void> {
  const previous = hangUp;
  hangUp = undefined;
  set({ paired, link: paired ? 'connecting' : 'unpaired', unread: [] });
  await previous?.();
  void dial();
}

export const setAutoNext = (autoNext: boolean): void => set({ autoNext });

/** Returns the function that stops it. */
export function onReading(listener: (reading: Reading) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
