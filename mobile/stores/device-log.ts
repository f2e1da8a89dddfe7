import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { watchUncaught } from '@/lib/check/system';
import { useSession } from './session';

const KEPT_ERRORS = 10;

/** What the Check screen reports of the time before it was opened. Instants are in ISO 8601. */
interface DeviceLog {
  errors: { at: string; kind: string }[];
  backgroundSyncAt: string | null;
}

export const useDeviceLog = create<DeviceLog>()(
  persist((): DeviceLog => ({ errors: [], backgroundSyncAt: null }), {
    name: 'device-log',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** An error's message can quote a record or a file's name, so only its class and its codes are kept. */
function kindOf(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const { code, status, problem } = error as { code?: string; status?: number; problem?: { code: string } };
  return [error.name, code ?? problem?.code, status].filter(Boolean).join(' ');
}

export function noteError(error: unknown): void {
  const kind = kindOf(error);
  // A sync that fails again and again must not push the other errors out.
  const others = useDeviceLog.getState().errors.filter((earlier) => earlier.kind !== kind);
  useDeviceLog.setState({ errors: [...others, { at: new Date().toISOString(), kind }].slice(-KEPT_ERRORS) });
}

export const noteBackgroundSync = (): void =>
  void useDeviceLog.setState({ backgroundSyncAt: new Date().toISOString() });

/** Notes what nothing caught, what stopped a sync, and what kept the app from starting. */
export function startDeviceLog(): void {
  watchUncaught(noteError);
  useSession.subscribe((now, before) => {
    if (now.status.fault && now.status.fault !== before.status.fault) noteError(now.status.fault);
    if (now.error && now.error !== before.error) noteError(now.error);
  });
}
