import express, { type Express, type RequestHandler } from 'express';
import { addDepartmentRoutes } from '../departments/routes.js';
import { addHealthRoute } from '../health/routes.js';
import { addIncidentRoutes } from '../incidents/routes.js';
import { addConfigRoute } from '../operator/routes.js';
import { addStateRoutes } from '../states/routes.js';
import { addSubscriptionRoutes } from '../subscriptions/routes.js';
import { addAppLinkRoutes } from '../web/appLinks.js';
import { addWebRoutes } from '../web/routes.js';
import { createErrorHandler } from './errorHandler.js';
import { createOpenApiDocument, ROUTE_DEFINITIONS } from './openApi.js';
import { PreparedBody } from './preparedBody.js';
import { ProblemError } from './problem.js';
import type { RouteContext } from './routeContext.js';
import { addBaseSecurityHeaders, createPageSecurityHeaders } from './securityHeaders.js';
import { rejectUnsupportedMethods } from './unsupportedMethods.js';

/** `middleware` runs before every route. */
export function createApp(context: RouteContext, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', context.config.trustProxy);
  for (const handler of middleware) app.use(handler);

  // The state routes take nearly all requests. They set the security headers themselves, which is
  // faster than a middleware.
  addStateRoutes(app, context);
  addBaseSecurityHeaders(app, context.config.publicUrl);

  addIncidentRoutes(app, context);
  addDepartmentRoutes(app, context);
  addSubscriptionRoutes(app, context);
  addConfigRoute(app, context);
  addHealthRoute(app, context);
  const openApiDocument = PreparedBody.fromJson(createOpenApiDocument());
  app.get('/openapi.json', (request, response) => openApiDocument.send(request, response));
  rejectUnsupportedMethods(app, ROUTE_DEFINITIONS);
  addAppLinkRoutes(app, context.config.appLinks);

  app.use(createPageSecurityHeaders(context.config.publicUrl));
  addWebRoutes(app, context);

  app.use(() => {
    throw new ProblemError(404, 'No route or file matches this method and path.');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
