import { describe, expect, test } from 'vitest';
import { setUpFrozenClock } from '../support/clock.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { BUNDLE_PATH, writeWebExport } from '../support/webExport.js';

const { database } = await setUpTestDatabase();
setUpFrozenClock();

describe('security headers', () => {
  test.each([
    ['/', 'self'],
    [BUNDLE_PATH, 'self'],
    ['/unknown', 'self'],
    ['/states/B/incidents', 'none'],
    ['/states/XX/incidents', 'none'],
    ['/config', 'none'],
  ])("%s has default-src '%s', nosniff and no cookie", async (path, defaultSource) => {
    const api = await startTestApi(database, { WEB_DIRECTORY: writeWebExport() });

    const { headers } = await api.get(path);

    expect(headers['content-security-policy']).toMatch(
      new RegExp(`^default-src '${defaultSource}';.*frame-ancestors 'none'$`),
    );
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers).not.toHaveProperty('set-cookie');
  });

  test('a plain HTTP origin is not forced to HTTPS', async () => {
    const environment = { WEB_DIRECTORY: writeWebExport(), PUBLIC_URL: 'http://localhost:3000' };
    const api = await startTestApi(database, environment);

    const { headers } = await api.get('/');

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers).not.toHaveProperty('strict-transport-security');
  });

  test('an HTTPS origin has strict transport security', async () => {
    const api = await startTestApi(database, { PUBLIC_URL: 'https://example.org' });

    expect((await api.get('/states')).headers).toHaveProperty('strict-transport-security');
  });
});

describe('with a rate limit of one request a minute', () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1' };

  test.each([
    ['get', '/departments?q=Gols'],
    ['put', '/subscription'],
    ['delete', '/subscription'],
  ])('the second %s %s is a 429 with Retry-After', async (method, path) => {
    const api = await startTestApi(database, environment);
    await api[method](path);

    expect(await api[method](path)).toMatchObject({
      status: 429,
      type: 'application/problem+json',
      headers: { 'retry-after': '60' },
    });
  });

  test.each(['/states', '/states/B/incidents'])('%s is not limited', async (path) => {
    const api = await startTestApi(database, environment);
    await api.get(path);

    expect((await api.get(path)).status).toBe(200);
  });

  test('searches do not use up the limit of subscription writes', async () => {
    const api = await startTestApi(database, environment);
    await api.get('/departments?q=Gols');

    expect((await api.delete('/subscription').send({ pushToken: 'fcm:a' })).status).toBe(204);
  });

  test.each([
    ['', 429],
    ['1', 200],
    ['loopback', 200],
  ])('TRUST_PROXY="%s" gives a second forwarded address %i', async (value, expectedStatus) => {
    const api = await startTestApi(database, { ...environment, TRUST_PROXY: value });
    await api.get('/departments?q=Gols').set('X-Forwarded-For', '192.0.2.1');

    const { status } = await api.get('/departments?q=Gols').set('X-Forwarded-For', '192.0.2.2');

    expect(status).toBe(expectedStatus);
  });
});
