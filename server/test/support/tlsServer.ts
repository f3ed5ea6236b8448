import { createSecureServer } from 'node:http2';
import { createLoopbackCertificate } from '../../dev/loopbackCertificate.js';
import { listenOnLoopback } from './loopbackServer.js';

/** Starts an HTTP/2 server with a self-signed certificate for the current test. */
export async function startTlsServer(handleRequest) {
  const credentials = await createLoopbackCertificate();
  const port = await listenOnLoopback(createSecureServer(credentials, handleRequest));
  return { host: `127.0.0.1:${port}`, certificate: credentials.cert };
}
