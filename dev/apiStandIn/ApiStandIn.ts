import type { Incident, Problem, StateCode, Subscription } from '@/services/api';
import { DAY_MS } from '@/utils/viennaTime';
import { PUSH_MESSAGES_PATH } from '../push/pushMessage';
import { PushOutbox } from './PushOutbox';
import { getResponseBody, type StandInData } from './responses';
import { buildIncident, SAMPLE_DEPARTMENTS, type IncidentOverrides } from './sampleData';

export type Failure = 'networkError' | 'serverError' | 'captivePortal';

function createProblemResponse(problem: Problem): Response {
  return Response.json(problem, {
    status: problem.status,
    headers: { 'Content-Type': 'application/problem+json' },
  });
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal | null | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** Answers the API's routes from memory, and fails or delays on command. */
export class ApiStandIn {
  readonly data: StandInData;
  readonly outbox = new PushOutbox();
  readonly requests: { method: string; url: string; body: unknown }[] = [];
  failure: Failure | null = null;
  delayMs = 0;

  constructor(incidents: Incident[] = []) {
    this.data = {
      incidents: [...incidents],
      departments: Object.values(SAMPLE_DEPARTMENTS),
      sourceStatuses: {},
      recordedSince: new Date(Date.now() - 60 * DAY_MS).toISOString(),
      recordingGaps: [],
      config: { imprint: null, pushProviders: ['fcm', 'apns'] },
      subscriptions: {},
    };
  }

  addIncident(overrides?: IncidentOverrides): Incident {
    const incident = buildIncident(overrides);
    this.data.incidents.push(incident);
    this.outbox.recordMessages(incident, this.data.subscriptions);
    return incident;
  }

  failSource(stateCode: StateCode, lastOkAt: string | null): void {
    this.data.sourceStatuses[stateCode] = { sourceConfigured: true, sourceOk: false, lastOkAt };
  }

  disconnectSource(stateCode: StateCode): void {
    this.data.sourceStatuses[stateCode] = {
      sourceConfigured: false,
      sourceOk: false,
      lastOkAt: null,
    };
  }

  readonly fetch = async (
    url: string,
    { method = 'GET', body, signal }: RequestInit,
  ): Promise<Response> => {
    this.requests.push({ method, url, body });
    if (this.delayMs > 0) await waitUnlessAborted(this.delayMs, signal);
    switch (this.failure) {
      case 'networkError':
        throw new TypeError('Network request failed');
      case 'serverError':
        return createProblemResponse({
          status: 503,
          title: 'Service Unavailable',
          detail: 'Failing on command',
        });
      case 'captivePortal':
        return new Response('<html>Log in</html>', { headers: { 'Content-Type': 'text/html' } });
      case null:
        return this.routeRequest(method, new URL(url), String(body));
    }
  };

  private routeRequest(method: string, url: URL, body: string): Response {
    if (method === 'GET') return this.readResource(url);
    const subscription: Subscription = JSON.parse(body);
    return url.pathname === PUSH_MESSAGES_PATH
      ? Response.json({ messages: this.outbox.listMessages(subscription.pushToken) })
      : this.writeSubscription(method, subscription);
  }

  private readResource(url: URL): Response {
    const body = getResponseBody(this.data, url);
    return body
      ? Response.json(body)
      : createProblemResponse({
          status: 404,
          title: 'Not Found',
          detail: `No resource at ${url.pathname}`,
        });
  }

  private writeSubscription(method: string, { pushToken, departmentIds }: Subscription): Response {
    if (method === 'PUT') this.data.subscriptions[pushToken] = departmentIds;
    else delete this.data.subscriptions[pushToken];
    return new Response(null, { status: 204 });
  }
}
