import { createSecureServer } from 'node:http2';
import { generate } from 'selfsigned';
import { listenOnLoopback } from './loopbackServer.js';

const IP_ADDRESS_NAME_TYPE = 7;

/** Starts an HTTP/2 server with a self-signed certificate for the current test. */
export async function startTlsServer(handleRequest) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'loopback' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // Valid under the frozen clock as well as the real one.
    notBeforeDate: new Date('2020-01-01'),
    notAfterDate: new Date('2120-01-01'),
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  const port = await listenOnLoopback(createSecureServer({ key, cert }, handleRequest));
  return { host: `127.0.0.1:${port}`, certificate: cert };
}
