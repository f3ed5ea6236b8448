import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { getSwitchState, setSwitch } from '../departments/departmentScreens';
import { advanceTime, reconnectNetwork } from '../support/device';
import { launchApp, pressButton } from '../support/launchApp';
import {
  GOLS_PATH,
  listSubscriptionMethods,
  listSubscriptions,
  MASTER_SWITCH,
  NOTIFY_SWITCH,
  openPath,
  subscribeToGols,
} from './subscribe';

const PUT_FAILURE = /^Your notification choices could not be synced/;
const DELETE_FAILURE = /^The server has not yet confirmed that notifications are off/;

const RETRY_TRIGGERS = [
  ['after a delay', () => advanceTime(5000)],
  ['on reconnection', () => reconnectNetwork()],
  ['on request', () => pressButton('Try now')],
  ['after a restart', (app) => app.relaunchApp({ path: '/settings' })],
];

async function failPut(failure = 'networkError') {
  const app = await launchApp({ path: GOLS_PATH });
  app.api.failure = failure;
  await setSwitch(NOTIFY_SWITCH, true);
  return app;
}

async function failDelete() {
  const app = await subscribeToGols();
  await openPath('/settings');
  app.api.failure = 'networkError';
  jest.spyOn(app.push, 'unregister').mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await setSwitch(MASTER_SWITCH, false);
  return app;
}

test.each(['networkError', 'serverError', 'captivePortal'])(
  'a PUT that fails with %s is visible',
  async (failure) => {
    await failPut(failure);

    expect(screen.getByText(PUT_FAILURE)).toBeOnTheScreen();
  },
);

test.each(['/settings', '/search'])('a failed PUT is also visible at %s', async (path) => {
  await failPut();

  await openPath(path);

  expect(screen.getByText(PUT_FAILURE)).toBeOnTheScreen();
});

test.each(RETRY_TRIGGERS)('a failed PUT is retried %s', async (_, triggerRetry) => {
  const app = await failPut();
  app.api.failure = null;

  await triggerRetry(app);

  expect(listSubscriptions(app.api)).toEqual([['b-gols']]);
  expect(screen.queryByText(PUT_FAILURE)).toBeNull();
});

test('the first minute has retries after 5, 15 and 35 seconds', async () => {
  const { api } = await failPut();

  for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 5000) await advanceTime(5000);

  expect(listSubscriptionMethods(api)).toEqual(['PUT', 'PUT', 'PUT', 'PUT']);
});

test('turning off works offline and says that the server has not confirmed it', async () => {
  await failDelete();

  expect(getSwitchState(MASTER_SWITCH).isOn).toBe(false);
  expect(screen.getByText(DELETE_FAILURE)).toBeOnTheScreen();
});

test.each(RETRY_TRIGGERS)('a failed DELETE is retried %s', async (_, triggerRetry) => {
  const app = await failDelete();
  app.api.failure = null;

  await triggerRetry(app);

  expect(listSubscriptions(app.api)).toEqual([]);
  expect(screen.queryByText(DELETE_FAILURE)).toBeNull();
});

test('a token that could not be invalidated offline is invalidated on reconnection', async () => {
  const { push } = await failDelete();

  await reconnectNetwork();

  expect(push.pushToken).toBeNull();
});

test('a confirmed DELETE is not repeated at the next launch', async () => {
  const { api, relaunchApp } = await subscribeToGols();
  await setSwitch(NOTIFY_SWITCH, false);

  await relaunchApp();

  expect(listSubscriptionMethods(api)).toEqual(['PUT', 'DELETE']);
});

test('turning off deletes a subscription whose PUT response was lost', async () => {
  const api = new ApiStandIn();
  async function fetchWithoutPutResponse(url, init) {
    const response = await api.fetch(url, init);
    if (init.method === 'PUT') throw new TypeError('Network request failed');
    return response;
  }
  await subscribeToGols({ api, services: { fetch: fetchWithoutPutResponse } });

  await setSwitch(NOTIFY_SWITCH, false);

  expect(listSubscriptions(api)).toEqual([]);
});
