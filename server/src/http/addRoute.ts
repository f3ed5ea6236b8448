import express, { type IRouter, type RequestHandler } from 'express';
import type { z } from 'zod';
import { parseInput } from './parseInput.js';
import { PreparedBody } from './preparedBody.js';
import { convertToExpressPath, type RouteDefinition } from './routeDefinition.js';

export const MAX_BODY_KILOBYTES = 16;

type RouteInput<Definition extends RouteDefinition> = {
  [Part in 'params' | 'query' | 'body']: z.output<Definition[Part]>;
};

export type RouteResponse<Definition extends RouteDefinition> = z.output<Definition['response']>;

type RouteResult<Definition extends RouteDefinition> = Definition['response'] extends z.ZodType
  ? RouteResponse<Definition> | PreparedBody<RouteResponse<Definition>>
  : void;

type RouteHandler<Definition extends RouteDefinition> = (
  input: RouteInput<Definition>,
) => RouteResult<Definition> | Promise<RouteResult<Definition>>;

interface RouteOptions {
  middleware?: RequestHandler[];
  /** Added to the 200 and 304 responses. */
  headers?: Record<string, string>;
}

const parseJsonBody = express.json({ limit: `${MAX_BODY_KILOBYTES}kb` });

/** Registers `handleRequest` behind `middleware` and the validation that `definition` declares. */
export function addRoute<Definition extends RouteDefinition>(
  router: IRouter,
  definition: Definition,
  handleRequest: RouteHandler<Definition>,
  { middleware = [], headers }: RouteOptions = {},
): void {
  const { method, path, params, query, body, cacheControl = 'no-cache' } = definition;
  const handlers = body ? [...middleware, parseJsonBody] : middleware;
  const responseHeaders = { ...headers, 'Cache-Control': cacheControl };
  router[method](convertToExpressPath(path), ...handlers, async (request, response) => {
    const input = {
      // An invalid path parameter identifies no resource.
      params: params && parseInput(params, request.params, 404),
      query: query && parseInput(query, request.query, 400),
      body: body && parseInput(body, request.body, 400),
    };
    const result: unknown = await handleRequest(input as RouteInput<Definition>);
    if (!definition.response) {
      response.status(204).end();
      return;
    }
    const preparedBody = result instanceof PreparedBody ? result : PreparedBody.fromJson(result);
    await preparedBody.send(request, response, responseHeaders);
  });
}
