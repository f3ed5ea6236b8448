import { generateKeyPairSync } from 'node:crypto';

const PEM_ENCODING = {
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};

export function generateApnsKeyPair() {
  return generateKeyPairSync('ec', { namedCurve: 'P-256', ...PEM_ENCODING });
}

export function generateServiceAccountKeyPair() {
  return generateKeyPairSync('rsa', { modulusLength: 2048, ...PEM_ENCODING });
}
