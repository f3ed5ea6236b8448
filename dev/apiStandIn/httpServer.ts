import cors from 'cors';
import express, { type Express } from 'express';
import type { Problem } from '@/services/api';
import type { ApiStandIn } from './ApiStandIn';
import { CommandError, runCommand } from './commands';

/** Serves `api` over HTTP, with the command route of the server's dev entry. */
export function createStandInServer(api: ApiStandIn): Express {
  return express()
    .use(cors())
    .post('/dev/simulator/:command', express.json(), (request, response) => {
      try {
        const body = runCommand(api, request.params.command, request.body);
        response.status(body ? 201 : 204).json(body);
      } catch (error) {
        if (!(error instanceof CommandError)) throw error;
        const problem: Problem = { status: 400, title: 'Bad Request', detail: error.message };
        response.status(problem.status).type('application/problem+json').json(problem);
      }
    })
    .use(express.text({ type: 'json' }), async ({ method, url, body }, response) => {
      const answer = await api.fetch(`http://localhost${url}`, { method, body });
      response
        .status(answer.status)
        .setHeaders(answer.headers)
        .end(await answer.text());
    });
}
