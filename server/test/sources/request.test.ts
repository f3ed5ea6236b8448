import { gzipSync } from 'node:zlib';
import express from 'express';
import { expect, test } from 'vitest';
import { requestSource } from '../../src/sources/request.js';
import { SourceError } from '../../src/sources/sourceError.js';
import { startLoopbackServer } from '../support/loopbackServer.js';

const LAST_MODIFIED = 'Tue, 03 Feb 2026 08:15:00 GMT';
const OVERSIZED_BODY = Buffer.alloc(10 * 1024 * 1024 + 1, ' ');

test('a text/plain body is decoded as UTF-8 without its byte order mark', async () => {
  const url = await startLoopbackServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/plain' }).end('\ufeff"Ölspur"');
  });

  expect(await requestSource(url)).toMatchObject({ kind: 'body', body: '"Ölspur"' });
});

test('a request identifies the application and accepts JSON', async () => {
  const url = await startLoopbackServer((request, response) => {
    response.end(JSON.stringify(request.headers));
  });

  const headers = JSON.parse((await requestSource(url)).body);

  expect(headers.accept).toBe('application/json');
  expect(headers['user-agent']).toMatch(/^Einsatzblick\//);
});

test.each([
  ['ETag', '"revision-1"'],
  ['Last-Modified', LAST_MODIFIED],
])('an unchanged %s gives notModified', async (header, value) => {
  const app = express().disable('etag');
  app.get('/', (_request, response) => response.set(header, value).send('{}'));
  const url = await startLoopbackServer(app);
  const { validators } = await requestSource(url);

  expect(await requestSource(url, { validators })).toEqual({ kind: 'notModified' });
});

test.each([204, 304, 403, 500])('status %i fails without the response text', async (status) => {
  const url = await startLoopbackServer((_request, response) =>
    response.writeHead(status).end('text'),
  );

  await expect(requestSource(url)).rejects.toEqual(
    new SourceError(`Response has HTTP status ${status}`),
  );
});

test('the timeout covers a body that never ends', async () => {
  const url = await startLoopbackServer((_request, response) => response.write('{'));

  await expect(requestSource(url, { timeoutMs: 100 })).rejects.toEqual(
    new SourceError('Request timed out after 100 ms'),
  );
});

test('an oversized body fails before it ends', async () => {
  const url = await startLoopbackServer((_request, response) => response.write(OVERSIZED_BODY));

  await expect(requestSource(url)).rejects.toEqual(new SourceError('Content exceeds 10 MB'));
});

test('the size limit applies to the decompressed body', async () => {
  const url = await startLoopbackServer((_request, response) => {
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(OVERSIZED_BODY));
  });

  await expect(requestSource(url)).rejects.toEqual(new SourceError('Content exceeds 10 MB'));
});

test('the signal aborts a running request', async () => {
  const controller = new AbortController();
  const url = await startLoopbackServer(() => controller.abort());

  await expect(requestSource(url, { signal: controller.signal })).rejects.toEqual(
    new SourceError('Request was aborted'),
  );
});

test('a network error names its code and not the URL', async () => {
  const url = await startLoopbackServer((request) => request.socket.destroy());

  await expect(requestSource(`${url}/secret-token/data`)).rejects.toEqual(
    new SourceError('Request failed: UND_ERR_SOCKET'),
  );
});

test('a URL that fetch rejects does not appear in the error', async () => {
  const origin = await startLoopbackServer((_request, response) => response.end('{}'));

  await expect(requestSource(origin.replace('//', '//user:secret-token@'))).rejects.toEqual(
    new SourceError('Request failed: network error'),
  );
});
