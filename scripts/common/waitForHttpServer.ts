import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';

const RETRY_DELAY_MS = 50;

/** Resolves on the first response, whatever its status. Rejects when `signal` is aborted. */
export async function waitForHttpServer(
  port: number,
  signal: AbortSignal,
  host = '127.0.0.1',
): Promise<void> {
  for (;;) {
    const probe = request({ host, port, path: '/status', agent: false, signal });
    try {
      await once(probe.end(), 'response');
      return;
    } catch {
      await setTimeout(RETRY_DELAY_MS, undefined, { signal });
    } finally {
      probe.destroy();
    }
  }
}
