import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Einsatzblick',
  slug: 'einsatzblick',
  version,
  scheme: 'einsatzblick',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'at.einsatzblick.app' },
  android: { package: 'at.einsatzblick.app' },
  web: { output: 'single', lang: 'de' },
  extra: {
    publicUrl: process.env.PUBLIC_URL,
    hasGoogleMapsKey: {
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
    },
  },
};

export default config;
