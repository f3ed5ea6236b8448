import { z } from 'zod';
import {
  DATABASE_UNAVAILABLE,
  idSchema,
  RATE_LIMITED,
  type RouteDefinition,
} from '../http/routeDefinition.js';

export const pushProviderSchema = z.enum(['fcm', 'apns']).meta({ id: 'PushProvider' });

export type PushProvider = z.infer<typeof pushProviderSchema>;

const pushTokenSchema = z
  .string()
  .max(1024)
  .regex(/^(fcm|apns):[\w:.-]+$/, 'must be "fcm:" or "apns:" followed by the device token');

const SUBSCRIPTION_ERRORS = {
  400: 'The body is invalid.',
  413: 'The body exceeds 16 KB.',
  415: 'The charset or `Content-Encoding` of the body is not supported.',
  ...RATE_LIMITED,
  ...DATABASE_UNAVAILABLE,
};

export const putSubscriptionRoute = {
  operationId: 'putSubscription',
  summary: "Create or replace a device's subscription",
  method: 'put',
  path: '/subscription',
  body: z
    .object({ pushToken: pushTokenSchema, departmentIds: z.array(idSchema).max(50) })
    .meta({ id: 'Subscription' }),
  errors: SUBSCRIPTION_ERRORS,
} satisfies RouteDefinition;

export const deleteSubscriptionRoute = {
  operationId: 'deleteSubscription',
  summary: "Delete a device's subscription",
  method: 'delete',
  path: '/subscription',
  body: z.object({ pushToken: pushTokenSchema }).meta({ id: 'SubscriptionKey' }),
  errors: SUBSCRIPTION_ERRORS,
} satisfies RouteDefinition;
