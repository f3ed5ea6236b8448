import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createApnsSender } from '../../src/push/apnsSender.js';
import { getNextAttemptAt } from '../../src/push/retrySchedule.js';
import {
  getTimeAtMinute,
  setClockToMinute,
  setUpFrozenClock,
  START_TIME,
} from '../support/clock.js';
import { decodeSignedJwt, generateApnsKeyPair } from '../support/keys.js';
import { startStalledServer } from '../support/loopbackServer.js';
import { startTlsServer } from '../support/tlsServer.js';

setUpFrozenClock();

const { privateKey, publicKey } = generateApnsKeyPair();
const CREDENTIALS = {
  privateKey,
  keyId: 'KEY1234567',
  teamId: 'TEAM123456',
  bundleId: 'at.einsatzblick.app',
};
const MESSAGE = ['0a1b', 'Kaminbrand – Gols', 'Gols', { incidentId: 'a1' }];

function createResponder(status, body) {
  return (response) => response.writeHead(status).end(body && JSON.stringify(body));
}

async function startMock(sendAnswer = createResponder(200), connectionOptions = {}) {
  const requests = [];
  const { host, certificate } = await startTlsServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await json(request) });
    sendAnswer(response);
  });
  const sender = createApnsSender(
    { ...CREDENTIALS, host },
    { ca: [certificate], ...connectionOptions },
  );
  onTestFinished(() => sender.close());
  const sendMessage = () => sender.send(...MESSAGE);
  return { sendMessage, requests };
}

test('posts a collapsible alert that expires after an hour', async () => {
  const { sendMessage, requests } = await startMock();

  expect(await sendMessage()).toEqual({ outcome: 'sent' });
  expect(requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/0a1b',
    'apns-topic': 'at.einsatzblick.app',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': String(getTimeAtMinute(60).getTime() / 1000),
    'apns-collapse-id': 'a1',
  });
});

test('the payload carries the incident id in a top-level body object', async () => {
  const { sendMessage, requests } = await startMock();

  await sendMessage();

  expect(requests[0].body).toEqual({
    aps: { alert: { title: 'Kaminbrand – Gols', body: 'Gols' }, sound: 'default' },
    body: { incidentId: 'a1' },
  });
});

test('the provider token is signed with the key of the team', async () => {
  const { sendMessage, requests } = await startMock();

  await sendMessage();

  const providerToken = requests[0].headers.authorization.replace('bearer ', '');
  expect(decodeSignedJwt(providerToken, publicKey)).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY1234567' },
    claims: { iss: 'TEAM123456' },
  });
});

test.each([
  [400, 'BadDeviceToken', { outcome: 'permanent', reason: 'HTTP 400 BadDeviceToken' }],
  [400, 'DeviceTokenNotForTopic', { outcome: 'permanent' }],
  [403, 'InvalidProviderToken', { outcome: 'permanent' }],
  [413, 'PayloadTooLarge', { outcome: 'permanent' }],
  [403, 'ExpiredProviderToken', { outcome: 'retryable' }],
  [429, 'TooManyRequests', { outcome: 'retryable', minDelayMs: 60_000 }],
  [500, 'InternalServerError', { outcome: 'retryable', minDelayMs: 900_000 }],
  [503, 'ServiceUnavailable', { outcome: 'retryable', minDelayMs: 900_000 }],
])('status %i with %s gives %o after one request', async (status, reason, expected) => {
  const { sendMessage, requests } = await startMock(createResponder(status, { reason }));

  expect(await sendMessage()).toMatchObject(expected);
  expect(requests).toHaveLength(1);
});

test("a request that another one's 500 interrupts has its last retry after 15 minutes", async () => {
  const openResponses = [];
  const { sendMessage } = await startMock((response) => openResponses.push(response));
  const results = Promise.all([sendMessage(), sendMessage()]);
  await expect.poll(() => openResponses).toHaveLength(2);

  createResponder(500, { reason: 'InternalServerError' })(openResponses[0]);

  const lastRetryTimes = (await results).map((result) => getNextAttemptAt(result, 1, START_TIME));
  expect(Math.min(...lastRetryTimes)).toBeGreaterThanOrEqual(getTimeAtMinute(15).getTime());
});

test.each(['Unregistered', 'ExpiredToken'])(
  'status 410 with %s is an invalid token',
  async (reason) => {
    const invalidSince = getTimeAtMinute(-5);
    const { sendMessage } = await startMock(
      createResponder(410, { reason, timestamp: invalidSince.getTime() }),
    );

    expect(await sendMessage()).toEqual({ outcome: 'invalid_token', invalidSince });
  },
);

test.each([
  ['accepted', 1, createResponder(200)],
  ['expired', 2, createResponder(403, { reason: 'ExpiredProviderToken' })],
])(
  'two sends with an %s provider token use %i distinct tokens',
  async (_name, tokenCount, sendAnswer) => {
    const { sendMessage, requests } = await startMock(sendAnswer);

    for (const minute of [1, 2]) {
      setClockToMinute(minute);
      await sendMessage();
    }

    expect(new Set(requests.map(({ headers }) => headers.authorization)).size).toBe(tokenCount);
  },
);

test('a request without an answer is retryable after the timeout', async () => {
  const { sendMessage } = await startMock(() => {}, { requestTimeout: 200 });

  expect(await sendMessage()).toMatchObject({ outcome: 'retryable' });
});

test('a connection that closes before the answer is retryable', async () => {
  const { sendMessage } = await startMock((response) => response.stream.session.destroy());

  expect(await sendMessage()).toMatchObject({ outcome: 'retryable' });
});

test('a send after a timeout uses a new connection', async () => {
  const server = await startStalledServer();
  const sender = createApnsSender({ ...CREDENTIALS, host: server.host }, { requestTimeout: 200 });
  onTestFinished(() => sender.close());

  await sender.send(...MESSAGE);
  await sender.send(...MESSAGE);

  await expect.poll(() => server.connectionCount).toBe(2);
});
