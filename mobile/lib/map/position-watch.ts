import { Accuracy, watchPositionAsync, type LocationObjectCoords } from 'expo-location';

export type Coordinates = Pick<LocationObjectCoords, 'latitude' | 'longitude' | 'accuracy'>;

/** Left to itself, Android reports again only after 25 m, and whoever measures a stack stands still. */
const EVERY_FIX = { accuracy: Accuracy.Highest, distanceInterval: 0, mayShowUserSettingsDialog: false };

/** Reports each fix. Returns the function that stops it. */
export function watchPosition(onFix: (coordinates: Coordinates) => void): () => void {
  const watch = watchPositionAsync(EVERY_FIX, ({ coords }) => onFix(coords)).catch(console.warn);
  return () => void watch.then((subscription) => subscription?.remove());
}
