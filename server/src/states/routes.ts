import type { IRouter } from 'express';
import { addRoute } from '../http/addRoute.js';
import { cacheResponse } from '../http/cacheResponse.js';
import type { RouteContext } from '../http/routeContext.js';
import { countActiveIncidents, listActiveIncidents } from '../incidents/queries.js';
import { getStateIncidentsRoute } from '../incidents/schemas.js';
import { getStatesRoute } from './schemas.js';
import { loadSourceOverviews } from './sourceStatus.js';
import { mapStateCodes, STATE_CODES, STATES } from './states.js';

/** Both routes read the source status first, so `lastOkAt` is never newer than the incidents. */
export function addStateRoutes(router: IRouter, { config, database }: RouteContext): void {
  const getIncidentsByState = mapStateCodes((stateCode) =>
    cacheResponse(async () => {
      const sources = await loadSourceOverviews(database, config.sourceUrls);
      const incidents = await listActiveIncidents(database, stateCode);
      return { stateCode, ...sources[stateCode].status, incidents };
    }),
  );
  addRoute(router, getStateIncidentsRoute, ({ params }) => getIncidentsByState[params.code]());

  const getStates = cacheResponse(async () => {
    const sources = await loadSourceOverviews(database, config.sourceUrls);
    const activeCounts = await countActiveIncidents(database);
    const states = STATE_CODES.map((code) => ({
      code,
      ...STATES[code],
      ...sources[code].status,
      activeIncidentCount: activeCounts.get(code) ?? 0,
    }));
    return { states };
  });
  addRoute(router, getStatesRoute, getStates);
}
