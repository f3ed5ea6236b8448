import { setMaxListeners } from 'node:events';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Config } from './config/config.js';
import { type Database, openDatabase, REQUEST_QUERY_TIMEOUT_MS } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createApp } from './http/app.js';
import { startHttpServer } from './http/httpServer.js';
import { MAINTENANCE_INTERVAL_MS, runMaintenance } from './ingest/maintenance.js';
import { SourcePoller } from './ingest/sourcePoller.js';
import { OutboxWorker } from './push/outboxWorker.js';
import type { PushSenders } from './push/pushSender.js';
import { repeatTask } from './scheduling/repeatTask.js';
import { STATE_CODES } from './states/states.js';

export interface ServerOptions {
  config: Config;
  logger: Logger;
  pushSenders: PushSenders;
  /** Runs before every route. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  /** Completes running requests, transactions and sends, then releases every resource. */
  stop: () => Promise<void>;
}

function startBackgroundTasks(
  database: Database,
  { config, logger, pushSenders }: ServerOptions,
  signal: AbortSignal,
): Promise<unknown> {
  // Each task waits on `signal`, which can exceed the default limit of 10 listeners.
  setMaxListeners(0, signal);
  const pollers = STATE_CODES.flatMap((stateCode) => {
    const listUrl = config.sourceUrls[stateCode];
    return listUrl === null ? [] : new SourcePoller(database, stateCode, listUrl, logger);
  });
  return Promise.all([
    ...pollers.map((poller) => poller.runUntilAborted(config.pollIntervalMs, signal)),
    ...[...pushSenders].map(([provider, sender]) =>
      new OutboxWorker(database, provider, sender, logger).runUntilAborted(signal),
    ),
    repeatTask({
      name: 'maintenance',
      runIteration: async () => {
        await runMaintenance(database, config.sourceUrls);
        return MAINTENANCE_INTERVAL_MS;
      },
      errorDelayMs: MAINTENANCE_INTERVAL_MS,
      logger,
      signal,
    }),
  ]);
}

/** Migrates the database, then starts the HTTP server, the pollers and the outbox workers. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { config, logger, pushSenders, middleware } = options;
  await migrateDatabase(config.databaseUrl);
  // With two pools, requests and background tasks never wait for each other's connections.
  const database = openDatabase(config.databaseUrl, logger, REQUEST_QUERY_TIMEOUT_MS);
  const backgroundDatabase = openDatabase(config.databaseUrl, logger);
  const pushProviders = [...pushSenders.keys()];
  const app = createApp({ config, database, logger, pushProviders }, middleware);
  const httpServer = await startHttpServer(app, config.port, config.listenAddress);
  const abortController = new AbortController();
  const backgroundTasks = startBackgroundTasks(backgroundDatabase, options, abortController.signal);

  const connectedSources = STATE_CODES.filter((stateCode) => config.sourceUrls[stateCode]);
  logger.info({ port: httpServer.port, connectedSources, pushProviders }, 'Server started');
  return {
    port: httpServer.port,
    stop: async () => {
      abortController.abort();
      await Promise.all([httpServer.close(), backgroundTasks]);
      for (const sender of pushSenders.values()) await sender.close?.();
      await Promise.all([database.$client.end(), backgroundDatabase.$client.end()]);
      logger.info('Server stopped');
    },
  };
}
