import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds what differs from one build to the next to `app.json`. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
