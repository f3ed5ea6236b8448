import express from 'express';
import { createErrorHandler } from '../../src/http/errorHandler.js';
import { startHttpServer } from '../../src/http/httpServer.js';
import { ProblemError } from '../../src/http/problem.js';
import { createLogger } from '../../src/logging/logger.js';
import { mapStateCodes, STATE_CODES, type StateCode } from '../../src/states/states.js';
import { createCommandRouter } from './commandRouter.js';
import { createFeedRouter, FEED_PATH } from './feedRouter.js';
import { SimulatedSource } from './simulatedSource.js';

const LISTEN_ADDRESS = '127.0.0.1';

export interface SimulatorOptions {
  /** 0 selects a free port. */
  port: number;
  /** If false, the feeds list only the incidents that commands add. */
  hasBackgroundActivity: boolean;
}

export interface Simulator {
  /** Commands are POST requests to `${url}/commands/<name>`. */
  url: string;
  sourceUrls: Record<StateCode, string>;
  close: () => Promise<void>;
}

/** Serves all six sources on loopback, in their own wire formats. */
export async function startSimulator(options: SimulatorOptions): Promise<Simulator> {
  const sources = mapStateCodes(
    (stateCode) => new SimulatedSource(stateCode, options.hasBackgroundActivity),
  );
  const app = express();
  for (const stateCode of STATE_CODES) {
    app.use(`/sources/${stateCode}`, createFeedRouter(sources[stateCode]));
  }
  app.use('/commands', createCommandRouter(sources));
  app.use(() => {
    throw new ProblemError(404, 'The path is no feed or command of the simulator.');
  });
  app.use(createErrorHandler(createLogger('error')));

  const { port, close } = await startHttpServer(app, options.port, LISTEN_ADDRESS);
  const url = `http://${LISTEN_ADDRESS}:${port}`;
  const sourceUrls = mapStateCodes((stateCode) => `${url}/sources/${stateCode}${FEED_PATH}`);
  return { url, sourceUrls, close };
}
