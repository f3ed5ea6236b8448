import express, { type Response, type Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/http/parseInput.js';
import { ProblemError } from '../../src/http/problem.js';
import { previewFeed } from '../../src/ingest/previewFeed.js';
import { stateCodeParameterSchema } from '../../src/states/schemas.js';
import type { StateCode } from '../../src/states/states.js';
import { addIncident, incidentCommandSchema, type IncidentCommand } from './incidentCommand.js';
import { parseSimulatedIncident } from './parseSimulatedIncident.js';
import { FAILURE_MODES, type SimulatedSource, type SimulatedSources } from './simulatedSource.js';

/** A command without `state` applies to all six sources. */
const scopeSchema = z.strictObject({ state: stateCodeParameterSchema.optional() });
const endSchema = scopeSchema.extend({ incidentId: z.string().optional() });
const failSchema = scopeSchema.extend({ mode: z.enum(FAILURE_MODES).default('status') });
const delaySchema = scopeSchema.extend({ delayMs: z.coerce.number().min(0).max(600_000) });

function parseCommand<Command>(schema: z.ZodType<Command>, body: unknown): Command {
  return parseInput(schema, body ?? {}, 400);
}

export function createCommandRouter(sources: SimulatedSources): Router {
  function selectSources(stateCode?: StateCode): SimulatedSource[] {
    return stateCode ? [sources[stateCode]] : Object.values(sources);
  }

  function runIncidentCommand(command: IncidentCommand, response: Response): void {
    const now = new Date();
    const feed = parseSimulatedIncident(addIncident(sources[command.state], command, now));
    const [incident] = previewFeed(command.state, feed, now);
    response.status(201).json({ incidentId: incident?.id, incident });
  }

  return express
    .Router()
    .use(express.json({ type: '*/*' }))
    .post('/incident', (request, response) => {
      runIncidentCommand(parseCommand(incidentCommandSchema, request.body), response);
    })
    .post('/drill', (request, response) => {
      const command = parseCommand(incidentCommandSchema.omit({ scenario: true }), request.body);
      runIncidentCommand({ ...command, scenario: 'drill' }, response);
    })
    .post('/end', (request, response) => {
      const { state, incidentId } = parseCommand(endSchema, request.body);
      const counts = selectSources(state).map((source) =>
        source.endIncidents(new Date(), incidentId),
      );
      if (incidentId !== undefined && counts.every((count) => count === 0)) {
        throw new ProblemError(404, `No running incident has the id "${incidentId}".`);
      }
      response.sendStatus(204);
    })
    .post('/fail', (request, response) => {
      const { state, mode } = parseCommand(failSchema, request.body);
      for (const source of selectSources(state)) source.failureMode = mode;
      response.sendStatus(204);
    })
    .post('/delay', (request, response) => {
      const { state, delayMs } = parseCommand(delaySchema, request.body);
      for (const source of selectSources(state)) source.delayMs = delayMs;
      response.sendStatus(204);
    })
    .post('/recover', (request, response) => {
      const { state } = parseCommand(scopeSchema, request.body);
      for (const source of selectSources(state)) source.clearFaults();
      response.sendStatus(204);
    })
    .post('/reset', (request, response) => {
      const { state } = parseCommand(scopeSchema, request.body);
      for (const source of selectSources(state)) source.resetState();
      response.sendStatus(204);
    });
}
