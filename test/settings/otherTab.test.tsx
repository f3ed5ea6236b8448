import AsyncStorage from '@react-native-async-storage/async-storage';
import { launchApp } from '../support/launchApp';
import { reportExternalWrite } from '../support/reportExternalWrite';
import { getOption, selectOption } from './options';
import storageVersion1 from './storageVersion1.json';

jest.mock('@/services/externalWrites');

const STORAGE_KEY = 'einsatzblick:settings';

test('changing a setting keeps the theme that another browser tab has stored', async () => {
  const { relaunchApp } = await launchApp({ path: '/settings' });
  await AsyncStorage.setItem(STORAGE_KEY, storageVersion1[STORAGE_KEY]);
  await reportExternalWrite(STORAGE_KEY);

  await selectOption(/Language|Sprache/, 'English');
  await relaunchApp({ path: '/settings' });

  expect(getOption('Theme', 'Dark')).toBeChecked();
});
