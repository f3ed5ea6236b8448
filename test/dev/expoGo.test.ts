import { BUILD_CONFIG } from '@/constants/buildConfig';

jest.mock('expo', () => ({ isRunningInExpoGo: () => true }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasGoogleMapsKey: { android: true, ios: true } } },
}));

test('Expo Go has no map key, even if the configuration has one', () => {
  expect(BUILD_CONFIG.hasGoogleMapsKey).toBe(false);
});
