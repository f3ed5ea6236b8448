import type { Config } from '../config/config.js';
import type { PushProvider } from '../subscriptions/schemas.js';
import { createApnsSender } from './apnsSender.js';
import { createFcmSender } from './fcmSender.js';
import type { PushSender, PushSenders } from './pushSender.js';

/** One sender for each provider whose credentials are configured. */
export function createPushSenders({ fcm, apns }: Config): PushSenders {
  const senders = new Map<PushProvider, PushSender>();
  if (fcm) senders.set('fcm', createFcmSender(fcm));
  if (apns) senders.set('apns', createApnsSender(apns));
  return senders;
}
