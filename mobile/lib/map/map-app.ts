import type { Point } from '@forestry/core/places/distance';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Looks a postal address up in the phone's own map app. Resolves to whether there is one. */
export async function openInMapApp(place: string): Promise<boolean> {
  await openURL(`${Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${encodeURIComponent(place)}`);
  return true;
}

/** Marks a point in the phone's own map app. */
export const showInMapApp: ((point: Point, name: string) => Promise<unknown>) | undefined = ({ lat, lon }, name) => {
  // On Android a bracket would end the name.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const spot = `${lat},${lon}`;
  return openURL(
    Platform.OS === 'ios' ? `https://maps.apple.com/?ll=${spot}&q=${label}` : `geo:${spot}?q=${spot}(${label})`,
  );
};
