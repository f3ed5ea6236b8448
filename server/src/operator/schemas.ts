import { z } from 'zod';
import type { RouteDefinition } from '../http/routeDefinition.js';
import { pushProviderSchema } from '../subscriptions/schemas.js';

const imprintSchema = z.object({
  name: z.string(),
  address: z.string(),
  email: z.string(),
  registerData: z.string().nullable(),
});

export type Imprint = z.infer<typeof imprintSchema>;

export const getConfigRoute = {
  operationId: 'getConfig',
  summary: "Get the operator's imprint and the configured push providers",
  method: 'get',
  path: '/config',
  response: z
    .object({ imprint: imprintSchema.nullable(), pushProviders: z.array(pushProviderSchema) })
    .meta({ id: 'OperatorConfig' }),
  errors: {},
} satisfies RouteDefinition;
