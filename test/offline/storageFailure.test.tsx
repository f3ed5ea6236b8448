import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { buildIncident, SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import {
  getFavorites,
  listNames,
  openDepartment,
  openDepartments,
  setSwitch,
  storeFavorites,
} from '../departments/departmentScreens';
import { listSubscriptions, subscribeToGols } from '../notifications/subscribe';
import { advanceTime } from '../support/device';
import { launchApp } from '../support/launchApp';

const FAVORITES_KEY = 'einsatzblick:favorites';
const SETTINGS_KEY = 'einsatzblick:settings';
const SNAPSHOT_KEY = 'einsatzblick:snapshot:NO';
const READ_FAILURE = /could not be loaded\. Changes may not be saved/;
const WRITE_FAILURE = /could not be saved on this device/;

const { gols, horn } = SAMPLE_DEPARTMENTS;

const workingStorage = {
  getItem: AsyncStorage.getItem.getMockImplementation(),
  setItem: AsyncStorage.setItem.getMockImplementation(),
};

function failStorage(methodName, failingKey, failureCount = Infinity) {
  AsyncStorage[methodName].mockImplementation(async (key, value) => {
    if (key === failingKey && failureCount-- > 0) throw new Error('Disk I/O error');
    return workingStorage[methodName](key, value);
  });
}

function restoreStorage() {
  AsyncStorage.getItem.mockImplementation(workingStorage.getItem);
  AsyncStorage.setItem.mockImplementation(workingStorage.setItem);
}

afterEach(restoreStorage);

test('a single read error is retried', async () => {
  await storeFavorites([gols]);
  failStorage('getItem', FAVORITES_KEY, 1);

  await openDepartments();

  expect(listNames(getFavorites())).toEqual(['Gols']);
});

test('favorites that cannot be read are not overwritten', async () => {
  await storeFavorites([gols]);
  failStorage('getItem', FAVORITES_KEY);
  const { relaunchApp } = await openDepartment(horn);
  await setSwitch('Favorite', true);
  restoreStorage();

  await relaunchApp({ path: '/search' });

  expect(listNames(getFavorites())).toEqual(['Gols']);
});

test('favorites that cannot be read are reported', async () => {
  failStorage('getItem', FAVORITES_KEY);

  await openDepartments();

  expect(screen.getByText(READ_FAILURE)).toBeOnTheScreen();
});

test.each([FAVORITES_KEY, SETTINGS_KEY])(
  'a read error under %s keeps the subscription',
  async (key) => {
    const { api, relaunchApp } = await subscribeToGols();
    failStorage('getItem', key);

    await relaunchApp();

    expect(listSubscriptions(api)).toEqual([[gols.id]]);
  },
);

test('favorites that a newer release stored are not overwritten', async () => {
  const storedValue = JSON.stringify({ groups: '[]', _persist: JSON.stringify({ version: 999 }) });
  await AsyncStorage.setItem(FAVORITES_KEY, storedValue);

  await openDepartments();

  expect(await AsyncStorage.getItem(FAVORITES_KEY)).toBe(storedValue);
});

test('a snapshot that cannot be read is replaced', async () => {
  failStorage('getItem', SNAPSHOT_KEY);

  await launchApp();

  expect(await workingStorage.getItem(SNAPSHOT_KEY)).toContain('fetchedAt');
});

test('a snapshot of 3,000 incidents is stored in at most 800 KB', async () => {
  const api = new ApiStandIn(Array.from({ length: 3000 }, () => buildIncident()));

  await launchApp({ api });

  const byteCount = Buffer.byteLength(await AsyncStorage.getItem(SNAPSHOT_KEY));
  expect(byteCount).toBeGreaterThan(600_000);
  expect(byteCount).toBeLessThanOrEqual(800_000);
});

test('a favorite that cannot be written is reported', async () => {
  await openDepartment(gols);
  failStorage('setItem', FAVORITES_KEY);

  await setSwitch('Favorite', true);

  expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
});

test('a snapshot that cannot be written is displayed without a message', async () => {
  // Outside production, redux-persist logs the error.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp();
  failStorage('setItem', SNAPSHOT_KEY);

  await advanceTime(60_000);
  logError.mockRestore();

  expect(screen.getByText('Last updated 14:31')).toBeVisible();
  expect(screen.queryByText(WRITE_FAILURE)).toBeNull();
});
