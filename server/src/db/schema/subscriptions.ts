import { bigint, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { INSTANT } from '../columns.js';

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    pushToken: text().notNull().unique('subscriptions_push_token_unique'),
    departmentIds: text().array().notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('subscriptions_department_ids_index').using('gin', table.departmentIds)],
);
