import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { loadConfig } from '../../src/config/config.js';
import { PROJECT_DIRECTORY } from '../../src/config/environment.js';
import { generateApnsKeyPair, generateServiceAccountKeyPair } from '../support/keys.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';

test('an empty environment gives the defaults', () => {
  expect(loadConfig({})).toMatchObject({
    port: 3000,
    publicUrl: 'http://localhost:3000',
    pollIntervalMs: 60_000,
    webDirectory: path.join(PROJECT_DIRECTORY, 'dist'),
    trustProxy: 0,
    imprint: null,
    fcm: null,
    apns: null,
  });
});

test('an unedited copy of .env.example gives the defaults', () => {
  const example = parseEnv(readFileSync(path.join(PROJECT_DIRECTORY, '.env.example'), 'utf8'));

  expect(loadConfig(example)).toEqual(loadConfig({}));
});

test('only Tyrol and Vorarlberg have no default source', () => {
  const entries = Object.entries(loadConfig({}).sourceUrls);

  expect(entries.filter(([, url]) => url === null).map(([code]) => code)).toEqual(['T', 'V']);
});

test.each(['off', ' OFF '])('the value "%s" disconnects a source', (value) => {
  expect(loadConfig({ SOURCE_OO_URL: value }).sourceUrls.OO).toBeNull();
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(loadConfig({ PUBLIC_URL: 'https://example.org/' }).publicUrl).toBe('https://example.org');
});

test.each([
  ['2', 2],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY accepts "%s"', (value, expected) => {
  expect(loadConfig({ TRUST_PROXY: value }).trustProxy).toEqual(expected);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/einsatzblick'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['LISTEN_ADDRESS', 'everywhere'],
  ['PUBLIC_URL', 'example.org'],
  ['PUBLIC_URL', 'https://example.org/app'],
  ['POLL_INTERVAL_MS', '0'],
  ['POLL_INTERVAL_MS', '60s'],
  ['SOURCE_T_URL', 'ftp://example.org/feed'],
  ['LOG_LEVEL', 'loud'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['RATE_LIMIT_PER_MINUTE', '-1'],
  ['IMPRINT_EMAIL', 'nobody'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ['FCM_SERVICE_ACCOUNT_FILE', 'missing.json'],
  ['FCM_SERVICE_ACCOUNT_FILE', 'package.json'],
  ['APNS_KEY_FILE', 'package.json'],
])('%s=%s is rejected with the name of the variable', (name, value) => {
  expect(() => loadConfig({ [name]: value })).toThrow(`Invalid configuration: ${name} must`);
});

test('the error for an invalid URL does not quote it', () => {
  expect(() => loadConfig({ SOURCE_T_URL: 'secret-token' })).toThrow(
    /^Invalid configuration: SOURCE_T_URL must be an http\(s\) URL or "off"\.$/,
  );
});

test.each([
  [{ IMPRINT_NAME: 'Beispielverein' }, 'IMPRINT_ADDRESS'],
  [{ APNS_KEY_ID: 'KEY1234567' }, 'APNS_KEY_FILE'],
])('the incomplete group %o names %s', (environment, missingName) => {
  expect(() => loadConfig(environment)).toThrow(`${missingName} must be set as well`);
});

test('FCM credentials are read from the service account file', () => {
  const { privateKey } = generateServiceAccountKeyPair();
  const account = { project_id: 'demo', client_email: 'push@example.org', private_key: privateKey };
  const directory = writeTemporaryFiles({ 'account.json': JSON.stringify(account) });

  const { fcm } = loadConfig({ FCM_SERVICE_ACCOUNT_FILE: path.join(directory, 'account.json') });

  expect(fcm).toEqual({ projectId: 'demo', clientEmail: 'push@example.org', privateKey });
});

test('APNs credentials default to the production host and the bundle id of the app', () => {
  const { privateKey } = generateApnsKeyPair();
  const directory = writeTemporaryFiles({ 'key.p8': privateKey });

  const { apns } = loadConfig({
    APNS_KEY_FILE: path.join(directory, 'key.p8'),
    APNS_KEY_ID: 'KEY1234567',
    APPLE_TEAM_ID: 'TEAM123456',
  });

  expect(apns).toEqual({
    privateKey,
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'at.einsatzblick.app',
    host: 'api.push.apple.com',
  });
});
