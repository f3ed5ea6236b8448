import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createRecordingLogger } from '../support/recordingLogger.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();

test('a query error is logged without the parameter that PostgreSQL quotes', async () => {
  const { logger, logEntries } = createRecordingLogger();

  await database
    .execute(sql`select ${'secret-text'}::integer`)
    .catch((error) => logger.error({ error }));

  expect(logEntries).toMatchObject([{ error: { type: 'DatabaseError', code: '22P02' } }]);
  expect(JSON.stringify(logEntries)).not.toContain('secret-text');
});

test('an unexpected error reveals the token and the client address in neither log nor response', async () => {
  const { logger, logEntries } = createRecordingLogger();
  const api = await startTestApi(database, {}, { logger });
  await database.execute(sql`alter table subscriptions add check (false)`);

  const { body } = await api
    .put('/subscription')
    .send({ pushToken: 'fcm:secret', departmentIds: [] });

  expect(body).toEqual({
    title: 'Internal Server Error',
    status: 500,
    detail: 'An unexpected error occurred.',
  });
  expect(logEntries.at(-1)).toMatchObject({ level: 'error', msg: 'Request failed' });
  expect(JSON.stringify(logEntries)).not.toMatch(/fcm:secret|127\.0\.0\.1/);
});

test('a failed search is logged without its text', async () => {
  const { logger, logEntries } = createRecordingLogger();
  const api = await startTestApi(database, {}, { logger });
  await database.execute(sql`alter table departments drop column search_name`);

  await api.get('/departments?q=secret');

  expect(logEntries.at(-1)).toMatchObject({ msg: 'Request failed' });
  expect(JSON.stringify(logEntries)).not.toContain('secret');
});
