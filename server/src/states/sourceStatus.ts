import type { SourceUrls } from '../config/config.js';
import type { Database } from '../db/database.js';
import { sources, type StoredSource } from '../db/schema/sources.js';
import type { SourceStatus } from './schemas.js';
import { mapStateCodes, type StateCode } from './states.js';

/** Beyond this age, a stopped poller could be mistaken for a day without incidents. */
const MAX_DATA_AGE_MS = 3 * 60_000;

interface SourceOverview {
  status: SourceStatus;
  /** Undefined until the source is first polled. */
  stored: StoredSource | undefined;
}

export function hasRecentData({ lastOkAt }: StoredSource, now: Date): boolean {
  return lastOkAt !== null && now.getTime() - lastOkAt.getTime() <= MAX_DATA_AGE_MS;
}

export async function loadSourceOverviews(
  database: Database,
  sourceUrls: SourceUrls,
): Promise<Record<StateCode, SourceOverview>> {
  const storedSources = await database.select().from(sources);
  return mapStateCodes((stateCode) => {
    const stored = storedSources.find((source) => source.stateCode === stateCode);
    const sourceConfigured = sourceUrls[stateCode] !== null;
    const sourceOk = sourceConfigured && !!stored?.lastPollOk && hasRecentData(stored, new Date());
    const lastOkAt = stored?.lastOkAt?.toISOString() ?? null;
    return { status: { sourceConfigured, sourceOk, lastOkAt }, stored };
  });
}
