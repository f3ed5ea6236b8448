import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SplashScreen from 'expo-splash-screen';
import { advanceTime } from '../support/device';
import { launchApp } from '../support/launchApp';
import { getSettingsTitle } from './options';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const useFonts = jest.spyOn(jest.requireMock('expo-font'), 'useFonts');
// Read at import time, because mock calls are cleared before each test.
const autoHidePreventionCount = SplashScreen.preventAutoHideAsync.mock.calls.length;

test('importing the app keeps the splash screen from hiding on its own', () => {
  expect(autoHidePreventionCount).toBe(1);
});

test('the splash screen stays until device storage is read', async () => {
  useFonts.mockReturnValue([true, null]);
  AsyncStorage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 8000, null)),
  );

  await launchApp();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await advanceTime(8000);
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the splash screen stays while the fonts load', async () => {
  useFonts.mockReturnValue([false, null]);

  await launchApp();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the app opens when the fonts fail to load', async () => {
  useFonts.mockReturnValue([false, new Error('Font file is unreadable')]);

  await launchApp({ path: '/settings' });

  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(getSettingsTitle()).toBeOnTheScreen();
});
