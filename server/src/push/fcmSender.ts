import type { ClientSessionOptions } from 'node:http2';
import { type Agent, globalAgent } from 'node:https';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import type { FcmConfig } from '../config/config.js';
import { Http2Client, type Http2Response } from './http2Client.js';
import {
  NOTIFICATION_TTL_MS,
  PROVIDER_TIMEOUT_MS,
  type PushSender,
  type SendResult,
} from './pushSender.js';

const ANDROID_CHANNEL_ID = 'incidents';
const DEFAULT_RATE_LIMIT_DELAY_MS = 60_000;

interface FcmTransport {
  oauthAgent?: Agent;
  sessionOptions?: ClientSessionOptions;
  timeoutMs?: number;
}

const errorBodySchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function classifyStatus(status: number, reason: string, retryAfter?: string): SendResult {
  if (status !== 429 && status < 500) return { outcome: 'permanent', reason };
  const defaultDelayMs = status === 429 ? DEFAULT_RATE_LIMIT_DELAY_MS : 0;
  return { outcome: 'retryable', reason, minDelayMs: Number(retryAfter) * 1000 || defaultDelayMs };
}

/** A proxy in front of FCM can answer with any body. */
function listErrorCodes(body: string): string[] {
  try {
    const { details } = errorBodySchema.parse(JSON.parse(body)).error;
    return details.flatMap(({ errorCode }) => errorCode ?? []);
  } catch {
    return [];
  }
}

function classifyResponse({ status, headers, body }: Http2Response): SendResult {
  if (status === 200) return { outcome: 'sent' };
  const errorCodes = listErrorCodes(body);
  // The status alone proves nothing about the token: a wrong project id causes 404 as well.
  if (errorCodes.includes('UNREGISTERED')) {
    return { outcome: 'invalid_token', invalidSince: new Date() };
  }
  const reason = ['HTTP', status, ...errorCodes].join(' ');
  return classifyStatus(status, reason, headers['retry-after']);
}

function classifyAuthorizationError(error: unknown): SendResult {
  if (!(error instanceof gaxios.GaxiosError) || !error.status) throw error;
  return classifyStatus(error.status, `OAuth HTTP ${error.status}`);
}

function buildMessage(token: string, title: string, body: string, incidentId: string): object {
  return {
    token,
    notification: { title, body },
    // The tags make a repeated message replace the first; `data.tag` applies in the foreground.
    data: { incidentId, tag: incidentId },
    android: {
      priority: 'high',
      ttl: `${NOTIFICATION_TTL_MS / 1000}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: incidentId },
    },
  };
}

export function createFcmSender(
  { projectId, clientEmail, privateKey }: FcmConfig,
  { oauthAgent = globalAgent, sessionOptions, timeoutMs = PROVIDER_TIMEOUT_MS }: FcmTransport = {},
): PushSender {
  const client = new Http2Client('https://fcm.googleapis.com', timeoutMs, sessionOptions);
  const sendPath = `/v1/projects/${encodeURIComponent(projectId)}/messages:send`;
  const authClient = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    // Retries by the library could outlast the lease; the outbox schedules them instead.
    transporterOptions: { agent: oauthAgent, timeout: timeoutMs, retryConfig: { retry: 0 } },
  });

  async function postMessage(message: object): Promise<Http2Response> {
    const { token: accessToken } = await authClient.getAccessToken();
    const headers = {
      ':method': 'POST',
      ':path': sendPath,
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
    };
    return client.sendRequest(headers, JSON.stringify({ message }));
  }

  return {
    send: (token, title, body, { incidentId }) =>
      postMessage(buildMessage(token, title, body, incidentId)).then(
        classifyResponse,
        classifyAuthorizationError,
      ),
    close: () => client.close(),
  };
}
