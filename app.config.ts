import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { require as loadTypeScript } from 'tsx/cjs/api';
import type * as SettingsModule from './admin/settings';
import { version } from './package.json';

const BRAND = '#0F5C5A';
// The sealed outbox lives in AsyncStorage, which Android would cap at 6 MB.
const ASYNC_STORAGE_MB = '200';

function releaseSettings() {
  // Expo compiles this file, but not what it imports.
  const { readSettings, buildSettingsFile } = loadTypeScript(
    './admin/settings.ts',
    __filename,
  ) as typeof SettingsModule;
  return readSettings(buildSettingsFile());
}

const settings = process.env.ROOFWARD_ADAPTERS === 'dev' ? undefined : releaseSettings();

const config: ExpoConfig = {
  name: 'Roofward',
  slug: 'roofward',
  scheme: 'roofward',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: settings?.ios.bundleId,
    buildNumber: settings?.buildNumber.toString(),
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: settings?.android.package,
    versionCode: settings?.buildNumber,
    googleServicesFile: settings?.android.googleServicesFile,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND }],
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roofward shows where you are on the map, records where you met someone, and guides you to a place.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Roofward takes photos for client, encampment, incident and hazard records.',
        photosPermission:
          'Roofward adds the photos that you choose to client, encampment, incident and hazard records.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: BRAND, defaultChannel: 'team' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: settings?.android.mapsKey, iosGoogleMapsApiKey: settings?.ios.mapsKey },
    ],
  ],
  experiments: { reactCompiler: true },
  // Anyone with the app can read these, so the mail, relay and webhook secrets stay out.
  extra: { firebase: settings?.firebase, region: settings?.region, googleMapsOnIos: Boolean(settings?.ios.mapsKey) },
};

export default withGradleProperties(config, (project) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    project.modResults,
    'AsyncStorage_db_size_in_MB',
    ASYNC_STORAGE_MB,
  );
  return project;
});
