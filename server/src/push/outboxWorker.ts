import type { Logger } from 'pino';
import type { Database } from '../db/database.js';
import { listIncidentsById } from '../incidents/queries.js';
import type { Incident } from '../incidents/schemas.js';
import { getErrorCode } from '../logging/describeError.js';
import { repeatTask } from '../scheduling/repeatTask.js';
import type { PushProvider } from '../subscriptions/schemas.js';
import { composeMessage } from './composeMessage.js';
import {
  type ClaimedNotification,
  claimNotifications,
  type CompletedAttempt,
  recordAttempts,
} from './outboxStore.js';
import { NOTIFICATION_TTL_MS, type PushSender, type SendResult } from './pushSender.js';
import { getNextAttemptAt } from './retrySchedule.js';

export const MAX_CONCURRENT_SENDS = 500;
const BUSY_DELAY_MS = 20;
const IDLE_DELAY_MS = 250;
const ERROR_DELAY_MS = 2000;

/** The incident can have changed since the notification was enqueued. */
function isCurrent({ createdAt }: ClaimedNotification, { status, isDrill }: Incident): boolean {
  return status === 'active' && !isDrill && Date.now() - createdAt.getTime() <= NOTIFICATION_TTL_MS;
}

/** Omits the error's message, which can contain the token. */
function convertRejection(error: Error): SendResult {
  return { outcome: 'retryable', reason: getErrorCode(error.cause ?? error) ?? error.name };
}

/** Sends the notifications of one provider, so that a slow provider does not delay the other. */
export class OutboxWorker {
  private readonly runningSends = new Set<Promise<void>>();
  /** Retained until they are stored, so that a database outage does not repeat a message. */
  private readonly unrecordedAttempts: CompletedAttempt[] = [];

  constructor(
    private readonly database: Database,
    private readonly provider: PushProvider,
    private readonly sender: PushSender,
    private readonly logger: Logger,
  ) {}

  /** Runs until `signal` aborts, then completes the running sends. Never rejects. */
  async runUntilAborted(signal: AbortSignal): Promise<void> {
    const { logger, provider } = this;
    await repeatTask({
      name: `push:${provider}`,
      runIteration: async () => {
        const claimedCount = await this.startDueSends();
        return claimedCount + this.runningSends.size > 0 ? BUSY_DELAY_MS : IDLE_DELAY_MS;
      },
      errorDelayMs: ERROR_DELAY_MS,
      logger,
      signal,
    });
    await this.drainSends().catch((error: unknown) => {
      logger.error({ provider, error }, 'Send results were not stored');
    });
  }

  /** Claims due notifications up to the concurrency limit and resolves to their count. */
  async startDueSends(): Promise<number> {
    await this.flushAttempts();
    const capacity = MAX_CONCURRENT_SENDS - this.runningSends.size;
    if (capacity === 0) return 0;
    const notifications = await claimNotifications(this.database, this.provider, capacity);
    if (notifications.length === 0) return 0;
    const incidentIds = new Set(notifications.map(({ incidentId }) => incidentId));
    const incidents = await listIncidentsById(this.database, [...incidentIds]);
    for (const notification of notifications) {
      const incident = incidents.find(({ id }) => id === notification.incidentId);
      const runningSend = this.sendNotification(notification, incident)
        .catch(convertRejection)
        .then((result) => {
          this.runningSends.delete(runningSend);
          this.completeAttempt(notification, result);
        });
      this.runningSends.add(runningSend);
    }
    return notifications.length;
  }

  async drainSends(): Promise<void> {
    await Promise.all(this.runningSends);
    await this.flushAttempts();
  }

  private async sendNotification(
    notification: ClaimedNotification,
    incident: Incident | undefined,
  ): Promise<SendResult> {
    if (!incident || !isCurrent(notification, incident)) {
      return { outcome: 'permanent', reason: 'Outdated before it was sent' };
    }
    const { title, body } = composeMessage(incident);
    const deviceToken = notification.pushToken.slice(`${this.provider}:`.length);
    return this.sender.send(deviceToken, title, body, { incidentId: incident.id });
  }

  private completeAttempt(notification: ClaimedNotification, result: SendResult): void {
    const nextAttemptAt = getNextAttemptAt(result, notification.retryCount, new Date());
    const invalidSince = result.outcome === 'invalid_token' ? result.invalidSince : null;
    this.unrecordedAttempts.push({ notification, nextAttemptAt, invalidSince });
    if ('reason' in result) {
      this.logger.warn(
        { provider: this.provider, incidentId: notification.incidentId, reason: result.reason },
        nextAttemptAt ? 'Notification will be retried' : 'Notification dropped',
      );
    }
  }

  private async flushAttempts(): Promise<void> {
    const attempts = [...this.unrecordedAttempts];
    if (attempts.length === 0) return;
    await recordAttempts(this.database, attempts);
    this.unrecordedAttempts.splice(0, attempts.length);
  }
}
