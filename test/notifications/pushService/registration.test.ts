import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '@/services/push/createPushService';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

const PROVIDER = Platform.select({ ios: 'apns', android: 'fcm' });
const UNSUPPORTED = { provider: null, reason: 'unsupportedBuild' };

const listInCallOrder = (functionNames) =>
  Object.entries(Notifications)
    .filter(([name]) => functionNames.includes(name))
    .flatMap(([name, { mock }]) => mock.invocationCallOrder.map((order) => ({ name, order })))
    .sort((first, second) => first.order - second.order)
    .map(({ name }) => name);

beforeEach(() => {
  isRunningInExpoGo.mockReturnValue(false);
  Constants.expoConfig.android = { googleServicesFile: './google-services.json' };
});

test("a release build uses the platform's provider", () => {
  expect(createPushService().availability).toEqual({ provider: PROVIDER });
});

test('only Android needs a Firebase configuration', () => {
  Constants.expoConfig.android = {};

  expect(createPushService().availability).toEqual(
    Platform.select({ ios: { provider: 'apns' }, android: UNSUPPORTED }),
  );
});

test('in Expo Go, push is unavailable and no token listener is added', () => {
  isRunningInExpoGo.mockReturnValue(true);
  const push = createPushService();

  push.onTokenChange(jest.fn());

  expect(push.availability).toEqual(UNSUPPORTED);
  expect(Notifications.addPushTokenListener).not.toHaveBeenCalled();
});

test('reading the permission neither prompts nor requests a token', async () => {
  await createPushService().getPermission();

  expect(listInCallOrder(['requestPermissionsAsync', 'getDevicePushTokenAsync'])).toEqual([]);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the system permission %j is %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPushService().getPermission()).toBe(expectedPermission);
});

test('on Android, a blocked channel counts as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createPushService().getPermission()).toBe(
    Platform.select({ ios: 'granted', android: 'denied' }),
  );
});

test('register returns the device token with the prefix of its provider', async () => {
  expect(await createPushService().register()).toBe(`${PROVIDER}:abc123`);
});

test('register creates the Android channel, then prompts, then requests the token', async () => {
  const steps = [
    'setNotificationChannelAsync',
    'requestPermissionsAsync',
    'getDevicePushTokenAsync',
  ];

  await createPushService().register();

  expect(listInCallOrder(steps)).toEqual(Platform.select({ ios: steps.slice(1), android: steps }));
});

test('the Android channel has high importance and is named as unofficial', async () => {
  const expectedChannel = {
    name: 'Gemeldete Einsätze (inoffiziell)',
    importance: Notifications.AndroidImportance.HIGH,
  };

  await createPushService().register();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['incidents', expectedChannel]] }),
  );
});

test('register does not request a permission that is granted', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await createPushService().register();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('after a refusal, register returns null without requesting a token', async () => {
  const refusal = { status: 'denied', canAskAgain: false };
  Notifications.requestPermissionsAsync.mockResolvedValue(refusal);
  Notifications.getPermissionsAsync.mockResolvedValue(refusal);

  expect(await createPushService().register()).toBeNull();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('a failed token request rejects and does not affect the next one', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  const push = createPushService();

  await expect(push.register()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  expect(await push.register()).toBe(`${PROVIDER}:abc123`);
});

test('a token request that never settles rejects after 15 seconds', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const result = createPushService()
    .register()
    .catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('The operation exceeded 15000 ms');
});

test('register waits for a running unregister', async () => {
  Notifications.unregisterForNotificationsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 3000)),
  );
  const push = createPushService();

  void push.unregister();
  void push.register();

  await jest.advanceTimersByTimeAsync(2999);
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(Notifications.getDevicePushTokenAsync).toHaveBeenCalledTimes(1);
});

test('a rotated token is reported with its prefix and without a token request', () => {
  const listener = jest.fn();
  createPushService().onTokenChange(listener);

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'def456' });

  expect(listener).toHaveBeenCalledWith(`${PROVIDER}:def456`);
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});
