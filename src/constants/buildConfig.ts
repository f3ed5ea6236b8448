import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform, type PlatformOSType } from 'react-native';

/** The `extra` object of app.config.ts. */
interface ExtraConfig {
  publicUrl?: string;
  hasGoogleMapsKey?: Partial<Record<PlatformOSType, boolean>>;
}

const extra: ExtraConfig = Constants.expoConfig?.extra ?? {};

export const BUILD_CONFIG = {
  version: Constants.expoConfig?.version,
  publicUrl: extra.publicUrl,
  // Expo Go receives this configuration, but was built without the key.
  hasGoogleMapsKey: extra.hasGoogleMapsKey?.[Platform.OS] === true && !isRunningInExpoGo(),
};
