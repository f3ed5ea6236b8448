import type { IRouter } from 'express';
import { addRoute, type RouteResponse } from '../http/addRoute.js';
import { ResponseCache } from '../http/responseCache.js';
import type { RouteContext } from '../http/routeContext.js';
import { getBaseSecurityHeaders } from '../http/securityHeaders.js';
import { countActiveIncidents, listActiveIncidents } from '../incidents/queries.js';
import { getStateIncidentsRoute } from '../incidents/schemas.js';
import { getStatesRoute } from './schemas.js';
import { loadSourceOverviews } from './sourceStatus.js';
import { STATE_CODES, STATES } from './states.js';

/** Both routes read the source status first, so `lastOkAt` is never newer than the incidents. */
export function addStateRoutes(router: IRouter, { config, database }: RouteContext): void {
  const headers = getBaseSecurityHeaders(config.publicUrl);

  const incidentsCache = new ResponseCache<RouteResponse<typeof getStateIncidentsRoute>>();
  addRoute(
    router,
    getStateIncidentsRoute,
    ({ params: { code } }) =>
      incidentsCache.getBody(code, async () => {
        const sources = await loadSourceOverviews(database, config.sourceUrls);
        const incidents = await listActiveIncidents(database, code);
        return { stateCode: code, ...sources[code].status, incidents };
      }),
    { headers },
  );

  const statesCache = new ResponseCache<RouteResponse<typeof getStatesRoute>>();
  addRoute(
    router,
    getStatesRoute,
    () =>
      statesCache.getBody('all', async () => {
        const sources = await loadSourceOverviews(database, config.sourceUrls);
        const activeCounts = await countActiveIncidents(database);
        const states = STATE_CODES.map((code) => ({
          code,
          ...STATES[code],
          ...sources[code].status,
          activeIncidentCount: activeCounts.get(code) ?? 0,
        }));
        return { states };
      }),
    { headers },
  );
}
