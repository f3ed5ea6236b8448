import { getLocales } from 'expo-localization';
import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createI18n, selectLanguage } from '@/locales/i18n';
import type { PushPermission } from './pushService';

/** The server names this Android channel in every message. */
const CHANNEL_ID = 'incidents';

/** The name appears in the system settings, so it follows the system's language. */
async function createChannel(): Promise<void> {
  const { t } = createI18n(selectLanguage(getLocales().map((locale) => locale.languageCode)));
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: AndroidImportance.HIGH,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

export async function getPermission(): Promise<PushPermission> {
  // On Android, the `granted` field ignores the app's notification switch; `status` includes it.
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 reports the status `denied` even before the first prompt.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows the prompt only once a channel exists.
  if (Platform.OS === 'android') await createChannel();
  const permission = await getPermission();
  // On Android, even a request without a prompt pauses the activity, which counts as a return.
  if (permission === 'granted') return permission;
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return getPermission();
}
