import { and, eq } from 'drizzle-orm';
import type { SourceUrls } from '../config/config.js';
import { type Database, type QueryExecutor, runTransaction } from '../db/database.js';
import { incidents } from '../db/schema/incidents.js';
import type { StoredSource } from '../db/schema/sources.js';
import { deleteExpiredRecordingGaps } from '../incidents/recordingGaps.js';
import { matchExpired } from '../incidents/retention.js';
import { dropExpiredNotifications } from '../push/outboxStore.js';
import { hasRecentData } from '../states/sourceStatus.js';
import { STATE_CODES } from '../states/states.js';
import { loadStoredIncidents, upsertIncidents } from './incidentStore.js';
import { resolveAbsentLifecycle } from './lifecycle.js';
import { lockSource } from './sourceStore.js';

export const MAINTENANCE_INTERVAL_MS = 60_000;

async function endActiveIncidents(
  transaction: QueryExecutor,
  { stateCode, lastOkAt }: StoredSource,
  now: Date,
): Promise<void> {
  const activeIncidents = await loadStoredIncidents(transaction, stateCode, []);
  const endedIncidents = activeIncidents.map((stored) => ({
    ...stored,
    ...resolveAbsentLifecycle(stored, 0, { fetchedAt: now, previousOkAt: lastOkAt }),
  }));
  await upsertIncidents(transaction, endedIncidents);
}

/** The clean-up that must not depend on successful polls. Any number of servers may run it. */
export async function runMaintenance(database: Database, sourceUrls: SourceUrls): Promise<void> {
  const now = new Date();
  for (const stateCode of STATE_CODES) {
    await runTransaction(database, async (transaction) => {
      const source = await lockSource(transaction, stateCode);
      // Recent data means that another server still polls the source, as in a rolling restart.
      if (sourceUrls[stateCode] === null && !hasRecentData(source, now)) {
        await endActiveIncidents(transaction, source, now);
      }
      await transaction
        .delete(incidents)
        .where(and(eq(incidents.stateCode, stateCode), matchExpired(now)));
    });
  }
  await deleteExpiredRecordingGaps(database, now);
  await dropExpiredNotifications(database, now);
}
