import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import { outbox } from '../db/schema/outbox.js';
import { subscriptions } from '../db/schema/subscriptions.js';
import type { NotifiablePair } from './notifiable.js';

/** Inserts at most one outbox row per incident and subscription. */
export async function enqueueNotifications(
  executor: QueryExecutor,
  pairs: NotifiablePair[],
  now: Date,
): Promise<void> {
  if (pairs.length === 0) return;
  const incidentIds = sql.param(pairs.map((pair) => pair.incidentId));
  const departmentIds = sql.param(pairs.map((pair) => pair.departmentId));
  // `for key share` skips a concurrently deleted subscription, whose foreign key violation
  // would otherwise roll back the whole poll.
  await executor.execute(sql`
    insert into ${outbox} (incident_id, subscription_id, provider, created_at, next_attempt_at)
    select pair.incident_id, ${subscriptions.id}, split_part(${subscriptions.pushToken}, ':', 1),
      ${now}, ${now}
    from unnest(${incidentIds}::text[], ${departmentIds}::text[]) as pair(incident_id, department_id)
    join ${subscriptions} on ${subscriptions.departmentIds} @> array[pair.department_id]
    for key share of ${subscriptions}
    on conflict do nothing
  `);
}
