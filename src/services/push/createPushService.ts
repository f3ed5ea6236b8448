import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import {
  addPushTokenListener,
  getDevicePushTokenAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type DevicePushToken,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { waitWithTimeout } from '@/utils/waitWithTimeout';
import type { PushProvider } from '../api';
import { observeNotificationTaps } from './notificationTaps';
import { getPermission, requestPermission } from './permission';
import type { PushAvailability, PushService } from './pushService';

const PROVIDER: PushProvider = Platform.OS === 'ios' ? 'apns' : 'fcm';

/** Without a connection, iOS never settles a token request. */
const TOKEN_TIMEOUT_MS = 15_000;

// Without a handler, a notification that arrives in the foreground is not displayed.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function getAvailability(): PushAvailability {
  const lacksFirebase = PROVIDER === 'fcm' && !Constants.expoConfig?.android?.googleServicesFile;
  return isRunningInExpoGo() || lacksFirebase
    ? { provider: null, reason: 'unsupportedBuild' }
    : { provider: PROVIDER };
}

function formatToken({ data }: DevicePushToken): string {
  return `${PROVIDER}:${data}`;
}

/** Call it before the first render, so that the tap that launched the app is not missed. */
export function createPushService(): PushService {
  const availability = getAvailability();
  let lastOperation: Promise<unknown> = Promise.resolve();

  // A deletion that overlapped a token request would invalidate the token just returned.
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    availability,
    getPermission,
    register: () =>
      enqueueOperation(async () => {
        if ((await requestPermission()) !== 'granted') return null;
        return formatToken(await waitWithTimeout(getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS));
      }),
    unregister: () =>
      enqueueOperation(() => waitWithTimeout(unregisterForNotificationsAsync(), TOKEN_TIMEOUT_MS)),
    onTokenChange: (listener) => {
      // In Expo Go on Android, adding the listener throws.
      if (availability.provider === null) return () => undefined;
      const subscription = addPushTokenListener((token) => listener(formatToken(token)));
      return () => subscription.remove();
    },
    onOpen: observeNotificationTaps(),
  };
}
