import { loadConfig } from '../config/config.js';
import { exitOnStartError, StartError } from '../config/startError.js';
import { previewFeed } from '../ingest/previewFeed.js';
import type { Feed } from '../sources/adapter.js';
import { SOURCE_ADAPTERS } from '../sources/adapters.js';
import { requestSourceBody } from '../sources/request.js';
import { SourceError } from '../sources/sourceError.js';
import { stateCodeParameterSchema } from '../states/schemas.js';
import { STATE_CODES, type StateCode } from '../states/states.js';
import { readInputFile } from './inputFile.js';

const USAGE = `Usage: source:inspect CODE [FILE], where CODE is one of ${STATE_CODES.join(', ')}`;

async function requestFeed(stateCode: StateCode, fetchedAt: Date): Promise<Feed> {
  const listUrl = loadConfig().sourceUrls[stateCode];
  if (listUrl === null) {
    throw new StartError(
      `Source ${stateCode} is not connected. Set SOURCE_${stateCode}_URL or pass a FILE.`,
    );
  }
  const adapter = SOURCE_ADAPTERS[stateCode];
  const feed = adapter.parseFeed(await requestSourceBody(listUrl), fetchedAt);
  const { signal } = new AbortController();
  return adapter.fetchDetails?.(feed, { listUrl, fetchedAt, storedIncidents: [], signal }) ?? feed;
}

async function inspectSource([code, path, ...extraArguments]: string[]): Promise<void> {
  const stateCode = stateCodeParameterSchema.safeParse(code).data;
  if (!stateCode || extraArguments.length > 0) throw new StartError(USAGE);
  const fetchedAt = new Date();
  try {
    const feed =
      path === undefined
        ? await requestFeed(stateCode, fetchedAt)
        : SOURCE_ADAPTERS[stateCode].parseFeed(await readInputFile(path), fetchedAt);
    const incidents = previewFeed(stateCode, feed, fetchedAt);
    console.log(JSON.stringify({ incidents, warnings: feed.warnings }, null, 2));
  } catch (error) {
    if (error instanceof SourceError) throw new StartError(`Source ${stateCode}: ${error.message}`);
    throw error;
  }
}

await inspectSource(process.argv.slice(2)).catch(exitOnStartError);
