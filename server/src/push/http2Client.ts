import {
  type ClientHttp2Session,
  type ClientSessionOptions,
  connect,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text } from 'node:stream/consumers';

/** Servers commonly allow 100 concurrent streams per connection. */
const SESSION_COUNT = 5;
const IDLE_TIMEOUT_MS = 60_000;

export interface Http2Response {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Multiplexes requests over a few connections. `fetch` would open one per concurrent request. */
export class Http2Client {
  private readonly sessions: ClientHttp2Session[] = [];
  private requestCount = 0;

  constructor(
    private readonly origin: string,
    private readonly timeoutMs: number,
    private readonly sessionOptions?: ClientSessionOptions,
  ) {}

  async sendRequest(requestHeaders: OutgoingHttpHeaders, body: string): Promise<Http2Response> {
    const session = this.selectSession();
    const stream = session.request(requestHeaders).end(body);
    const timeout = setTimeout(() => {
      stream.destroy(new DOMException(`No response within ${this.timeoutMs} ms`, 'TimeoutError'));
      // The connection may be broken, so later requests use a new one.
      session.close();
    }, this.timeoutMs);
    let headers: IncomingHttpHeaders | undefined;
    stream.once('response', (responseHeaders) => (headers = responseHeaders));
    const responseBody = await text(stream).finally(() => clearTimeout(timeout));
    if (!headers) throw new Error('The stream ended without a response');
    return { status: Number(headers[':status']), headers, body: responseBody };
  }

  close(): void {
    for (const session of this.sessions) session.destroy();
  }

  private selectSession(): ClientHttp2Session {
    const index = this.requestCount++ % SESSION_COUNT;
    const openSession = this.sessions[index];
    if (openSession && !openSession.closed && !openSession.destroyed) return openSession;
    const session = connect(this.origin, this.sessionOptions);
    // The streams of the session report the same error.
    session.on('error', () => undefined);
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.destroy());
    this.sessions[index] = session;
    return session;
  }
}
