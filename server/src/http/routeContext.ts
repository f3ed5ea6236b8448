import type { Logger } from 'pino';
import type { Config } from '../config/config.js';
import type { Database } from '../db/database.js';
import type { PushProvider } from '../subscriptions/schemas.js';

export interface RouteContext {
  config: Config;
  database: Database;
  logger: Logger;
  /** The providers for which this server has a sender. */
  pushProviders: PushProvider[];
}
