import { z } from 'zod';
import { DATABASE_UNAVAILABLE, type RouteDefinition } from '../http/routeDefinition.js';
import { sourceStatusSchema, stateCodeSchema } from '../states/schemas.js';

const sourceHealthSchema = z
  .object({
    stateCode: stateCodeSchema,
    ...sourceStatusSchema.shape,
    lastError: z.string().nullable(),
    lastErrorAt: z.iso.datetime().nullable(),
    skippedRowCount: z.int().describe('Rows that the last accepted response could not provide.'),
  })
  .meta({ id: 'SourceHealth' });

export const getHealthRoute = {
  operationId: 'getHealth',
  summary: 'Get the status of the database, each source and the push outbox',
  method: 'get',
  path: '/health',
  response: z
    .object({
      status: z.enum(['ok', 'degraded']).describe('`degraded`: a connected source is failing.'),
      sources: z.array(sourceHealthSchema),
      outboxDepth: z.int().describe('Notifications waiting to be sent.'),
    })
    .meta({ id: 'Health' }),
  cacheControl: 'no-store',
  errors: DATABASE_UNAVAILABLE,
} satisfies RouteDefinition;
