import type { IRouter } from 'express';
import { addRoute, type RouteResponse } from '../http/addRoute.js';
import type { RouteContext } from '../http/routeContext.js';
import { countPendingNotifications } from '../push/outboxStore.js';
import { loadSourceOverviews } from '../states/sourceStatus.js';
import { STATE_CODES } from '../states/states.js';
import { getHealthRoute } from './schemas.js';

export function addHealthRoute(router: IRouter, { config, database }: RouteContext): void {
  addRoute(router, getHealthRoute, async (): Promise<RouteResponse<typeof getHealthRoute>> => {
    const [overviews, outboxDepth] = await Promise.all([
      loadSourceOverviews(database, config.sourceUrls),
      countPendingNotifications(database),
    ]);
    const sources = STATE_CODES.map((stateCode) => {
      const { status, stored } = overviews[stateCode];
      return {
        stateCode,
        ...status,
        lastError: stored?.lastError ?? null,
        lastErrorAt: stored?.lastErrorAt?.toISOString() ?? null,
        skippedRowCount: stored?.skippedRowCount ?? 0,
      };
    });
    const isDegraded = sources.some((source) => source.sourceConfigured && !source.sourceOk);
    return { status: isDegraded ? 'degraded' : 'ok', sources, outboxDepth };
  });
}
