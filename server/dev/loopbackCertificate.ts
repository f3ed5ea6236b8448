import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** A self-signed certificate for a mock server on 127.0.0.1. */
export async function createLoopbackCertificate(): Promise<{ key: string; cert: string }> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'loopback' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // Valid under a test's frozen clock as well as the real one.
    notBeforeDate: new Date('2020-01-01'),
    notAfterDate: new Date('2120-01-01'),
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  return { key, cert };
}
