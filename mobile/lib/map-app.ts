import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Looks a postal address up in the phone's own map app. */
export async function openInMapApp(place: string): Promise<void> {
  await openURL(`${Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'}?q=${encodeURIComponent(place)}`);
}
