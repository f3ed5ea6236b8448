import type { IRouter } from 'express';
import { addRoute } from '../http/addRoute.js';
import { ProblemError } from '../http/problem.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import type { RouteContext } from '../http/routeContext.js';
import { listDepartmentIncidents } from '../incidents/queries.js';
import { findDepartment, searchDepartments } from './queries.js';
import { getDepartmentIncidentsRoute, searchDepartmentsRoute } from './schemas.js';

export function addDepartmentRoutes(router: IRouter, { config, database }: RouteContext): void {
  addRoute(router, searchDepartmentsRoute, ({ query }) => searchDepartments(database, query.q), {
    middleware: [createRateLimiter(config.rateLimitPerMinute)],
  });

  addRoute(router, getDepartmentIncidentsRoute, async ({ params }) => {
    const department = await findDepartment(database, params.id);
    if (!department) throw new ProblemError(404, 'id: The department is unknown');
    return { department, incidents: await listDepartmentIncidents(database, department.id) };
  });
}
