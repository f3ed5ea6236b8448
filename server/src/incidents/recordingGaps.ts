import { and, eq, gt, lt } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database.js';
import { recordingGaps } from '../db/schema/recordingGaps.js';
import type { StoredSource } from '../db/schema/sources.js';
import type { StateCode } from '../states/states.js';
import { getViennaDayEnd, getViennaDayStart } from '../time/vienna.js';
import { getRetentionCutoff } from './retention.js';
import type { RecordingGap } from './schemas.js';

/** Hardly any incident starts and ends within a shorter gap, such as that of a restart. */
const MIN_GAP_DURATION_MS = 10 * 60_000;

/** Stores the gap that the successful poll at `fetchedAt` ends, if there is one. */
export async function storeRecordingGap(
  executor: QueryExecutor,
  { stateCode, lastOkAt }: StoredSource,
  fetchedAt: Date,
): Promise<void> {
  if (!lastOkAt || fetchedAt.getTime() - lastOkAt.getTime() < MIN_GAP_DURATION_MS) return;
  await executor
    .insert(recordingGaps)
    .values({ stateCode, startedAt: lastOkAt, endedAt: fetchedAt });
}

/** The gaps that overlap the Europe/Vienna day `date` (`YYYY-MM-DD`), oldest first. */
export async function listRecordingGapsOfDay(
  executor: QueryExecutor,
  stateCode: StateCode,
  date: string,
): Promise<RecordingGap[]> {
  const gaps = await executor
    .select()
    .from(recordingGaps)
    .where(
      and(
        eq(recordingGaps.stateCode, stateCode),
        gt(recordingGaps.endedAt, getViennaDayStart(date)),
        lt(recordingGaps.startedAt, getViennaDayEnd(date)),
      ),
    )
    .orderBy(recordingGaps.endedAt);
  return gaps.map(({ startedAt, endedAt }) => ({
    startedAt: startedAt.toISOString(),
    endedAt: endedAt.toISOString(),
  }));
}

export async function deleteExpiredRecordingGaps(
  executor: QueryExecutor,
  now: Date,
): Promise<void> {
  await executor.delete(recordingGaps).where(lt(recordingGaps.endedAt, getRetentionCutoff(now)));
}
