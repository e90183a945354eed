import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = process.env.DAYMARK_APPLICATION_ID ?? 'app.daymark.mobile';
const BRAND_COLOR = '#274b46';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const LOCATION_PURPOSE =
  'Daymark shows where you are on the trail and warns you after a wrong turn.';
const BACKGROUND_LOCATION_PURPOSE =
  'Daymark keeps recording your route and warns you after a wrong turn while your phone is in your pocket.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

/** Fails the Android prebuild without the key, because the app would crash on opening a map. */
function requireMapsKey(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!androidGoogleMapsApiKey && !manifestConfig.modRequest.introspect) {
      throw new Error('GOOGLE_MAPS_ANDROID_API_KEY is not set. See docs/phone-build.md.');
    }
    return manifestConfig;
  });
}

/** expo-notifications always adds this entitlement, but local notifications do not need it. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

const config: ExpoConfig = {
  name: 'Daymark',
  slug: 'daymark',
  scheme: 'daymark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Lets an off-route alert through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The share sheet's "Save Image" action requires it.
      NSPhotoLibraryAddUsageDescription: 'Daymark saves the picture of your day to your photos.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Keeps recorded routes out of cloud backups.
    allowBackup: false,
    // expo-task-manager persists its jobs, which Android allows only with this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    // This plugin uploads source maps, and fails the build when it has no credentials.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default requireMapsKey(removePushEntitlement(config));
