import { setTimeout } from 'node:timers/promises';
import express, { type Router } from 'express';
import { createDetailToken, renderDetail } from './formats/lowerAustria.js';
import { WIRE_FORMATS } from './formats/wireFormats.js';
import type { SimulatedSource } from './simulatedSource.js';

export const FEED_PATH = '/feed';

const MAINTENANCE_PAGE = '<!doctype html><title>Wartungsarbeiten</title>';

/** Serves one source in its wire format, subject to its delay and failure mode. */
export function createFeedRouter(source: SimulatedSource): Router {
  const router = express.Router();

  router.use(async (_request, response, next) => {
    await setTimeout(source.delayMs, undefined, { ref: false });
    if (source.failureMode === 'status') response.sendStatus(503);
    else if (source.failureMode === 'html') response.send(MAINTENANCE_PAGE);
    else next();
  });

  router.get(FEED_PATH, (_request, response) => {
    const now = new Date();
    const body = WIRE_FORMATS[source.stateCode].renderFeed(source.listIncidents(now), now);
    response.type('json').send(body);
  });

  if (source.stateCode === 'NO') {
    router.get('/getEinsatzData.ashx', (request, response) => {
      const incident = source
        .listIncidents(new Date())
        .find((candidate) => createDetailToken(candidate) === request.query.id);
      if (incident) response.type('json').send(renderDetail(incident));
      else response.sendStatus(404);
    });
  }

  return router;
}
