import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { IRouter, Request, Response } from 'express';
import type { Database } from '../db/database.js';
import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { ROUTE_DEFINITIONS } from '../http/openApi.js';
import { PreparedBody } from '../http/preparedBody.js';
import type { RouteContext } from '../http/routeContext.js';
import { idSchema } from '../http/routeDefinition.js';
import { listIncidentsById } from '../incidents/queries.js';
import { stateCodeParameterSchema } from '../states/schemas.js';
import {
  createIncidentPreview,
  createStatePreview,
  DEFAULT_PREVIEW,
  type LinkPreview,
} from './linkPreview.js';
import { renderPage } from './renderPage.js';
import { createStaticFileHandler } from './staticFiles.js';

const DEFAULT_PREVIEW_PATHS = [
  '/',
  '/index.html',
  '/department/:id',
  '/archive',
  '/search',
  '/settings',
  '/about',
  '/sources',
  '/privacy',
  '/imprint',
];

/** First path segments below which nothing is a page. */
const RESERVED_SEGMENTS = new Set([
  ...ROUTE_DEFINITIONS.map((definition) => definition.path.split('/')[1]),
  '_expo',
  'assets',
  '.well-known',
]);

function isPageNavigation(request: Request): boolean {
  return (
    request.accepts(['json', 'html']) === 'html' &&
    !RESERVED_SEGMENTS.has(request.path.split('/')[1])
  );
}

async function findIncidentPreview(
  database: Database,
  id: string,
): Promise<LinkPreview | undefined> {
  if (!idSchema.safeParse(id).success) return undefined;
  try {
    const [incident] = await listIncidentsById(database, [id]);
    return incident && createIncidentPreview(incident);
  } catch (error) {
    // The page works without the database: the app shows its saved data.
    if (isDatabaseUnavailable(error)) return undefined;
    throw error;
  }
}

/** Serves the browser version as it is on disk at start. Adds no route if it is not built. */
export function addWebRoutes(router: IRouter, { config, database }: RouteContext): void {
  const templatePath = path.join(config.webDirectory, 'index.html');
  if (!existsSync(templatePath)) return;
  const template = readFileSync(templatePath, 'utf8');

  function sendPage(
    request: Request,
    response: Response,
    preview = DEFAULT_PREVIEW,
  ): Promise<void> {
    const page = renderPage(template, preview, config.publicUrl, request.path);
    return PreparedBody.fromHtml(page).send(request, response.set('Cache-Control', 'no-cache'));
  }

  router.get(DEFAULT_PREVIEW_PATHS, (request, response) => sendPage(request, response));
  router.get('/incident/:id', async (request, response) =>
    sendPage(request, response, await findIncidentPreview(database, request.params.id)),
  );
  router.get('/state/:code', (request, response) => {
    const code = stateCodeParameterSchema.safeParse(request.params.code).data;
    const preview = code && createStatePreview(code, config.sourceUrls[code] !== null);
    return sendPage(request, response, preview);
  });
  router.get('/*path', createStaticFileHandler(config.webDirectory), (request, response, next) =>
    isPageNavigation(request) ? sendPage(request, response.status(404)) : next(),
  );
}
