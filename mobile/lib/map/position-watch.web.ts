import type * as Phone from './position-watch';

/** In a browser, expo-location mixes up its own ids of watches with the browser's, and drops their fixes. */
export const watchPosition: typeof Phone.watchPosition = (onFix) => {
  const id = navigator.geolocation.watchPosition(({ coords }) => onFix(coords), null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
};
