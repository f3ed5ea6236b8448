import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/services/services';
import type { FakePushService } from './FakePushService';
import { PUSH_MESSAGES_PATH, type PushMessage } from './pushMessage';

const POLL_INTERVAL_MS = 1000;
const LAST_MESSAGE_ID_KEY = 'dev:push-last-message-id';

async function fetchNewMessages(
  { apiUrl, fetch }: Services,
  pushToken: string,
): Promise<PushMessage[]> {
  const response = await fetch(`${apiUrl}${PUSH_MESSAGES_PATH}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ pushToken }),
  });
  if (!response.ok) return [];
  const { messages }: { messages: PushMessage[] } = await response.json();
  const lastMessageId = Number(await AsyncStorage.getItem(LAST_MESSAGE_ID_KEY));
  const newMessages = messages.filter(({ id }) => id > lastMessageId);
  const newestMessage = newMessages.at(-1);
  if (newestMessage) await AsyncStorage.setItem(LAST_MESSAGE_ID_KEY, String(newestMessage.id));
  return newMessages;
}

/** Delivers each message for the registered token once, also across restarts. */
export function pollPushMessages(
  services: Services,
  push: FakePushService,
  onMessage: (message: PushMessage) => void,
): () => void {
  let isRequestRunning = false;
  const interval = setInterval(async () => {
    if (push.pushToken === null || isRequestRunning) return;
    isRequestRunning = true;
    // Like an offline phone, the fake receives its messages once a request succeeds.
    const messages = await fetchNewMessages(services, push.pushToken).catch(() => []);
    isRequestRunning = false;
    messages.forEach(onMessage);
  }, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}
