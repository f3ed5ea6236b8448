import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPushService as createBrowserPushService } from '@/services/push/createPushService.web';
import { getSwitchState, setSwitch } from '../departments/departmentScreens';
import { changeAppState } from '../support/device';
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

async function openSubscribedSettings() {
  const app = await subscribeToGols();
  await openPath('/settings');
  return app;
}

async function changePermission(push, permission) {
  await changeAppState('background');
  await push.setPermission(permission);
  await changeAppState('active');
}

test('the master switch starts off and is said to be no alarm', async () => {
  await launchApp({ path: '/settings' });

  expect(getSwitchState(MASTER_SWITCH).isOn).toBe(false);
  expect(screen.getByText(/^A notification is not an alarm/)).toBeOnTheScreen();
});

test("a department's switch turns on the master switch", async () => {
  await openSubscribedSettings();

  expect(getSwitchState(MASTER_SWITCH).isOn).toBe(true);
  expect(screen.getByText('For 1 department')).toBeOnTheScreen();
});

test('the master switch alone sends no token and says that no department is selected', async () => {
  const { api } = await launchApp({ path: '/settings' });

  await setSwitch(MASTER_SWITCH, true);

  expect(screen.getByText('For no department yet')).toBeOnTheScreen();
  expect(listSubscriptionMethods(api)).toEqual([]);
});

describe('after turning off the master switch', () => {
  let app;

  beforeEach(async () => {
    app = await openSubscribedSettings();
    await setSwitch(MASTER_SWITCH, false);
  });

  test('subscription and token are deleted', () => {
    expect(listSubscriptions(app.api)).toEqual([]);
    expect(app.push.pushToken).toBeNull();
  });

  test("the department's switch is off", async () => {
    await openPath(GOLS_PATH);

    expect(getSwitchState(NOTIFY_SWITCH).isOn).toBe(false);
  });

  test('turning it on restores the selection', async () => {
    await setSwitch(MASTER_SWITCH, true);

    expect(listSubscriptions(app.api)).toEqual([['b-gols']]);
  });

  test('another department says that its switch resumes the selection', async () => {
    await openPath('/department/no-horn');

    expect(screen.getByText(/also resumes them for 1 other department/)).toBeOnTheScreen();
  });
});

test.each([
  ['undetermined', 'Not granted yet'],
  ['granted', 'Allowed'],
  ['denied', 'Not allowed'],
])('on return to the app, the permission %s reads "%s"', async (permission, expectedText) => {
  const { push } = await launchApp({ path: '/settings' });

  await changePermission(push, permission);

  expect(screen.getByTestId('field-Permission')).toHaveTextContent(`Permission${expectedText}`);
});

test('the system settings are linked', async () => {
  Linking.openSettings.mockResolvedValue();
  await launchApp({ path: '/settings' });

  await pressButton('Open system settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('after the permission was revoked', () => {
  let app;

  beforeEach(async () => {
    app = await openSubscribedSettings();
    jest.spyOn(app.push, 'register');
    await changePermission(app.push, 'denied');
  });

  test('the master switch is off', () => {
    expect(getSwitchState(MASTER_SWITCH).isOn).toBe(false);
  });

  test('the app does not prompt by itself', () => {
    expect(app.push.register).not.toHaveBeenCalled();
  });

  test('the subscription is kept', () => {
    expect(listSubscriptions(app.api)).toEqual([['b-gols']]);
  });

  test('the subscription can still be deleted', async () => {
    await pressButton('Unsubscribe from notifications');

    expect(listSubscriptions(app.api)).toEqual([]);
  });

  test('granting it again restores the master switch', async () => {
    await changePermission(app.push, 'granted');

    expect(getSwitchState(MASTER_SWITCH).isOn).toBe(true);
  });
});

test('the browser version has a disabled switch and no permission status', async () => {
  await launchApp({ path: '/settings', services: { push: createBrowserPushService() } });

  expect(getSwitchState(MASTER_SWITCH).isDisabled).toBe(true);
  expect(screen.queryByTestId('field-Permission')).toBeNull();
});
