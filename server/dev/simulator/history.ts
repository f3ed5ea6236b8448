import { runTransaction, type Database, type QueryExecutor } from '../../src/db/database.js';
import type { StoredIncident } from '../../src/db/schema/incidents.js';
import { upsertDepartments } from '../../src/departments/upsertDepartments.js';
import { upsertIncidents } from '../../src/ingest/incidentStore.js';
import { reconcileFeed, type Reconciliation } from '../../src/ingest/reconcileFeed.js';
import { lockSource, updateSource } from '../../src/ingest/sourceStore.js';
import type { StateCode } from '../../src/states/states.js';
import { WIRE_FORMATS } from './formats/wireFormats.js';
import { parseSimulatedIncident } from './parseSimulatedIncident.js';
import { SERIES_BY_STATE } from './series.js';
import { getEndTime, MINUTE_MS, type SimulatedIncident } from './simulatedIncident.js';
import { listTimelineIncidents, type TimeRange } from './timeline.js';

const HISTORY_MS = 30 * 24 * 60 * MINUTE_MS;
/** Earlier history omits the continuous series: a storm on every day would be implausible. */
const CONTINUOUS_HISTORY_MS = 6 * 60 * MINUTE_MS;
/** One incident in this many appears as if after an outage, which gives Styria a date alone. */
const OUTAGE_INTERVAL = 13;

function listHistoryIncidents(stateCode: StateCode, { from, to }: TimeRange): SimulatedIncident[] {
  const randomSeries = SERIES_BY_STATE[stateCode].filter((series) => !series.isContinuous);
  const recentFrom = new Date(Math.max(from.getTime(), to.getTime() - CONTINUOUS_HISTORY_MS));
  return [
    // The previous run stored these as active.
    ...listTimelineIncidents(stateCode, { from, to: from }),
    ...listTimelineIncidents(stateCode, { from, to: recentFrom }, randomSeries),
    ...listTimelineIncidents(stateCode, { from: recentFrom, to }),
  ];
}

/** Reconciles the poll that first lists `incident`, then applies its end if that has passed. */
function replayIncident(incident: SimulatedIncident, now: Date): Reconciliation {
  const { stateCode, alarmAt, number } = incident;
  const { incidents, sourceUpdatedAt } = parseSimulatedIncident(incident);
  const previousOkAt = number % OUTAGE_INTERVAL === 0 ? null : alarmAt;
  const poll = { stateCode, fetchedAt: alarmAt, previousOkAt, sourceUpdatedAt };
  const reconciliation = reconcileFeed(incidents, [], poll);

  const endedAt = getEndTime(incident, now);
  if (!endedAt) return reconciliation;
  const endTimePrecision = WIRE_FORMATS[stateCode].publishesEndTime ? 'exact' : 'last_seen';
  const changedIncidents = reconciliation.changedIncidents.map((row): StoredIncident => ({
    ...row,
    status: 'ended',
    endedAt,
    endTimePrecision,
  }));
  return { ...reconciliation, changedIncidents };
}

async function seedState(
  transaction: QueryExecutor,
  stateCode: StateCode,
  now: Date,
): Promise<void> {
  const { firstOkAt, lastOkAt } = await lockSource(transaction, stateCode);
  const historyStart = new Date(now.getTime() - HISTORY_MS);
  const from = lastOkAt && lastOkAt > historyStart ? lastOkAt : historyStart;
  if (from >= now) return;

  const replays = listHistoryIncidents(stateCode, { from, to: now }).map((incident) =>
    replayIncident(incident, now),
  );
  const rowsById = new Map(
    replays.flatMap((replay) => replay.changedIncidents).map((row) => [row.id, row]),
  );
  await upsertDepartments(
    transaction,
    replays.flatMap((replay) => replay.departments),
  );
  await upsertIncidents(transaction, [...rowsById.values()]);
  await updateSource(transaction, stateCode, {
    firstOkAt: firstOkAt ?? from,
    lastOkAt: now,
    lastPollOk: true,
  });
}

/**
 * Stores the background incidents since each source's last successful poll, for at most
 * 30 days. Sends no notification. Call it before polling starts.
 */
export async function seedHistory(
  database: Database,
  now: Date,
  stateCodes: readonly StateCode[],
): Promise<void> {
  for (const stateCode of stateCodes) {
    await runTransaction(database, (transaction) => seedState(transaction, stateCode, now));
  }
}
