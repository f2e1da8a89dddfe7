import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** What the libraries, and those that they bring along, ask of Android for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // A count on the app's icon, for each maker's launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The task manager also asks for background fetch, whereas the sync is a processing task. */
const withProcessingOnly = (config: ExpoConfig): ExpoConfig =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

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
    ...withProcessingOnly(withLocationOnce(withoutPush(config as ExpoConfig))),
    android: { ...config.android, blockedPermissions: BLOCKED_PERMISSIONS },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
