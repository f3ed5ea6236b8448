import { and, eq, inArray, isNotNull, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { outbox } from '../db/schema/outbox.js';
import { subscriptions } from '../db/schema/subscriptions.js';
import type { PushProvider } from '../subscriptions/schemas.js';
import { NOTIFICATION_TTL_MS } from './pushSender.js';

/** Longer than any send takes. Afterwards another worker assumes that the claimant has died. */
const LEASE_DURATION_MS = 30_000;

export interface ClaimedNotification {
  id: number;
  incidentId: string;
  subscriptionId: number;
  pushToken: string;
  createdAt: Date;
  retryCount: number;
}

export interface CompletedAttempt {
  notification: ClaimedNotification;
  nextAttemptAt: Date | null;
  /** Set when the provider reported the token as invalid. */
  invalidSince: Date | null;
}

export async function claimNotifications(
  database: Database,
  provider: PushProvider,
  maxCount: number,
): Promise<ClaimedNotification[]> {
  const now = new Date();
  const due = database.$with('due').as(
    database
      .select({ id: outbox.id, pushToken: subscriptions.pushToken })
      .from(outbox)
      .innerJoin(subscriptions, eq(subscriptions.id, outbox.subscriptionId))
      .where(and(eq(outbox.provider, provider), lte(outbox.nextAttemptAt, now)))
      .orderBy(outbox.nextAttemptAt)
      .limit(maxCount)
      .for('update', { of: outbox, skipLocked: true }),
  );
  return database
    .with(due)
    .update(outbox)
    .set({ nextAttemptAt: new Date(now.getTime() + LEASE_DURATION_MS) })
    .from(due)
    .where(eq(outbox.id, due.id))
    .returning({
      id: outbox.id,
      incidentId: outbox.incidentId,
      subscriptionId: outbox.subscriptionId,
      pushToken: due.pushToken,
      createdAt: outbox.createdAt,
      retryCount: outbox.retryCount,
    });
}

/** Idempotent, so the worker repeats it after a database error. */
export async function recordAttempts(
  database: Database,
  attempts: CompletedAttempt[],
): Promise<void> {
  const rows = attempts.map(({ notification, nextAttemptAt, invalidSince }) => ({
    id: notification.id,
    subscription_id: notification.subscriptionId,
    retry_count: notification.retryCount + (nextAttemptAt ? 1 : 0),
    next_attempt_at: nextAttemptAt,
    invalid_since: invalidSince,
  }));
  const attemptTable = sql`json_to_recordset(${JSON.stringify(rows)}) as attempt(
    id bigint, subscription_id bigint, retry_count integer,
    next_attempt_at timestamptz, invalid_since timestamptz
  )`;
  if (attempts.some(({ invalidSince }) => invalidSince)) {
    await database.execute(sql`
      delete from ${subscriptions} using ${attemptTable}
      where ${subscriptions.id} = attempt.subscription_id
        and ${subscriptions.updatedAt} <= attempt.invalid_since
    `);
  }
  await database
    .update(outbox)
    .set({ nextAttemptAt: sql`attempt.next_attempt_at`, retryCount: sql`attempt.retry_count` })
    .from(attemptTable)
    .where(eq(outbox.id, sql`attempt.id`));
}

/** Completes rows that no worker claims, because no server has a sender for their provider. */
export async function dropExpiredNotifications(database: Database, now: Date): Promise<void> {
  const expiredIds = database
    .select({ id: outbox.id })
    .from(outbox)
    .where(lt(outbox.nextAttemptAt, new Date(now.getTime() - NOTIFICATION_TTL_MS)))
    .for('update', { skipLocked: true });
  await database.update(outbox).set({ nextAttemptAt: null }).where(inArray(outbox.id, expiredIds));
}

export async function countPendingNotifications(database: Database): Promise<number> {
  return database.$count(outbox, isNotNull(outbox.nextAttemptAt));
}
