import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

/** Reminders are local, so the app needs no entitlement to receive pushes. */
const withoutPush = (config: ExpoConfig): ExpoConfig =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** The Bluetooth library repeats the location permissions with an upper API level, which Google Play refuses. */
const withLocationOnce = (config: ExpoConfig): ExpoConfig =>
  withAndroidManifest(config, (mod) => {
    Object.assign(mod.modResults.manifest, { 'uses-permission-sdk-23': [{ $: { 'tools:node': 'removeAll' } }] });
    return mod;
  });

/** Adds to `app.json` what differs from one build to the next, and takes out what the libraries ask for in vain. */
export default function configure({ config }: ConfigContext): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_KEY;
  return {
    ...withLocationOnce(withoutPush(config as ExpoConfig)),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
