import { isRough } from '@forestry/core/places/accuracy';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { watchPosition, type Coordinates } from './position-watch';

export interface Position {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

const FIX_TIMEOUT_MS = 45_000;
/** Without `maximumAge`, a browser answers with its last position, however old. Phones ignore it. */
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 10_000 };

/** On Android each request pauses the app, and asks again for precision if only the rough position was allowed. */
const mayLocate = async (): Promise<boolean> =>
  (await getForegroundPermissionsAsync()).granted || (await requestForegroundPermissionsAsync()).granted;

function positionOf({ latitude, longitude, accuracy }: Coordinates): Position {
  const accuracyM = accuracy && accuracy > 0 ? Math.ceil(accuracy) : null;
  return { lat: Number(latitude.toFixed(6)), lon: Number(longitude.toFixed(6)), accuracyM };
}

async function fix(): Promise<Position | 'denied' | 'unavailable'> {
  if (!(await mayLocate())) return 'denied';
  // Android offers to switch location on. With it on, the same dialogue would make GPS wait for Google's network location.
  const mayShowUserSettingsDialog = !(await hasServicesEnabledAsync());
  const found = await getCurrentPositionAsync({ ...FRESH_FIX, mayShowUserSettingsDialog }).catch(() => undefined);
  if (!found) return (await hasServicesEnabledAsync()) ? 'unavailable' : 'denied';
  return positionOf(found.coords);
}

/** Under a canopy this can take long, so nothing may wait for it. Location that is switched off counts as denied. */
export function locate(): Promise<Position | 'denied' | 'unavailable'> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unavailable'), FIX_TIMEOUT_MS);
    void fix()
      .then(resolve, () => resolve('unavailable'))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * A first fix often comes from a mast, and is hundreds of metres off. This reports each better one, and resolves at one
 * that is good enough, when `signal` aborts, or when the time is up.
 */
export function refine(first: Position, onBetter: (position: Position) => void, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (!isRough(first.accuracyM) || signal.aborted) return resolve();
    let best = first.accuracyM ?? Infinity;
    let isOver = false;
    const timer = setTimeout(end, FIX_TIMEOUT_MS);
    const unwatch = watchPosition((coordinates) => {
      const position = positionOf(coordinates);
      if (isOver || position.accuracyM === null || position.accuracyM >= best) return;
      best = position.accuracyM;
      onBetter(position);
      if (!isRough(best)) end();
    });
    function end(): void {
      isOver = true;
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      unwatch();
      resolve();
    }
    signal.addEventListener('abort', end);
  });
}
