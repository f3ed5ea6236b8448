import type { IRouter } from 'express';
import { ProblemError } from './problem.js';
import { convertToExpressPath, type RouteDefinition } from './routeDefinition.js';

/** Answers 405 on the paths of `definitions`. Their own routes must be added first. */
export function rejectUnsupportedMethods(router: IRouter, definitions: RouteDefinition[]): void {
  for (const path of new Set(definitions.map((definition) => definition.path))) {
    const allowedMethods = definitions
      .filter((definition) => definition.path === path)
      .flatMap(({ method }) => (method === 'get' ? ['GET', 'HEAD'] : method.toUpperCase()))
      .join(', ');
    router.all(convertToExpressPath(path), (_request, response) => {
      response.setHeader('Allow', allowedMethods);
      throw new ProblemError(405, `The method must be one of ${allowedMethods}.`);
    });
  }
}
