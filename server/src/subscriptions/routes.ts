import type { IRouter } from 'express';
import { addRoute } from '../http/addRoute.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import type { RouteContext } from '../http/routeContext.js';
import { deleteSubscription, upsertSubscription } from './queries.js';
import { deleteSubscriptionRoute, putSubscriptionRoute } from './schemas.js';

export function addSubscriptionRoutes(router: IRouter, { config, database }: RouteContext): void {
  const rateLimiter = createRateLimiter(config.rateLimitPerMinute);
  addRoute(
    router,
    putSubscriptionRoute,
    ({ body }) => upsertSubscription(database, body.pushToken, body.departmentIds),
    { middleware: [rateLimiter] },
  );
  addRoute(
    router,
    deleteSubscriptionRoute,
    ({ body }) => deleteSubscription(database, body.pushToken),
    { middleware: [rateLimiter] },
  );
}
