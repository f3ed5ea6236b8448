import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { subscriptions } from '../db/schema/subscriptions.js';

export async function upsertSubscription(
  database: Database,
  pushToken: string,
  departmentIds: string[],
): Promise<void> {
  const values = { departmentIds: [...new Set(departmentIds)], updatedAt: new Date() };
  await database
    .insert(subscriptions)
    .values({ pushToken, ...values })
    .onConflictDoUpdate({ target: subscriptions.pushToken, set: values });
}

/** The foreign key of the outbox deletes the subscription's notifications as well. */
export async function deleteSubscription(database: Database, pushToken: string): Promise<void> {
  await database.delete(subscriptions).where(eq(subscriptions.pushToken, pushToken));
}
