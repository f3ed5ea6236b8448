import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { FakePushService } from '../../dev/push/FakePushService';
import { receiveLink } from '../support/device';
import { launchApp, openTab, PUBLIC_URL } from '../support/launchApp';
import { launchOffline } from '../support/launchOffline';
import { getOption, selectOption } from './options';
// Never edit this fixture: it stands for installed apps. A format change needs a migration.
import storageVersion1 from './storageVersion1.json';

const SETTINGS_KEY = 'einsatzblick:settings';
const FAVORITES_KEY = 'einsatzblick:favorites';
const SNAPSHOT_KEY = 'einsatzblick:snapshot:B';
const OPERATOR_KEY = 'einsatzblick:operator';
const DISPLAYED_KEYS = [SETTINGS_KEY, FAVORITES_KEY, SNAPSHOT_KEY, OPERATOR_KEY];

const getStoredItem = AsyncStorage.getItem.getMockImplementation();

afterEach(() => {
  AsyncStorage.getItem.mockImplementation(getStoredItem);
});

async function launchWithStorage(storageOverrides = {}) {
  await AsyncStorage.multiSet(Object.entries({ ...storageVersion1, ...storageOverrides }));
  return launchOffline('/settings');
}

/** Visits the screen that displays each stored value and returns the keys whose value appears. */
async function listRestoredKeys() {
  const elements = { [SETTINGS_KEY]: screen.queryByRole('radio', { name: 'Dark', checked: true }) };
  await openTab('Departments');
  elements[FAVORITES_KEY] = screen.queryByLabelText('Remove Gols from favorites');
  await receiveLink(`${PUBLIC_URL}/incident/5f1c0a7be2d94c36`);
  elements[SNAPSHOT_KEY] = screen.queryByRole('heading', { name: 'Brandeinsatz' });
  await receiveLink(`${PUBLIC_URL}/imprint`);
  elements[OPERATOR_KEY] = screen.queryByText('Beispiel Medien GmbH');
  return DISPLAYED_KEYS.filter((key) => elements[key] !== null);
}

function replaceFields(storedValue, fields) {
  return JSON.stringify({ ...JSON.parse(storedValue), ...fields });
}

test('storage of version 1 opens', async () => {
  await launchWithStorage();

  expect(await listRestoredKeys()).toEqual(DISPLAYED_KEYS);
});

test('a subscription stored by version 1 moves to the current push token', async () => {
  await AsyncStorage.multiSet(Object.entries(storageVersion1));
  const api = new ApiStandIn();
  api.data.subscriptions['fcm:version-1-token'] = ['b-gols'];
  const push = new FakePushService();
  await push.setPermission('granted');

  await launchApp({ api, push });

  expect(api.data.subscriptions).toEqual({ [push.pushToken]: ['b-gols'] });
});

describe.each([
  ['truncated JSON', (storedValue) => storedValue.slice(0, 40)],
  ['null', () => 'null'],
  [
    'fields of the wrong type',
    (storedValue) =>
      replaceFields(storedValue, { theme: '7', entries: '7', snapshot: '7', config: '7' }),
  ],
])('a stored value with %s', (_description, corruptValue) => {
  test.each(DISPLAYED_KEYS)('under %s affects no other key', async (corruptKey) => {
    await launchWithStorage({ [corruptKey]: corruptValue(storageVersion1[corruptKey]) });

    expect(await listRestoredKeys()).toEqual(DISPLAYED_KEYS.filter((key) => key !== corruptKey));
  });
});

test('a snapshot that exceeds the read limit of Android affects no other key', async () => {
  AsyncStorage.getItem.mockImplementation((key) =>
    key === SNAPSHOT_KEY ? Promise.reject(new Error('Row too big')) : getStoredItem(key),
  );

  await launchWithStorage();

  expect(await listRestoredKeys()).toEqual([SETTINGS_KEY, FAVORITES_KEY, OPERATOR_KEY]);
});

test('an unknown theme is reset without affecting the other settings', async () => {
  const settings = replaceFields(storageVersion1[SETTINGS_KEY], { theme: '"sepia"' });

  await launchWithStorage({ [SETTINGS_KEY]: settings });

  expect(getOption('Theme', 'System')).toBeChecked();
  expect(getOption('Language', 'English')).toBeChecked();
});

test('a setting persists again after the stored settings were unreadable', async () => {
  const { relaunchApp } = await launchWithStorage({ [SETTINGS_KEY]: '{' });
  await selectOption('Theme', 'Light');

  await relaunchApp({ path: '/settings' });

  expect(getOption('Theme', 'Light')).toBeChecked();
});
