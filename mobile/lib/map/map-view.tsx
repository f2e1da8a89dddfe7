import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { MapViewProps } from './map-scene';
import { NativeTiledMap } from './native-map';
import { WebViewMap } from './web-view-map';

/** On Android, `react-native-maps` crashes without a Google Maps key, even with other tiles. */
export function MapView(props: MapViewProps): ReactElement {
  const lacksKey = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return lacksKey ? <WebViewMap {...props} /> : <NativeTiledMap {...props} />;
}
