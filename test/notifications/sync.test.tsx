import { act } from '@testing-library/react-native';
import { FakePushService } from '../../dev/push/FakePushService';
import { getSwitchState, setSwitch } from '../departments/departmentScreens';
import { advanceTime, changeAppState, reconnectNetwork } from '../support/device';
import { launchApp, pressButton } from '../support/launchApp';
import {
  GOLS_PATH,
  listSubscriptionMethods,
  listSubscriptions,
  NOTIFY_SWITCH,
  openPath,
  subscribeToGols,
} from './subscribe';

async function rotateToken(push) {
  await act(() => push.rotateToken());
  await advanceTime();
}

function createSlowPushService() {
  const push = new FakePushService();
  const register = push.register.bind(push);
  push.register = () => new Promise((resolve) => setTimeout(resolve, 3000)).then(register);
  return push;
}

test('the subscription holds the token and every department that is turned on', async () => {
  const { api, push } = await subscribeToGols();

  await openPath('/department/no-horn');
  await setSwitch(NOTIFY_SWITCH, true);

  expect(api.data.subscriptions).toEqual({ [push.pushToken]: ['no-horn', 'b-gols'] });
});

test('a favorite without notifications causes no request', async () => {
  const { api } = await subscribeToGols();

  await openPath('/department/no-horn');
  await setSwitch('Favorite', true);

  expect(listSubscriptionMethods(api)).toEqual(['PUT']);
});

test.each([NOTIFY_SWITCH, 'Favorite'])(
  'turning off "%s" for the last department deletes the subscription',
  async (switchName) => {
    const { api } = await subscribeToGols();

    await setSwitch(switchName, false);

    expect(listSubscriptions(api)).toEqual([]);
  },
);

test('undoing the removal of a favorite restores its subscription', async () => {
  const { api } = await subscribeToGols();
  await setSwitch('Favorite', false);

  await pressButton('Undo');

  expect(listSubscriptions(api)).toEqual([['b-gols']]);
});

test.each([
  ['a launch', (app) => app.relaunchApp()],
  ['a return to the app', () => changeAppState('active')],
  ['a reconnection', () => reconnectNetwork()],
])('%s restores a subscription that the server lost', async (_, triggerSync) => {
  const app = await subscribeToGols();
  app.api.data.subscriptions = {};

  await triggerSync(app);

  expect(app.api.data.subscriptions).toEqual({ [app.push.pushToken]: ['b-gols'] });
});

test('a rotated token is subscribed before the old one is deleted', async () => {
  const { api, push } = await subscribeToGols();

  await rotateToken(push);

  expect(listSubscriptionMethods(api)).toEqual(['PUT', 'PUT', 'DELETE']);
  expect(api.data.subscriptions).toEqual({ [push.pushToken]: ['b-gols'] });
});

test('a token that rotated while the app was closed replaces the old one at launch', async () => {
  const { api, relaunchApp } = await subscribeToGols();
  const rotatedToken = await new FakePushService().rotateToken();

  await relaunchApp();

  expect(api.data.subscriptions).toEqual({ [rotatedToken]: ['b-gols'] });
});

test('the stored token stays subscribed when the token request fails at launch', async () => {
  const { api, push, relaunchApp } = await subscribeToGols();
  const failingPush = new FakePushService();
  failingPush.register = () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE'));

  await relaunchApp({ push: failingPush });

  expect(api.data.subscriptions).toEqual({ [push.pushToken]: ['b-gols'] });
});

test('a token that the system issues before opt-in is not sent', async () => {
  const { api, push } = await launchApp();

  await rotateToken(push);

  expect(listSubscriptionMethods(api)).toEqual([]);
});

test.each([
  { positions: [false], expectedSubscriptions: [] },
  { positions: [false, true], expectedSubscriptions: [['b-gols']] },
  { positions: [false, true, false], expectedSubscriptions: [] },
])(
  'toggling to $positions during a slow PUT ends in the last state',
  async ({ positions, expectedSubscriptions }) => {
    const { api } = await launchApp({ path: GOLS_PATH });
    api.delayMs = 3000;
    await setSwitch(NOTIFY_SWITCH, true);
    api.delayMs = 0;

    for (const isOn of positions) await setSwitch(NOTIFY_SWITCH, isOn);
    await advanceTime(3000);

    expect(listSubscriptions(api)).toEqual(expectedSubscriptions);
  },
);

test.each([NOTIFY_SWITCH, 'Favorite'])(
  'turning off "%s" during the token request cancels the opt-in',
  async (switchName) => {
    const { api, push } = await subscribeToGols({ push: createSlowPushService() });

    await setSwitch(switchName, false);
    await advanceTime(3000);

    expect(getSwitchState(NOTIFY_SWITCH).isOn).toBe(false);
    expect(listSubscriptionMethods(api)).toEqual([]);
    expect(push.pushToken).toBeNull();
  },
);

test('turning off and on during the token request ends subscribed', async () => {
  const { api, push } = await subscribeToGols({ push: createSlowPushService() });

  await setSwitch(NOTIFY_SWITCH, false);
  await setSwitch(NOTIFY_SWITCH, true);
  await advanceTime(3000);

  expect(api.data.subscriptions).toEqual({ [push.pushToken]: ['b-gols'] });
});
