import { type Database, runTransaction } from '../db/database.js';
import type { StoredSource } from '../db/schema/sources.js';
import { upsertDepartments } from '../departments/upsertDepartments.js';
import { storeRecordingGap } from '../incidents/recordingGaps.js';
import { isExpired } from '../incidents/retention.js';
import { enqueueNotifications } from '../push/enqueueNotifications.js';
import type { Feed } from '../sources/adapter.js';
import type { StateCode } from '../states/states.js';
import { loadStoredIncidents, upsertIncidents } from './incidentStore.js';
import { reconcileFeed } from './reconcileFeed.js';
import { lockSource, updateSource } from './sourceStore.js';
import {
  capSourceTimestamp,
  findStalenessReason,
  getSourceUpdateSeenAt,
} from './sourceTimestamp.js';

export type IngestResult =
  { isAccepted: true; changedIncidentCount: number } | { isAccepted: false; reason: string };

/** A `lastOkAt` in the future results from a clock error and must not block ingestion. */
function isSuperseded({ lastOkAt }: StoredSource, fetchedAt: Date): boolean {
  return lastOkAt !== null && fetchedAt < lastOkAt && lastOkAt <= new Date();
}

/** Stores one response, its notifications and the source's status in a single transaction. */
export async function ingestFeed(
  database: Database,
  stateCode: StateCode,
  feed: Feed,
  fetchedAt: Date,
): Promise<IngestResult> {
  const sourceUpdatedAt = capSourceTimestamp(feed.sourceUpdatedAt, fetchedAt);
  return runTransaction(database, async (transaction) => {
    const source = await lockSource(transaction, stateCode);
    if (isSuperseded(source, fetchedAt)) {
      return { isAccepted: false, reason: 'Another server has stored a later poll' };
    }
    const reason = findStalenessReason(source, sourceUpdatedAt, fetchedAt);
    if (reason) {
      await updateSource(transaction, stateCode, { lastError: reason, lastErrorAt: fetchedAt });
      return { isAccepted: false, reason };
    }

    const storedIncidents = await loadStoredIncidents(transaction, stateCode, feed.incidents);
    const poll = { stateCode, fetchedAt, sourceUpdatedAt, previousOkAt: source.lastOkAt };
    const reconciliation = reconcileFeed(feed.incidents, storedIncidents, poll);
    // A source can go on listing an ended incident that retention has already deleted.
    const storedIds = new Set(storedIncidents.map(({ id }) => id));
    const changedIncidents = reconciliation.changedIncidents.filter(
      (incident) => storedIds.has(incident.id) || !isExpired(incident, fetchedAt),
    );

    await upsertDepartments(transaction, reconciliation.departments);
    await upsertIncidents(transaction, changedIncidents);
    await enqueueNotifications(transaction, reconciliation.notifiablePairs, fetchedAt);
    await storeRecordingGap(transaction, source, fetchedAt);
    await updateSource(transaction, stateCode, {
      lastPollOk: true,
      firstOkAt: source.firstOkAt ?? fetchedAt,
      lastOkAt: fetchedAt,
      sourceUpdatedAt,
      sourceUpdateSeenAt:
        sourceUpdatedAt && getSourceUpdateSeenAt(source, sourceUpdatedAt, fetchedAt),
      skippedRowCount: feed.skippedRowCount,
    });
    return { isAccepted: true, changedIncidentCount: changedIncidents.length };
  });
}
