import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { getDepartmentIncidentsRoute, searchDepartmentsRoute } from '../departments/schemas.js';
import { getHealthRoute } from '../health/schemas.js';
import { getHistoryRoute, getIncidentRoute, getStateIncidentsRoute } from '../incidents/schemas.js';
import { getConfigRoute } from '../operator/schemas.js';
import { getStatesRoute } from '../states/schemas.js';
import { deleteSubscriptionRoute, putSubscriptionRoute } from '../subscriptions/schemas.js';
import { problemSchema } from './problem.js';
import type { RouteDefinition } from './routeDefinition.js';

export const ROUTE_DEFINITIONS: RouteDefinition[] = [
  getStatesRoute,
  getStateIncidentsRoute,
  getIncidentRoute,
  getHistoryRoute,
  searchDepartmentsRoute,
  getDepartmentIncidentsRoute,
  putSubscriptionRoute,
  deleteSubscriptionRoute,
  getConfigRoute,
  getHealthRoute,
];

const INVALID_PATH = { 400: 'The path has an invalid percent-encoding.' };

function describeResponses({
  params,
  response,
  errors,
}: RouteDefinition): RouteConfig['responses'] {
  const responses: RouteConfig['responses'] = response
    ? {
        200: { description: 'OK', content: { 'application/json': { schema: response } } },
        304: { description: 'The `ETag` in `If-None-Match` is current.' },
      }
    : { 204: { description: 'No content' } };
  for (const [status, description] of Object.entries({ ...(params && INVALID_PATH), ...errors })) {
    responses[status] = {
      description,
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

function describeRoute(definition: RouteDefinition): RouteConfig {
  const { operationId, summary, method, path, params, query, body } = definition;
  return {
    operationId,
    summary,
    method,
    path,
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: describeResponses(definition),
  };
}

export function createOpenApiDocument(): object {
  const generator = new OpenApiGeneratorV31(
    ROUTE_DEFINITIONS.map((definition) => ({ type: 'route', route: describeRoute(definition) })),
  );
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Einsatzblick API',
      version: '1.0.0',
      description:
        'Publicly reported fire brigade incidents in Austria. Unofficial: data may be delayed, incomplete or inaccurate.',
    },
  });
}
