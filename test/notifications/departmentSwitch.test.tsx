import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPushService as createBrowserPushService } from '@/services/push/createPushService.web';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { FakePushService } from '../../dev/push/FakePushService';
import {
  buildDepartments,
  getFavorites,
  getSwitchState,
  openDepartment,
  setSwitch,
  storeFavorites,
} from '../departments/departmentScreens';
import { changeAppState } from '../support/device';
import { pressButton } from '../support/launchApp';
import {
  GOLS_PATH,
  listSubscriptionMethods,
  NOTIFY_SWITCH,
  openPath,
  subscribeToGols,
} from './subscribe';

const { baden, badIschl, gols, schwaz, weiz } = SAMPLE_DEPARTMENTS;

const PERMISSION_HINT = /^Einsatzblick is not allowed to send you notifications/;

let push;

beforeEach(() => {
  push = new FakePushService();
  jest.spyOn(push, 'register');
});

test('acceptance check 9: unsupported state', async () => {
  await openDepartment(schwaz);

  expect(getSwitchState(NOTIFY_SWITCH).isDisabled).toBe(true);
  expect(
    screen.getByText(
      'Notifications are available only for Lower Austria, Upper Austria and Burgenland.',
    ),
  ).toBeOnTheScreen();
});

test.each(['ST', 'V'])('the switch is disabled in %s', async (stateCode) => {
  const api = new ApiStandIn();
  api.data.departments = [{ ...weiz, stateCode }];

  await openDepartment(weiz, { api });

  expect(getSwitchState(NOTIFY_SWITCH).isDisabled).toBe(true);
});

test.each([baden, badIschl, gols])(
  'in $stateCode, the switch is enabled and is said to be no alarm',
  async (department) => {
    await openDepartment(department);

    expect(getSwitchState(NOTIFY_SWITCH).isDisabled).toBe(false);
    expect(screen.getByText(/^A notification is not an alarm/)).toBeOnTheScreen();
  },
);

test.each([
  { department: badIschl, noteCount: 1 },
  { department: gols, noteCount: 0 },
])(
  '$department.stateCode has $noteCount notes on uncertain drills',
  async ({ department, noteCount }) => {
    await openDepartment(department);

    expect(screen.queryAllByText(/"incident or drill" send no notification/)).toHaveLength(
      noteCount,
    );
  },
);

test('no token is requested or sent before opt-in', async () => {
  const { api } = await openDepartment(gols, { push });

  await setSwitch('Favorite', true);
  await openPath('/settings');
  await changeAppState('active');

  expect(push.register).not.toHaveBeenCalled();
  expect(listSubscriptionMethods(api)).toEqual([]);
});

test('turning it on makes the department a favorite marked with its notifications', async () => {
  await subscribeToGols();

  await openPath('/search');

  expect(getFavorites()).toHaveTextContent(/Gols.*Notifications on/);
});

test('it stays on after a restart', async () => {
  const { relaunchApp } = await subscribeToGols();

  await relaunchApp({ path: GOLS_PATH });

  expect(getSwitchState(NOTIFY_SWITCH).isOn).toBe(true);
});

test('at the favorite limit, it stays off without a permission prompt', async () => {
  await storeFavorites(buildDepartments(50));

  await subscribeToGols({ push });

  expect(screen.getByText('Limit of 50 favorites reached')).toBeOnTheScreen();
  expect(getSwitchState(NOTIFY_SWITCH).isOn).toBe(false);
  expect(push.register).not.toHaveBeenCalled();
});

test('a denied permission shows no hint until notifications are requested', async () => {
  await push.setPermission('denied');

  await openDepartment(gols, { push });

  expect(screen.queryByText(PERMISSION_HINT)).toBeNull();
});

describe('after a refused permission', () => {
  let api;

  beforeEach(async () => {
    push.promptAnswer = 'denied';
    ({ api } = await subscribeToGols({ push }));
  });

  test('it stays off and nothing is sent', () => {
    expect(getSwitchState(NOTIFY_SWITCH).isOn).toBe(false);
    expect(listSubscriptionMethods(api)).toEqual([]);
  });

  test('the hint links to the system settings', async () => {
    Linking.openSettings.mockResolvedValue();

    await pressButton('Open system settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the hint stays while the system would prompt again', async () => {
    await push.setPermission('undetermined');
    await changeAppState('active');

    expect(screen.getByText(PERMISSION_HINT)).toBeOnTheScreen();
  });

  test('the hint disappears once the permission is granted', async () => {
    await push.setPermission('granted');
    await changeAppState('active');

    expect(screen.queryByText(PERMISSION_HINT)).toBeNull();
  });
});

test('a failed token request leaves it off and is not reported as a refusal', async () => {
  push.register.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await subscribeToGols({ push });

  expect(getSwitchState(NOTIFY_SWITCH).isOn).toBe(false);
  expect(screen.getByText(/^This device could not be registered/)).toBeOnTheScreen();
  expect(screen.queryByText(PERMISSION_HINT)).toBeNull();
});

test('the browser version refers to the phone app', async () => {
  await openDepartment(gols, { services: { push: createBrowserPushService() } });

  expect(getSwitchState(NOTIFY_SWITCH).isDisabled).toBe(true);
  expect(screen.getByText('Notifications are available in the phone app.')).toBeOnTheScreen();
});

test('a build without push says so', async () => {
  push.availability = { provider: null, reason: 'unsupportedBuild' };

  await openDepartment(gols, { push });

  expect(getSwitchState(NOTIFY_SWITCH).isDisabled).toBe(true);
  expect(screen.getByText(/^This version of the app cannot receive/)).toBeOnTheScreen();
});

test("it is shown as off once the server lacks the device's provider", async () => {
  const { api } = await subscribeToGols();
  api.data.config.pushProviders = ['apns'];

  await changeAppState('active');

  expect(getSwitchState(NOTIFY_SWITCH).isOn).toBe(false);
  expect(screen.getByText(/^The server currently cannot send/)).toBeOnTheScreen();
});
