import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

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

async function fix(): Promise<Position | 'denied' | 'unavailable'> {
  if (!(await mayLocate())) return 'denied';
  // Android offers to switch location on. With it on, the same dialogue would make GPS wait for Google's network location.
  const mayShowUserSettingsDialog = !(await hasServicesEnabledAsync());
  const found = await getCurrentPositionAsync({ ...FRESH_FIX, mayShowUserSettingsDialog }).catch(() => undefined);
  if (!found) return (await hasServicesEnabledAsync()) ? 'unavailable' : 'denied';
  const { latitude, longitude, accuracy } = found.coords;
  return { lat: Number(latitude.toFixed(6)), lon: Number(longitude.toFixed(6)), accuracyM: accuracy };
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
