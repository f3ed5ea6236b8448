import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Listens on a free loopback port until the current test finishes. Resolves to the port. */
export async function listenOnLoopback(server) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return server.address().port;
}

/** Resolves to the origin of an HTTP server that runs until the current test finishes. */
export async function startLoopbackServer(handleRequest) {
  return `http://127.0.0.1:${await listenOnLoopback(createServer(handleRequest))}`;
}

/** Accepts TCP connections and sends nothing, until the current test finishes. */
export async function startStalledServer() {
  const server = { connectionCount: 0 };
  const tcpServer = createTcpServer((socket) => {
    server.connectionCount += 1;
    socket.on('error', () => {});
  });
  server.host = `127.0.0.1:${await listenOnLoopback(tcpServer)}`;
  return server;
}
