import { boolean, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { StateCode } from '../../states/states.js';
import { INSTANT } from '../columns.js';

/** Poll status of each state's source, shared by all servers. */
export const sources = pgTable('sources', {
  stateCode: text().$type<StateCode>().primaryKey(),
  /** The server that moves this time forward runs the poll. */
  nextPollAt: timestamp(INSTANT),
  lastPollOk: boolean().notNull().default(false),
  firstOkAt: timestamp(INSTANT),
  lastOkAt: timestamp(INSTANT),
  lastError: text(),
  lastErrorAt: timestamp(INSTANT),
  /** The source's own timestamp in the last accepted response. */
  sourceUpdatedAt: timestamp(INSTANT),
  /** The first poll that returned the current `sourceUpdatedAt`. */
  sourceUpdateSeenAt: timestamp(INSTANT),
  skippedRowCount: integer().notNull().default(0),
});

export type StoredSource = typeof sources.$inferSelect;
