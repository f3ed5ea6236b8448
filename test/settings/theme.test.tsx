import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme';
import { launchApp, openTab } from '../support/launchApp';
import { getOption, getSettingsTitle, selectOption } from './options';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

beforeEach(() => {
  useColorScheme.mockReturnValue('light');
});

test('acceptance check 12: theme', async () => {
  const { relaunchApp } = await launchApp();
  await openTab('Settings');
  expect(getSettingsTitle()).toHaveStyle({ color: LIGHT_PALETTE.text });

  await selectOption('Theme', 'Dark');
  expect(getSettingsTitle()).toHaveStyle({ color: DARK_PALETTE.text });

  await relaunchApp();
  await openTab('Settings');
  expect(getSettingsTitle()).toHaveStyle({ color: DARK_PALETTE.text });
  expect(getOption('Theme', 'Dark')).toBeChecked();
});

test('the default theme follows a dark device', async () => {
  useColorScheme.mockReturnValue('dark');

  await launchApp({ path: '/settings' });

  expect(getOption('Theme', 'System')).toBeChecked();
  expect(getSettingsTitle()).toHaveStyle({ color: DARK_PALETTE.text });
});

test('the light theme overrides a dark device', async () => {
  useColorScheme.mockReturnValue('dark');
  await launchApp({ path: '/settings' });

  await selectOption('Theme', 'Light');

  expect(getSettingsTitle()).toHaveStyle({ color: LIGHT_PALETTE.text });
});

test('the dark theme applies to both system bars and the root view', async () => {
  await launchApp({ path: '/settings' });

  await selectOption('Theme', 'Dark');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(DARK_PALETTE.background);
});

test('a fixed theme overrides the native color scheme until System is selected', async () => {
  await launchApp({ path: '/settings' });
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await selectOption('Theme', 'Dark');
  await selectOption('Theme', 'System');

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
