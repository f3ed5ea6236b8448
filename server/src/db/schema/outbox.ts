import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, timestamp, unique } from 'drizzle-orm/pg-core';
import type { PushProvider } from '../../subscriptions/schemas.js';
import { INSTANT } from '../columns.js';
import { incidents } from './incidents.js';
import { subscriptions } from './subscriptions.js';

/** One row per notification. A completed row remains, because it prevents a second message. */
export const outbox = pgTable(
  'outbox',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    incidentId: text()
      .notNull()
      .references(() => incidents.id, { onDelete: 'cascade' }),
    subscriptionId: bigint({ mode: 'number' })
      .notNull()
      .references(() => subscriptions.id, { onDelete: 'cascade' }),
    provider: text().$type<PushProvider>().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    /** Null once the notification is sent or dropped. A claim moves it to the end of the lease. */
    nextAttemptAt: timestamp(INSTANT),
    retryCount: integer().notNull().default(0),
  },
  (table) => [
    unique('outbox_incident_subscription_unique').on(table.incidentId, table.subscriptionId),
    index('outbox_subscription_index').on(table.subscriptionId),
    index('outbox_pending_index')
      .on(table.provider, table.nextAttemptAt)
      .where(sql`${table.nextAttemptAt} is not null`),
  ],
);
