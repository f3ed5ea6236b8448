import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { StartError } from '../config/startError.js';
import { getErrorCode } from '../logging/describeError.js';

/** Longer than the 60 s idle timeout of common proxies, which must close the connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the running requests. */
  close: () => Promise<void>;
}

function createListenError(error: unknown, port: number): StartError {
  const code = getErrorCode(error);
  return new StartError(
    code === 'EADDRINUSE'
      ? `Port ${port} is already in use. Stop the process that listens on it or set PORT to a free port.`
      : `Cannot listen on port ${port} (${code}). Correct PORT or LISTEN_ADDRESS.`,
  );
}

export async function startHttpServer(
  app: Express,
  port: number,
  listenAddress?: string,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, listenAddress), 'listening').catch((error: unknown) => {
    throw createListenError(error, port);
  });
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      // `server.close` ends only the keep-alive connections that are idle when it is called.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(drainTimeout);
    },
  };
}
