import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { sources } from '../../src/db/schema/sources.js';
import { SourcePoller } from '../../src/ingest/sourcePoller.js';
import {
  getTimeAtMinute,
  setClockToMinute,
  setUpFrozenClock,
  START_TIME,
} from '../support/clock.js';
import { createIngestHelpers } from '../support/feeds.js';
import { renderBurgenlandFeed, startMockSource } from '../support/mockSource.js';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { listStoredIncidents } = createIngestHelpers(database);
setUpFrozenClock();

async function createPoller(stateCode, body) {
  const source = await startMockSource(body);
  const { logger, logEntries } = createRecordingLogger();
  const poller = new SourcePoller(database, stateCode, source.url, logger);
  async function pollAtMinutes(...minutes) {
    for (const minute of minutes) {
      setClockToMinute(minute);
      await poller.pollSource(new AbortController().signal);
    }
  }
  return { source, poller, pollAtMinutes, logEntries };
}

async function expectSource(expected) {
  expect(await database.select().from(sources)).toMatchObject([expected]);
}

function sendEndlessBody(response) {
  const interval = setInterval(() => response.write(' '), 100);
  response.on('close', () => clearInterval(interval));
}

function send100Megabytes(response) {
  Readable.from(Array(100).fill(Buffer.alloc(1024 * 1024, ' '))).pipe(response);
}

test.each([
  ['answers 500', (response) => response.writeHead(500).end(), /status 500/],
  ['sends HTML', (response) => response.end('<html>Wartung</html>'), /JSON|HTML/],
  ['sends truncated JSON', (response) => response.end('{"operations":[{"id"'), /JSON/],
  ['sends no usable row', (response) => response.end('{"operations":[{}]}'), /row/],
  ['resets the connection', (response) => response.socket.resetAndDestroy(), /Request failed/],
  ['sends 100 MB', send100Megabytes, /exceeds 10 MB/],
  ['never answers', () => {}, /timed out/],
  ['never completes its body', sendEndlessBody, /timed out/],
])('a source that %s fails the poll and ends nothing', async (_name, sendAnswer, lastError) => {
  const { source, pollAtMinutes } = await createPoller('B', renderBurgenlandFeed([1]));
  await pollAtMinutes(0);
  source.handleRequest = (_request, response) => sendAnswer(response);

  await pollAtMinutes(1);

  await expectSource({
    lastPollOk: false,
    lastOkAt: START_TIME,
    lastError: expect.stringMatching(lastError),
  });
  expect(await listStoredIncidents()).toMatchObject([{ status: 'active' }]);
});

test('a successful poll clears the failure', async () => {
  const { source, pollAtMinutes } = await createPoller('B', 'invalid');
  await pollAtMinutes(0);
  source.setBody(renderBurgenlandFeed([]));

  await pollAtMinutes(1);

  await expectSource({ lastPollOk: true, lastOkAt: getTimeAtMinute(1) });
});

test('a failure reveals the source URL in neither log nor status', async () => {
  const { source, pollAtMinutes, logEntries } = await createPoller('T');
  source.handleRequest = (request) => request.socket.destroy();

  await pollAtMinutes(0);

  expect(logEntries).toMatchObject([{ msg: 'Poll failed', stateCode: 'T' }]);
  const storedSources = await database.select().from(sources);
  expect(JSON.stringify([logEntries, storedSources])).not.toMatch(/secret-token|127\.0\.0\.1/);
});

test('a poll that the shutdown aborts is no source failure', async () => {
  const { poller, pollAtMinutes } = await createPoller('B', renderBurgenlandFeed([]));
  await pollAtMinutes(0);

  await poller.pollSource(AbortSignal.abort());

  await expectSource({ lastPollOk: true, lastError: null });
});

test('an unusable row is logged once, however many polls list it', async () => {
  const { operations } = JSON.parse(renderBurgenlandFeed([1]));
  const { pollAtMinutes, logEntries } = await createPoller(
    'B',
    JSON.stringify({ operations: [...operations, {}] }),
  );

  await pollAtMinutes(0, 1);

  expect(logEntries.filter(({ level }) => level === 'warn')).toHaveLength(1);
});

test('a Styrian incident does not inherit the id of an equal one that has left the feed', async () => {
  const properties = {
    Datum: '12.05.2026',
    Feuerwehr: 'Erlenbach',
    Typ: 'T07-Unwetter',
    Bereich: 'WZ',
  };
  const { source, pollAtMinutes } = await createPoller('ST');

  for (const minute of [0, 1, 2, 3, 4]) {
    source.setBody(JSON.stringify({ features: minute % 2 === 0 ? [{ properties }] : [] }));
    await pollAtMinutes(minute);
  }

  expect((await listStoredIncidents()).map(({ status }) => status)).toEqual([
    'ended',
    'ended',
    'active',
  ]);
});

describe('a Lower Austrian list that answers 304', () => {
  const row = {
    n: '1',
    i: 'a2V5',
    a: 'B1',
    m: 'Kaminbrand',
    o: 'Retz',
    d: '12.05.2026',
    t: '13:59:00',
    b: '07',
  };

  async function createConditionalPoller() {
    const { source, pollAtMinutes } = await createPoller('NO');
    const state = { rows: [row], detailStatus: 200, detailRequestCount: 0, listStatuses: [] };
    source.handleRequest = (request, response) => {
      if (request.url.includes('getEinsatzData')) {
        state.detailRequestCount += 1;
        response
          .writeHead(state.detailStatus)
          .end(JSON.stringify({ ...row, Dispo: [{ n: 'Retz' }] }));
        return;
      }
      const etag = `"${state.rows.length}"`;
      const status = request.headers['if-none-match'] === etag ? 304 : 200;
      state.listStatuses.push(status);
      response.writeHead(status, { ETag: etag }).end(JSON.stringify({ Einsatz: state.rows }));
    };
    return { state, pollAtMinutes };
  }

  test('is a successful poll that still lists its incidents', async () => {
    const { state, pollAtMinutes } = await createConditionalPoller();

    await pollAtMinutes(0, 1, 20);

    expect(state.listStatuses).toEqual([200, 304, 304]);
    await expectSource({ lastOkAt: getTimeAtMinute(20) });
    expect(await listStoredIncidents()).toMatchObject([
      { status: 'active', fetchedAt: START_TIME },
    ]);
  });

  test('still ends an absent incident after the grace period', async () => {
    const { state, pollAtMinutes } = await createConditionalPoller();
    await pollAtMinutes(0);
    state.rows = [];

    await pollAtMinutes(1, 4, 7, 10, 11);

    expect(state.listStatuses).toEqual([200, 200, 304, 304, 304, 304]);
    expect(await listStoredIncidents()).toMatchObject([{ status: 'ended' }]);
  });

  test('still repeats a failed detail request', async () => {
    const { state, pollAtMinutes } = await createConditionalPoller();
    state.detailStatus = 500;
    await pollAtMinutes(0);
    state.detailStatus = 200;

    await pollAtMinutes(1);

    expect(await listStoredIncidents()).toMatchObject([{ departmentIds: ['no-retz'] }]);
  });

  test('does not repeat a recent successful detail request', async () => {
    const { state, pollAtMinutes } = await createConditionalPoller();

    await pollAtMinutes(0, 1);

    expect(state.detailRequestCount).toBe(1);
  });
});
