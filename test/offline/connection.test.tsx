import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeAppState,
  emitNetworkState,
  reconnectNetwork,
  WIFI_STATE,
} from '../support/device';
import { launchApp, pressButton } from '../support/launchApp';

const OFFLINE_MARKER = 'Offline – showing saved data';

test('the timeout covers a body that stalls and ignores the abort signal', async () => {
  const fetchMock = async () => ({ ok: true, status: 200, json: () => new Promise(() => {}) });
  await launchApp({ services: { fetch: fetchMock } });

  await advanceTime(10_000);

  expect(screen.getByText('No data loaded yet. Connect to the internet.')).toBeVisible();
});

test('a repeated event for the same connection requests nothing', async () => {
  const { api } = await launchApp();
  await emitNetworkState(WIFI_STATE);
  const requestCount = api.requests.length;

  await emitNetworkState({ ...WIFI_STATE });

  expect(api.requests).toHaveLength(requestCount);
});

test('logging in to a captive portal removes the offline marker', async () => {
  const { api } = await launchApp();
  api.failure = 'captivePortal';
  await emitNetworkState({ ...WIFI_STATE, isInternetReachable: false });
  expect(screen.getByText(OFFLINE_MARKER)).toBeVisible();
  api.failure = null;

  await emitNetworkState(WIFI_STATE);

  expect(screen.queryByText(OFFLINE_MARKER)).toBeNull();
});

test.each([
  ['reconnection', reconnectNetwork],
  ['return to the foreground', () => changeAppState('active')],
])('a request that started before a %s and then fails is repeated', async (_event, emitEvent) => {
  const { api } = await launchApp();
  api.delayMs = 30_000;
  await pressButton('Refresh');
  api.delayMs = 0;

  await emitEvent();
  await advanceTime(10_000);

  expect(screen.queryByText(OFFLINE_MARKER)).toBeNull();
});

test('a snapshot does not look current after the clock was set back', async () => {
  await launchApp();

  jest.setSystemTime(new Date('2027-01-12T13:30:00+01:00'));
  await advanceTime(5000);

  expect(screen.getByText('Saved data – updating')).toBeVisible();
});
