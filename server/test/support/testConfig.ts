import { loadConfig } from '../../src/config/config.js';
import { STATE_CODES } from '../../src/states/states.js';

/** A source URL for tests that never start a poller. */
export const UNUSED_SOURCE_URL = 'http://127.0.0.1:0/unused';

/** Listens on a free loopback port and contacts no source. */
export const ISOLATED_ENVIRONMENT = {
  PORT: '0',
  LISTEN_ADDRESS: '127.0.0.1',
  WEB_DIRECTORY: 'missing-web-directory',
  ...Object.fromEntries(STATE_CODES.map((stateCode) => [`SOURCE_${stateCode}_URL`, 'off'])),
};

export function createTestConfig(environment = {}) {
  return loadConfig({ ...ISOLATED_ENVIRONMENT, ...environment });
}
