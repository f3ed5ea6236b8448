import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';
import { toScreenPoint } from '@/utils/map/camera';
import { STATE_SHAPES } from '@/utils/map/geography';
import { getCenter, getDistance } from '@/utils/map/geometry';
import { advanceTime } from '../support/device';
import { pressButton, PUBLIC_URL } from '../support/launchApp';
import { BADEN, HORN, LINZ, VIENNA } from '../map/support/fixtures';
import { finishAnimations, MAP_SIZE, openMap } from '../map/support/openMap';
import {
  getChip,
  getGoogleCenter,
  getOutlineCamera,
  getOutlineScreenPoint,
  projectLocation,
} from '../map/support/queries';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const UNDETERMINED_TEXT = 'Your location could not be determined.';
const BERLIN = { lat: 52.52, lon: 13.405 };

const resolveAfter = (delayMs, value) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

function setDevicePosition({ lat, lon }, delayMs = 0) {
  getCurrentPositionAsync.mockImplementation(
    resolveAfter(delayMs, { coords: { latitude: lat, longitude: lon } }),
  );
}

async function pressMyLocation() {
  await pressButton('My location');
  await finishAnimations();
}

beforeEach(() => {
  hasServicesEnabledAsync.mockResolvedValue(true);
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  setDevicePosition(HORN);
});

test('acceptance check 5: location denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await openMap();
  const camera = getOutlineCamera();

  await pressMyLocation();

  expect(screen.getByText(/is not allowed to use your location/)).toBeVisible();
  expect(getOutlineCamera()).toEqual(camera);
});

test('the hint after a denial leads to the system settings', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await openMap();
  await pressMyLocation();

  await pressButton('Open system settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('permission is not requested before the tap', async () => {
  await openMap();

  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the position is read once, at balanced accuracy and without a settings dialog', async () => {
  setDevicePosition(HORN, 3000);
  await openMap();

  await pressMyLocation();
  await pressMyLocation();

  expect(getCurrentPositionAsync.mock.calls).toEqual([
    [{ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }],
  ]);
});

test('the outline map centers on the position and shows a dot', async () => {
  await openMap();
  const center = toScreenPoint(getCenter(STATE_SHAPES.NO.bounds), getOutlineCamera(), MAP_SIZE);

  await pressMyLocation();

  expect(getDistance(getOutlineScreenPoint(HORN), center)).toBeCloseTo(0);
  expect(screen.getByLabelText('Your location')).toBeVisible();
});

test('the Google map centers on the position and shows a dot', async () => {
  await openMap([], { mapKind: 'google' });

  await pressMyLocation();

  expect(getDistance(getGoogleCenter(), projectLocation(HORN))).toBeCloseTo(0);
  expect(screen.getByLabelText('Your location')).toBeVisible();
});

test('in another covered state, one tap switches to it and stays on the position', async () => {
  setDevicePosition(LINZ);
  await openMap([], { mapKind: 'google' });
  await pressMyLocation();

  await pressButton('Show Upper Austria');

  expect(getChip('Upper Austria')).toBeSelected();
  expect(getDistance(getGoogleCenter(), projectLocation(LINZ))).toBeCloseTo(0);
});

test.each([
  ['Vienna', VIENNA],
  ['Berlin', BERLIN],
])('a position in %s is said to be outside the covered states', async (_city, position) => {
  setDevicePosition(position);
  await openMap();

  await pressMyLocation();

  expect(screen.getByText('You appear to be outside the covered states.')).toBeVisible();
});

test.each([
  [
    'services that are off',
    () => hasServicesEnabledAsync.mockResolvedValue(false),
    /^Location services are off/,
  ],
  [
    'a failed reading',
    () => getCurrentPositionAsync.mockRejectedValue(new Error('No fix')),
    UNDETERMINED_TEXT,
  ],
  ['a position that arrives after 10 s', () => setDevicePosition(HORN, 10_500), UNDETERMINED_TEXT],
])('with %s, a toast appears and the map is unchanged', async (_cause, arrange, expectedText) => {
  arrange();
  await openMap();
  const camera = getOutlineCamera();

  await pressMyLocation();
  await screen.findByText(expectedText, {}, { timeout: 11_000, interval: 1000 });
  await advanceTime(2000);
  await finishAnimations();

  expect(getOutlineCamera()).toEqual(camera);
  expect(screen.queryByLabelText('Your location')).toBeNull();
});

test('the timeout starts only after the permission dialog is answered', async () => {
  requestForegroundPermissionsAsync.mockImplementation(resolveAfter(20_000, { granted: true }));
  setDevicePosition(HORN, 9500);
  await openMap();

  await pressMyLocation();
  await advanceTime(30_000);

  expect(screen.getByLabelText('Your location')).toBeVisible();
});

test('the position reaches no request and no storage', async () => {
  const { api } = await openMap([BADEN]);
  api.requests.length = 0;
  AsyncStorage.setItem.mockClear();

  await pressMyLocation();
  expect(screen.getByLabelText('Your location')).toBeVisible();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();

  await pressButton('Refresh');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(/48\.66|15\.65/);
  expect(api.requests).toEqual([
    { method: 'GET', url: `${PUBLIC_URL}/states` },
    { method: 'GET', url: `${PUBLIC_URL}/states/NO/incidents` },
  ]);
});
