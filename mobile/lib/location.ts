import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export interface Position {
  lat: number;
  lon: number;
  accuracyM: number | null;
}

const FIX_TIMEOUT_MS = 45_000;
/** Without `maximumAge`, a browser answers with its last position, however old. Phones ignore it. */
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 10_000 };

async function fix(): Promise<Position | 'denied'> {
  if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
  const { coords } = await getCurrentPositionAsync(FRESH_FIX);
  return {
    lat: Number(coords.latitude.toFixed(6)),
    lon: Number(coords.longitude.toFixed(6)),
    accuracyM: coords.accuracy,
  };
}

/** Under a canopy this can take long, so nothing may wait for it. */
export function locate(): Promise<Position | 'denied' | 'unavailable'> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unavailable'), FIX_TIMEOUT_MS);
    void fix()
      .then(resolve, () => resolve('unavailable'))
      .finally(() => clearTimeout(timer));
  });
}
