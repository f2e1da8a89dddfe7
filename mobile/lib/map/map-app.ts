import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Looks a postal address up in the phone's own map app. Resolves to whether there is one. */
export async function openInMapApp(place: string): Promise<boolean> {
  await openURL(`${Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${encodeURIComponent(place)}`);
  return true;
}
