import { expect, test } from 'vitest';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

async function getAssociationFile(path, environment) {
  const api = await startTestApi(database, environment);
  return (
    await api
      .get(path)
      .expect(200)
      .expect('Content-Type', /^application\/json/)
  ).body;
}

test('the Apple file links the three shared paths to the app', async () => {
  const { applinks } = await getAssociationFile(APPLE_PATH, { APPLE_TEAM_ID: 'TEAM123456' });

  expect(applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.at.einsatzblick.app'],
      components: [{ '/': '/incident/*' }, { '/': '/state/*' }, { '/': '/department/*' }],
    },
  ]);
});

test('the Android file lists the package and every fingerprint', async () => {
  const fingerprints = ['AB', '12'].map((byte) => Array(32).fill(byte).join(':'));
  const environment = { ANDROID_CERT_FINGERPRINTS: fingerprints.join(', ').toLowerCase() };

  expect(await getAssociationFile(ANDROID_PATH, environment)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'at.einsatzblick.app',
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ]);
});

test.each([APPLE_PATH, ANDROID_PATH])('%s is a 404 until it is configured', async (path) => {
  const api = await startTestApi(database);

  expect((await api.get(path)).status).toBe(404);
});
