import { pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import type { StateCode } from '../../states/states.js';
import { INSTANT } from '../columns.js';

/** Past periods without a successful poll, whether the source or every server was down. */
export const recordingGaps = pgTable(
  'recording_gaps',
  {
    stateCode: text().$type<StateCode>().notNull(),
    startedAt: timestamp(INSTANT).notNull(),
    endedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.stateCode, table.endedAt] })],
);
