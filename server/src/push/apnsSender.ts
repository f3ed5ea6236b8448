import apn from '@parse/node-apn';
import type { ApnsConfig } from '../config/config.js';
import {
  NOTIFICATION_TTL_MS,
  PROVIDER_TIMEOUT_MS,
  type PushSender,
  type SendResult,
} from './pushSender.js';

const HTTPS_PORT = 443;
const TIMEOUT_ERROR_MESSAGE = 'apn write timeout';
const RATE_LIMIT_DELAY_MS = 60_000;
/** Apple asks for this delay after a 5xx status. */
const SERVER_ERROR_DELAY_MS = 15 * 60_000;

function classifyFailure({ status, response, error }: apn.ResponseFailure): SendResult {
  // After a timeout or a connection error the library reports no status, or a text.
  if (typeof status !== 'number') {
    // It also loses the status of a 5xx when another request's 500 has closed the connection.
    const reason = 'No usable response';
    return { outcome: 'retryable', reason, minLastRetryDelayMs: SERVER_ERROR_DELAY_MS };
  }
  if (status === 410) {
    const invalidSince = new Date(Number(response?.timestamp) || Date.now());
    return { outcome: 'invalid_token', invalidSince };
  }
  // The library has already signed a new provider token for the retry.
  if (error?.message === 'ExpiredProviderToken') {
    return { outcome: 'retryable', reason: error.message };
  }
  const reason = `HTTP ${status} ${response?.reason ?? ''}`.trim();
  if (status === 429) return { outcome: 'retryable', reason, minDelayMs: RATE_LIMIT_DELAY_MS };
  if (status >= 500) return { outcome: 'retryable', reason, minDelayMs: SERVER_ERROR_DELAY_MS };
  // `BadDeviceToken` is not an invalid token: a wrong APNS_HOST causes it for every device.
  return { outcome: 'permanent', reason };
}

export function createApnsSender(
  config: ApnsConfig,
  connectionOptions: Pick<apn.ProviderOptions, 'ca' | 'requestTimeout'> = {},
): PushSender {
  function createProvider(): apn.Provider {
    return new apn.Provider({
      token: { key: config.privateKey, keyId: config.keyId, teamId: config.teamId },
      address: config.host,
      port: Number(config.host.split(':')[1] ?? HTTPS_PORT),
      requestTimeout: PROVIDER_TIMEOUT_MS,
      // The outbox schedules retries.
      connectionRetryLimit: 0,
      ...connectionOptions,
    });
  }

  let currentProvider = createProvider();
  return {
    async send(token, title, body, { incidentId }) {
      const notification = new apn.Notification();
      notification.topic = config.bundleId;
      notification.pushType = 'alert';
      notification.priority = 10;
      notification.expiry = Math.floor((Date.now() + NOTIFICATION_TTL_MS) / 1000);
      notification.collapseId = incidentId;
      // On iOS, expo-notifications reads a notification's data from the top-level `body` object.
      notification.rawPayload = {
        aps: { alert: { title, body }, sound: 'default' },
        body: { incidentId },
      };
      const provider = currentProvider;
      const [failure] = (await provider.send(notification, token)).failed;
      // The library never replaces a stalled connection, so every later send would time out too.
      if (failure?.error?.message === TIMEOUT_ERROR_MESSAGE && provider === currentProvider) {
        currentProvider = createProvider();
        void provider.shutdown();
      }
      return failure ? classifyFailure(failure) : { outcome: 'sent' };
    },
    close: () => currentProvider.shutdown(),
  };
}
