// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { LANGUAGES } from '@wayfellow/core/languages';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { buildLocales } from './plugins/buildLocales';
import { parseBuildSettings } from './plugins/buildSettings';
import { BLOCKED_ANDROID_PERMISSIONS, ANDROID_PERMISSIONS, PURPOSES } from './plugins/permissions';
import { parseServerUrl } from './plugins/serverUrl';
import privacyManifest from './release/iosPrivacyManifest.json';
import { palettes } from './src/theme/palettes';

function listPlugins(serverUrl: URL): ExpoConfig['plugins'] {
  return [
    ['expo-router', { sitemap: false }],
    './plugins/withoutBackgroundFetch.ts',
    'expo-task-manager',
    'expo-background-task',
    // Lists the app in both systems' per-app language settings.
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // Its Android backup rules leave out databases and files, in device transfers too.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/logo.png', backgroundColor: palettes.dark.page },
      },
    ],
    [
      'expo-build-properties',
      {
        // An app built with Xcode 27 stops at launch without it.
        ios: { enableSceneSupport: true },
        android: {
          // Health Connect's minimum.
          minSdkVersion: 26,
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PURPOSES.pickPhoto,
        cameraPermission: PURPOSES.camera,
        microphonePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: PURPOSES.motion }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSES.location,
        motionUsagePermission: PURPOSES.motion,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-health',
      { healthSharePermission: PURPOSES.readHealth, healthUpdatePermission: PURPOSES.writeHealth },
    ],
    ['./plugins/withHealthPrivacyActivity.ts', { privacyUrl: `${serverUrl.origin}/privacy` }],
    './plugins/withNotificationIcon.ts',
    './plugins/withPrivateStorage.ts',
    './plugins/withReleaseSigning.ts',
  ];
}

/** A function, because Expo first loads this file before it has set up the environment. */
export default function createConfig(): ExpoConfig {
  const serverUrl = parseServerUrl(process.env);
  const settings = parseBuildSettings(process.env);
  // Both systems verify app links over https only.
  const appLinkHosts = serverUrl.protocol === 'https:' ? [serverUrl.hostname] : [];

  return {
    name: 'Wayfellow',
    slug: 'wayfellow',
    scheme: 'wayfellow',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: palettes.light.accent,
    extra: { serverUrl: serverUrl.origin },
    locales: buildLocales(),
    ios: {
      bundleIdentifier: settings.WAYFELLOW_APP_ID,
      buildNumber: String(settings.WAYFELLOW_BUILD_NUMBER),
      appleTeamId: settings.WAYFELLOW_APPLE_TEAM_ID,
      privacyManifests: privacyManifest,
      associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSPhotoLibraryAddUsageDescription: PURPOSES.savePhoto },
    },
    android: {
      package: settings.WAYFELLOW_APP_ID,
      versionCode: settings.WAYFELLOW_BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        monochromeImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
      },
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: appLinkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/invite/' }],
      })),
    },
    plugins: listPlugins(serverUrl),
  };
}
