import { createRequire } from 'node:module';
import type * as AppStates from '@/constants/states';
import type { StateList } from '@/services/api';
import { expect, test } from '../support/productionTest';

// Node treats the app's files as CommonJS.
const { STATE_CODES, STATES }: typeof AppStates = createRequire(import.meta.url)(
  '../../src/constants/states.ts',
);

test('the states bundled in the app equal those of the API', async ({ backend }) => {
  const bundledStates = STATE_CODES.map((code) => {
    const { alertsSupported, sourceName, sourceUrl } = STATES[code];
    return { code, alertsSupported, sourceName, sourceUrl };
  });

  const { states } = await backend.fetchJson<StateList>('/states');

  expect(states).toMatchObject(bundledStates);
});
