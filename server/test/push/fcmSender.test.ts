import { Agent } from 'node:https';
import { text } from 'node:stream/consumers';
import { connect } from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { createFcmSender } from '../../src/push/fcmSender.js';
import { decodeSignedJwt, generateServiceAccountKeyPair } from '../support/keys.js';
import { startTlsServer } from '../support/tlsServer.js';

const { privateKey, publicKey } = generateServiceAccountKeyPair();
const CREDENTIALS = { projectId: 'demo', clientEmail: 'push@example.org', privateKey };
const TOKEN_ANSWER = { status: 200, body: { access_token: 'access-token', expires_in: 3600 } };
const SENT_ANSWER = { status: 200, body: { name: 'projects/demo/messages/1' } };

/** Mocks the OAuth and FCM endpoints on loopback. A null answer leaves the request open. */
async function startMock({ sendAnswer = SENT_ANSWER, tokenAnswer = TOKEN_ANSWER, timeoutMs } = {}) {
  const tokenRequests = [];
  const sendRequests = [];
  const { port, certificate } = await startTlsServer(async (request, response) => {
    const url = `https://${request.authority ?? request.headers.host}${request.url}`;
    const isTokenRequest = url === 'https://oauth2.googleapis.com/token';
    const received = {
      url,
      stream: request.stream,
      headers: request.headers,
      body: await text(request),
    };
    (isTokenRequest ? tokenRequests : sendRequests).push(received);
    const answer = isTokenRequest ? tokenAnswer : sendAnswer;
    if (!answer) return;
    response.writeHead(answer.status, { 'Content-Type': 'application/json', ...answer.headers });
    response.end(JSON.stringify(answer.body));
  });
  const createConnection = (ALPNProtocols) =>
    connect({ host: '127.0.0.1', port, ca: certificate, ALPNProtocols });
  const sender = createFcmSender(CREDENTIALS, {
    oauthAgent: Object.assign(new Agent(), {
      createConnection: () => createConnection(['http/1.1']),
    }),
    sessionOptions: { createConnection: () => createConnection(['h2']) },
    timeoutMs,
  });
  onTestFinished(() => sender.close());
  const sendMessage = () =>
    sender.send('device', 'Kaminbrand – Gols', 'Gols', { incidentId: 'a1' });
  return { sendMessage, tokenRequests, sendRequests };
}

function createErrorAnswer(status, errorCode, headers) {
  const details = [{ '@type': 'BadRequest' }, { '@type': 'FcmError', errorCode }];
  return { status, headers, body: errorCode && { error: { code: status, details } } };
}

test('posts the message with the access token to the project', async () => {
  const { sendMessage, sendRequests } = await startMock();

  expect(await sendMessage()).toEqual({ outcome: 'sent' });
  expect(sendRequests).toMatchObject([
    {
      url: 'https://fcm.googleapis.com:443/v1/projects/demo/messages:send',
      headers: { authorization: 'Bearer access-token', 'content-type': 'application/json' },
    },
  ]);
});

test('the payload is a tagged notification that expires after an hour', async () => {
  const { sendMessage, sendRequests } = await startMock();

  await sendMessage();

  expect(JSON.parse(sendRequests[0].body)).toEqual({
    message: {
      token: 'device',
      notification: { title: 'Kaminbrand – Gols', body: 'Gols' },
      data: { incidentId: 'a1', tag: 'a1' },
      android: {
        priority: 'high',
        ttl: '3600s',
        notification: { channel_id: 'incidents', tag: 'a1' },
      },
    },
  });
});

test('the OAuth assertion is signed by the service account for the messaging scope', async () => {
  const { sendMessage, tokenRequests } = await startMock();

  await sendMessage();

  const assertion = new URLSearchParams(tokenRequests[0].body).get('assertion');
  expect(decodeSignedJwt(assertion, publicKey).claims).toMatchObject({
    iss: 'push@example.org',
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('concurrent and later sends share one access token', async () => {
  const { sendMessage, tokenRequests } = await startMock();

  await Promise.all([sendMessage(), sendMessage()]);
  await sendMessage();

  expect(tokenRequests).toHaveLength(1);
});

test.each([
  [404, 'UNREGISTERED', { outcome: 'invalid_token' }],
  [404, undefined, { outcome: 'permanent' }],
  [400, 'INVALID_ARGUMENT', { outcome: 'permanent' }],
  [401, 'THIRD_PARTY_AUTH_ERROR', { outcome: 'permanent' }],
  [403, 'SENDER_ID_MISMATCH', { outcome: 'permanent', reason: 'HTTP 403 SENDER_ID_MISMATCH' }],
  [429, 'QUOTA_EXCEEDED', { outcome: 'retryable', minDelayMs: 60_000 }],
  [500, 'INTERNAL', { outcome: 'retryable' }],
  [503, undefined, { outcome: 'retryable' }],
])('status %i with %s gives %o', async (status, errorCode, expected) => {
  const { sendMessage } = await startMock({ sendAnswer: createErrorAnswer(status, errorCode) });

  expect(await sendMessage()).toMatchObject(expected);
});

test('Retry-After sets the minimum delay', async () => {
  const sendAnswer = createErrorAnswer(429, 'QUOTA_EXCEEDED', { 'Retry-After': '120' });
  const { sendMessage } = await startMock({ sendAnswer });

  expect(await sendMessage()).toMatchObject({ outcome: 'retryable', minDelayMs: 120_000 });
});

test.each([
  [400, 'permanent'],
  [503, 'retryable'],
])('OAuth status %i is %s', async (status, outcome) => {
  const { sendMessage } = await startMock({ tokenAnswer: { status, body: { error: 'refused' } } });

  expect(await sendMessage()).toMatchObject({ outcome, reason: `OAuth HTTP ${status}` });
});

test.each(['sendAnswer', 'tokenAnswer'])('a missing %s rejects after the timeout', async (name) => {
  const { sendMessage } = await startMock({ [name]: null, timeoutMs: 200 });

  await expect(sendMessage()).rejects.toThrow(/no response|abort/i);
});

test('a lost connection rejects its request and is replaced for later ones', async () => {
  const { sendMessage, sendRequests } = await startMock({ sendAnswer: null });

  // More requests than the client has connections.
  for (let requestCount = 1; requestCount <= 7; requestCount++) {
    const result = sendMessage();
    await expect.poll(() => sendRequests.length).toBe(requestCount);
    sendRequests.at(-1).stream.session.destroy();
    await expect(result).rejects.toThrow();
  }
});
