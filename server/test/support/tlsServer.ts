import { createSecureServer } from 'node:http2';
import { createLoopbackCertificate } from '../../dev/loopbackCertificate.js';
import { listenOnLoopback } from './loopbackServer.js';

/** Starts an HTTP/1.1 and HTTP/2 server with a self-signed certificate for the current test. */
export async function startTlsServer(handleRequest) {
  const credentials = await createLoopbackCertificate();
  const port = await listenOnLoopback(
    createSecureServer({ ...credentials, allowHTTP1: true }, handleRequest),
  );
  return { host: `127.0.0.1:${port}`, port, certificate: credentials.cert };
}
