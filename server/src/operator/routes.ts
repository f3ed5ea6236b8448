import type { IRouter } from 'express';
import { addRoute } from '../http/addRoute.js';
import type { RouteContext } from '../http/routeContext.js';
import { getConfigRoute } from './schemas.js';

export function addConfigRoute(router: IRouter, { config, pushProviders }: RouteContext): void {
  addRoute(router, getConfigRoute, () => ({ imprint: config.imprint, pushProviders }));
}
