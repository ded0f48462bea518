import type { ExpoConfig } from 'expo/config';
import identifiers from './apple-identifiers.json';

// The app config is evaluated outside the bundler and cannot import src/theme.ts.
const HERO_COLOR = '#123F36';

const config: ExpoConfig = {
  name: 'Dueline',
  slug: 'dueline',
  scheme: 'dueline',
  version: '1.1.0',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    appleTeamId: identifiers.teamId || undefined,
    bundleIdentifier: identifiers.bundleId,
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Lets Intl and system dialogs follow the device's language and region.
      CFBundleAllowMixedLocalizations: true,
      DuelineAppGroup: identifiers.appGroup,
      DuelineICloudContainer: identifiers.iCloudContainer,
    },
    entitlements: {
      'com.apple.security.application-groups': [identifiers.appGroup],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [
        identifiers.iCloudContainer,
      ],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app's own defaults, and those of its App Group.
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          // Files in the app's own container.
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
      ],
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    'expo-sqlite',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Dueline uses Face ID to keep your bills private.' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: HERO_COLOR,
      },
    ],
    ['./plugins/with-build-settings.ts', { appGroup: identifiers.appGroup }],
    './plugins/with-entitlement-fixes.ts',
    './plugins/with-widget-fonts.ts',
    './plugins/with-app-shortcuts.ts',
    '@bacons/apple-targets',
  ],
};

export default config;
