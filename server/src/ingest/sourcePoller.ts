import type { Logger } from 'pino';
import type { Database } from '../db/database.js';
import { repeatTask } from '../scheduling/repeatTask.js';
import type { Feed } from '../sources/adapter.js';
import { SOURCE_ADAPTERS } from '../sources/adapters.js';
import { type CacheValidators, requestSource } from '../sources/request.js';
import { SourceError } from '../sources/sourceError.js';
import type { StateCode } from '../states/states.js';
import { loadStoredIncidents } from './incidentStore.js';
import { ingestFeed } from './ingestFeed.js';
import { claimPoll, getDelayUntilNextPoll } from './pollSchedule.js';
import { updateSource } from './sourceStore.js';

const MAX_ERROR_DELAY_MS = 5000;

/** Polls the source of one state. */
export class SourcePoller {
  /** A 304 answer ingests this body again, which ages absent incidents and retries details. */
  private lastResponse: { body: string; validators?: CacheValidators } = { body: '' };
  private lastWarnings = new Set<string>();
  private readonly logger: Logger;

  constructor(
    private readonly database: Database,
    private readonly stateCode: StateCode,
    private readonly listUrl: string,
    logger: Logger,
  ) {
    this.logger = logger.child({ stateCode });
  }

  /** Runs each poll that this server claims, until `signal` aborts. Never rejects. */
  runUntilAborted(intervalMs: number, signal: AbortSignal): Promise<void> {
    const { database, stateCode, logger } = this;
    return repeatTask({
      name: 'poll',
      runIteration: async () => {
        if (await claimPoll(database, stateCode, intervalMs)) await this.pollSource(signal);
        return Math.min(await getDelayUntilNextPoll(database, stateCode), intervalMs);
      },
      errorDelayMs: Math.min(intervalMs, MAX_ERROR_DELAY_MS),
      logger,
      signal,
    });
  }

  /** Runs one poll. A failure is stored as the source's status and changes no incident. */
  async pollSource(signal: AbortSignal): Promise<void> {
    try {
      await this.fetchAndIngest(signal);
    } catch (error) {
      if (signal.aborted) return;
      const isSourceError = error instanceof SourceError;
      const reason = isSourceError ? error.message : 'The response could not be processed';
      this.logger.warn(isSourceError ? { reason } : { reason, error }, 'Poll failed');
      await updateSource(this.database, this.stateCode, {
        lastPollOk: false,
        lastError: reason,
        lastErrorAt: new Date(),
      });
    }
  }

  private async fetchAndIngest(signal: AbortSignal): Promise<void> {
    const { database, stateCode, listUrl, logger } = this;
    const adapter = SOURCE_ADAPTERS[stateCode];
    const { validators } = this.lastResponse;
    const answer = await requestSource(listUrl, { signal, validators });
    const response = answer.kind === 'body' ? answer : this.lastResponse;
    const fetchedAt = new Date();
    let feed = adapter.parseFeed(response.body, fetchedAt);
    this.lastResponse = response;
    if (adapter.fetchDetails) {
      const storedIncidents = await loadStoredIncidents(database, stateCode, feed.incidents);
      feed = await adapter.fetchDetails(feed, { listUrl, fetchedAt, storedIncidents, signal });
    }
    this.logNewWarnings(feed);
    const result = await ingestFeed(database, stateCode, feed, fetchedAt);
    const durationMs = Date.now() - fetchedAt.getTime();
    if (result.isAccepted) logger.debug({ ...result, durationMs }, 'Response ingested');
    else logger.warn({ reason: result.reason }, 'Response ignored');
  }

  /** A row repeats its warning in every poll that lists it; only the first is logged. */
  private logNewWarnings({ warnings }: Feed): void {
    const currentWarnings = new Set(warnings);
    for (const warning of currentWarnings) {
      if (!this.lastWarnings.has(warning)) this.logger.warn({ warning }, 'Source warning');
    }
    this.lastWarnings = currentWarnings;
  }
}
