import { beforeEach, expect, test } from 'vitest';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { BUNDLE_PATH, BUNDLE_SOURCE, writeWebExport } from '../support/webExport.js';

const { database } = await setUpTestDatabase();

const PAGE = { type: 'text/html', text: expect.stringContaining('<div id="root">') };
const NOT_FOUND_PROBLEM = { status: 404, type: 'application/problem+json' };

let api;
beforeEach(async () => {
  api = await startTestApi(database, { WEB_DIRECTORY: writeWebExport() });
});

function navigateTo(path) {
  return api.get(path).set('Accept', 'text/html,application/xhtml+xml,*/*;q=0.8');
}

test.each([
  '/',
  '/state/oo',
  '/incident/0123456789abcdef',
  '/department/b-gols',
  '/archive?state=B',
  '/search',
  '/settings',
  '/about',
  '/sources',
  '/privacy',
  '/imprint',
])('%s is the page', async (path) => {
  expect(await api.get(path)).toMatchObject({ status: 200, ...PAGE });
});

test.each(['/unknown/path', '/impressum.html'])(
  'a navigation to %s is the page with status 404',
  async (path) => {
    expect(await navigateTo(path)).toMatchObject({ status: 404, ...PAGE });
  },
);

test('an unknown path is a problem for a client that does not ask for HTML', async () => {
  expect(await api.get('/unknown/path')).toMatchObject(NOT_FOUND_PROBLEM);
});

test('a missing image is a problem', async () => {
  const response = await api.get('/missing.png').set('Accept', 'image/*,*/*;q=0.8');

  expect(response).toMatchObject(NOT_FOUND_PROBLEM);
});

test.each(['/states/B', '/incidents', '/_expo/static/js/web/missing.js', '/assets'])(
  'a navigation to %s is a problem',
  async (path) => {
    expect(await navigateTo(path)).toMatchObject(NOT_FOUND_PROBLEM);
  },
);

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])('Accept-Encoding "%s" selects the %s bundle', async (acceptEncoding, expectedEncoding) => {
  const { headers, type, text } = await api.get(BUNDLE_PATH).set('Accept-Encoding', acceptEncoding);

  expect([headers['content-encoding'], type, text]).toEqual([
    expectedEncoding,
    'text/javascript',
    BUNDLE_SOURCE,
  ]);
});

test.each([
  [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
  ['/assets/font.0123abcd.ttf', 'public, max-age=31536000, immutable'],
  ['/', 'no-cache'],
  ['/manifest.json', 'no-cache'],
  ['/service-worker.js', 'no-cache'],
])('%s has Cache-Control "%s"', async (path, expected) => {
  expect((await api.get(path)).headers['cache-control']).toBe(expected);
});

test('an unsatisfiable range of a compressed file is a readable problem', async () => {
  const { body } = await api.get(BUNDLE_PATH).set('Range', 'bytes=9000-');

  expect(body).toMatchObject({ status: 416 });
});
