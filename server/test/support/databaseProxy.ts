import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { listenOnLoopback } from './loopbackServer.js';

/** A TCP proxy in front of the test database, through which a test simulates outages. */
export async function startDatabaseProxy(targetUrl) {
  const { host, port } = new pg.Client(targetUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets = new Set();
  let mode = 'forwarding';

  function applyMode(socket) {
    if (mode === 'resetting' || mode === 'refusing') socket.resetAndDestroy();
    if (mode === 'unresponsive') socket.unpipe().resume();
  }

  const server = createServer((socket) => {
    clientSockets.add(socket);
    pipeline(socket, connect(target), socket, () => clientSockets.delete(socket));
    applyMode(socket);
  });
  const proxyPort = await listenOnLoopback(server);

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${proxyPort}`;
  url.searchParams.delete('host');
  return {
    databaseUrl: url.href,
    /** `forwarding`, `resetting`, `unresponsive`, or the irreversible `refusing`. */
    setMode(newMode) {
      mode = newMode;
      if (mode === 'refusing') server.close();
      for (const socket of clientSockets) applyMode(socket);
    },
  };
}
