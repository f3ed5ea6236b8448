import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { getOption, selectOption } from './options';

test.each([
  ['de', 'Einstellungen'],
  ['en', 'Settings'],
  ['hu', 'Einstellungen'],
])('a device in language %s shows "%s"', async (language, expectedTitle) => {
  await launchApp({ path: '/settings', language });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a selected language applies at once to the open screen and the tabs', async () => {
  await launchApp({ path: '/settings', language: 'en' });

  await selectOption('Language', 'Deutsch');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  expect(screen.getByText('Verlauf')).toBeOnTheScreen();
});

test('a selected language persists after a restart', async () => {
  const { relaunchApp } = await launchApp({ path: '/settings', language: 'de' });
  await selectOption('Sprache', 'English');

  await relaunchApp({ path: '/settings' });

  expect(getOption('Language', 'English')).toBeChecked();
});

test("System returns to the device's language", async () => {
  await launchApp({ path: '/settings', language: 'en' });
  await selectOption('Language', 'Deutsch');

  await selectOption('Sprache', 'System');

  expect(getOption('Language', 'System')).toBeChecked();
});
