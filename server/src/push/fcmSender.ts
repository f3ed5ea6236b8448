import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import type { FcmConfig } from '../config/config.js';
import {
  NOTIFICATION_TTL_MS,
  PROVIDER_TIMEOUT_MS,
  type PushSender,
  type SendResult,
} from './pushSender.js';

const ANDROID_CHANNEL_ID = 'incidents';
const DEFAULT_RATE_LIMIT_DELAY_MS = 60_000;

interface FcmTransport {
  /** Carries both the OAuth and the FCM requests. */
  agent?: https.Agent;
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

async function classifyResponse(response: IncomingMessage): Promise<SendResult> {
  const body: unknown = await json(response).catch(() => null);
  const { statusCode = 0, headers } = response;
  if (statusCode === 200) return { outcome: 'sent' };
  const details = errorBodySchema.safeParse(body).data?.error.details ?? [];
  const errorCodes = details.flatMap(({ errorCode }) => errorCode ?? []);
  // The status alone proves nothing about the token: a wrong project id causes 404 as well.
  if (errorCodes.includes('UNREGISTERED')) {
    return { outcome: 'invalid_token', invalidSince: new Date() };
  }
  const reason = ['HTTP', statusCode, ...errorCodes].join(' ');
  return classifyStatus(statusCode, reason, headers['retry-after']);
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
  { agent = https.globalAgent, timeoutMs = PROVIDER_TIMEOUT_MS }: FcmTransport = {},
): PushSender {
  const sendUrl = `https://fcm.googleapis.com/v1/projects/${encodeURIComponent(projectId)}/messages:send`;
  const authClient = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/firebase.messaging'],
    // Retries by the library could outlast the lease; the outbox schedules them instead.
    transporterOptions: { agent, timeout: timeoutMs, retryConfig: { retry: 0 } },
  });

  // `fetch` needs more CPU time per request, which limits a large fan-out.
  async function postMessage(message: object): Promise<IncomingMessage> {
    const { token: accessToken } = await authClient.getAccessToken();
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
    const signal = AbortSignal.timeout(timeoutMs);
    return new Promise((resolve, reject) => {
      https
        .request(sendUrl, { method: 'POST', headers, agent, signal }, resolve)
        .on('error', reject)
        .end(JSON.stringify({ message }));
    });
  }

  return {
    send: (token, title, body, { incidentId }) =>
      postMessage(buildMessage(token, title, body, incidentId)).then(
        classifyResponse,
        classifyAuthorizationError,
      ),
  };
}
