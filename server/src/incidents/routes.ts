import type { IRouter } from 'express';
import { addRoute, type RouteResponse } from '../http/addRoute.js';
import { ProblemError } from '../http/problem.js';
import { ResponseCache } from '../http/responseCache.js';
import type { RouteContext } from '../http/routeContext.js';
import { loadSourceOverviews } from '../states/sourceStatus.js';
import { listIncidentsById, listIncidentsOfDay } from './queries.js';
import { listRecordingGapsOfDay } from './recordingGaps.js';
import { getHistoryRoute, getIncidentRoute } from './schemas.js';

export function addIncidentRoutes(router: IRouter, { config, database }: RouteContext): void {
  addRoute(router, getIncidentRoute, async ({ params }) => {
    const [incident] = await listIncidentsById(database, [params.id]);
    if (!incident) throw new ProblemError(404, 'id: The incident is unknown or older than 30 days');
    return incident;
  });

  const historyCache = new ResponseCache<RouteResponse<typeof getHistoryRoute>>();
  addRoute(router, getHistoryRoute, ({ query }) =>
    historyCache.getBody(`${query.state} ${query.date}`, async () => {
      const [sources, recordingGaps, incidents] = await Promise.all([
        loadSourceOverviews(database, config.sourceUrls),
        listRecordingGapsOfDay(database, query.state, query.date),
        listIncidentsOfDay(database, query.state, query.date),
      ]);
      const recordedSince = sources[query.state].stored?.firstOkAt?.toISOString() ?? null;
      return { recordedSince, recordingGaps, incidents };
    }),
  );
}
