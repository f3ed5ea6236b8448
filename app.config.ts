import type { ExpoConfig } from 'expo/config';
import mark from './assets/brand/mark.json';
import { version } from './package.json';
import { readPublicUrl } from './plugins/publicUrl';
import { withFirebaseOptIn } from './plugins/withFirebaseOptIn';
import { withPublicUrlCheck } from './plugins/withPublicUrlCheck';
import germanPermissions from './src/locales/de/permissions.json';

const DEFAULT_APPLICATION_ID = 'at.einsatzblick.app';
/** Without the trailing slash, a prefix would also match an API route such as `/incidents`. */
const APP_LINK_PREFIXES = ['/incident/', '/state/', '/department/'];

/** An empty variable counts as unset, as on the server. */
function readVariable(name: string): string | undefined {
  const { env } = process;
  return env[name]?.trim() || undefined;
}

/** Both stores require a number that grows with each upload: version 1.2.3 is build 1002003. */
function computeBuildNumber(): number {
  return version.split('.').reduce((buildNumber, part) => buildNumber * 1000 + Number(part), 0);
}

const publicUrl = readPublicUrl();
const appLinkHosts = publicUrl ? [publicUrl.hostname] : [];
const androidGoogleMapsApiKey = readVariable('GOOGLE_MAPS_ANDROID_API_KEY');
const iosGoogleMapsApiKey = readVariable('GOOGLE_MAPS_IOS_API_KEY');

const config: ExpoConfig = {
  name: 'Einsatzblick',
  slug: 'einsatzblick',
  version,
  scheme: 'einsatzblick',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: mark.colors.background,
  icon: './assets/brand/icon.png',
  locales: {
    de: './src/locales/de/permissions.json',
    en: './src/locales/en/permissions.json',
  },
  ios: {
    bundleIdentifier: readVariable('IOS_BUNDLE_ID') ?? DEFAULT_APPLICATION_ID,
    buildNumber: String(computeBuildNumber()),
    appleTeamId: readVariable('APPLE_TEAM_ID'),
    icon: { light: './assets/brand/icon.png', dark: './assets/brand/mark.png' },
    supportsTablet: true,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'de', CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: readVariable('ANDROID_PACKAGE') ?? DEFAULT_APPLICATION_ID,
    versionCode: computeBuildNumber(),
    googleServicesFile: readVariable('GOOGLE_SERVICES_FILE'),
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: mark.colors.background,
    },
    // A backup would contain the push token and the favorites.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', lang: 'de' },
  plugins: [
    ['expo-localization', { supportedLocales: ['de', 'en'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: germanPermissions.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links CoreMotion, so App Store Connect rejects an upload without this text.
        motionUsagePermission: germanPermissions.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification-icon.png',
        color: mark.colors.background,
        defaultChannel: 'incidents',
      },
    ],
    // The splash screen cannot know the theme setting. Brand colors precede either theme without
    // a white flash.
    [
      'expo-splash-screen',
      {
        image: './assets/brand/mark.png',
        imageWidth: 176,
        backgroundColor: mark.colors.background,
        dark: { image: './assets/brand/mark.png', backgroundColor: mark.colors.darkBackground },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    publicUrl: publicUrl?.origin,
    hasGoogleMapsKey: {
      android: androidGoogleMapsApiKey !== undefined,
      ios: iosGoogleMapsApiKey !== undefined,
    },
  },
};

export default withPublicUrlCheck(withFirebaseOptIn(config));
