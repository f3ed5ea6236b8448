import { NOTIFICATION_TTL_MS, type SendResult } from './pushSender.js';

const MAX_RETRY_COUNT = 2;
const BASE_DELAY_MS = 10_000;
const JITTER_FRACTION = 0.25;

/** Null when the notification is complete: sent, rejected, or out of retries. */
export function getNextAttemptAt(result: SendResult, retryCount: number, now: Date): Date | null {
  if (result.outcome !== 'retryable' || retryCount >= MAX_RETRY_COUNT) return null;
  const { minDelayMs = 0, minLastRetryDelayMs = minDelayMs } = result;
  const isLastRetry = retryCount === MAX_RETRY_COUNT - 1;
  const delayMs = Math.max(
    BASE_DELAY_MS * 2 ** retryCount,
    isLastRetry ? minLastRetryDelayMs : minDelayMs,
  );
  if (delayMs > NOTIFICATION_TTL_MS) return null;
  return new Date(now.getTime() + delayMs * (1 + Math.random() * JITTER_FRACTION));
}
