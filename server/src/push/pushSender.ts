import type { PushProvider } from '../subscriptions/schemas.js';

/** An older notification is neither sent by the worker nor stored by the provider. */
export const NOTIFICATION_TTL_MS = 60 * 60_000;

export const PROVIDER_TIMEOUT_MS = 10_000;

/** `reason` is logged, so it never contains the token. */
export type SendResult =
  | { outcome: 'sent' }
  /** Deletes the subscription, unless it was renewed after `invalidSince`. */
  | { outcome: 'invalid_token'; invalidSince: Date }
  | { outcome: 'retryable'; reason: string; minDelayMs?: number; minLastRetryDelayMs?: number }
  /** Drops the notification and retains the subscription. */
  | { outcome: 'permanent'; reason: string };

export interface PushSender {
  /** `token` is the device token without its provider prefix. A rejection counts as retryable. */
  send(
    token: string,
    title: string,
    body: string,
    data: { incidentId: string },
  ): Promise<SendResult>;
  close?(): Promise<void> | void;
}

export type PushSenders = ReadonlyMap<PushProvider, PushSender>;
