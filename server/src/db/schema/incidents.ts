import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import type { Incident } from '../../incidents/schemas.js';
import type { StateCode } from '../../states/states.js';
import { INSTANT } from '../columns.js';

export const incidents = pgTable(
  'incidents',
  {
    id: text().primaryKey(),
    stateCode: text().$type<StateCode>().notNull(),
    sourceId: text().notNull(),
    districtId: text(),
    municipality: text(),
    locationText: text(),
    type: text().$type<Incident['type']>().notNull(),
    typeCode: text(),
    typeText: text(),
    isDrill: boolean().notNull(),
    isDrillUncertain: boolean().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    locationPrecision: text().$type<Incident['locationPrecision']>().notNull(),
    alarmAt: timestamp(INSTANT).notNull(),
    alarmTimePrecision: text().$type<Incident['alarmTimePrecision']>().notNull(),
    endedAt: timestamp(INSTANT),
    endTimePrecision: text().$type<Incident['endTimePrecision']>(),
    status: text().$type<Incident['status']>().notNull(),
    departmentIds: text().array().notNull(),
    sourceUpdatedAt: timestamp(INSTANT),
    fetchedAt: timestamp(INSTANT).notNull(),
    firstSeenAt: timestamp(INSTANT).notNull(),
    /** The last poll that listed the incident as active. Null while every poll still does. */
    lastListedAt: timestamp(INSTANT),
    /** Since when polls have omitted the still active incident, moved forward by any outage. */
    absentSince: timestamp(INSTANT),
    /** The last successful detail request, for sources that publish departments separately. */
    detailFetchedAt: timestamp(INSTANT),
    /** Departments whose subscribers have already been added to the outbox. */
    notifiedDepartmentIds: text().array().notNull(),
  },
  (table) => [
    index('incidents_state_alarm_index').on(table.stateCode, table.alarmAt),
    index('incidents_active_index')
      .on(table.stateCode)
      .where(sql`${table.status} = 'active'`),
    index('incidents_department_ids_index').using('gin', table.departmentIds),
  ],
);

export type StoredIncident = typeof incidents.$inferSelect;
