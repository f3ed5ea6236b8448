import { eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { sources } from '../db/schema/sources.js';
import type { StateCode } from '../states/states.js';

/** Without jitter, polls would always sample the same phases of a source's update cycle. */
const JITTER_FRACTION = 0.1;

/** The schedule uses the database clock, which all servers share. */
function addToDatabaseTime(durationMs: number): SQL {
  return sql`now() + make_interval(secs => ${durationMs / 1000})`;
}

/** Resolves to true for exactly one of the servers that call it once the poll is due. */
export async function claimPoll(
  database: Database,
  stateCode: StateCode,
  intervalMs: number,
): Promise<boolean> {
  const jitterMs = (Math.random() * 2 - 1) * JITTER_FRACTION * intervalMs;
  const nextPollAt = addToDatabaseTime(intervalMs + jitterMs);
  const claimedRows = await database
    .insert(sources)
    .values({ stateCode, nextPollAt })
    .onConflictDoUpdate({
      target: sources.stateCode,
      set: { nextPollAt },
      // A time beyond the upper bound was scheduled under a longer POLL_INTERVAL_MS.
      setWhere: sql`(${sources.nextPollAt} between now() and ${addToDatabaseTime(2 * intervalMs)}) is not true`,
    })
    .returning({ stateCode: sources.stateCode });
  return claimedRows.length > 0;
}

export async function getDelayUntilNextPoll(
  database: Database,
  stateCode: StateCode,
): Promise<number> {
  const [source] = await database
    .select({ seconds: sql`extract(epoch from ${sources.nextPollAt} - now())`.mapWith(Number) })
    .from(sources)
    .where(eq(sources.stateCode, stateCode));
  return Math.max(0, Math.ceil((source?.seconds ?? 0) * 1000));
}
