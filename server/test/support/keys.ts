import { generateKeyPairSync, verify } from 'node:crypto';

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

/** Decodes an RS256 or ES256 token. Throws unless it is signed with the pair of `publicKey`. */
export function decodeSignedJwt(token, publicKey) {
  const [header, claims, signature] = token
    .split('.')
    .map((part) => Buffer.from(part, 'base64url'));
  const signedData = Buffer.from(token.slice(0, token.lastIndexOf('.')));
  if (!verify('sha256', signedData, { key: publicKey, dsaEncoding: 'ieee-p1363' }, signature)) {
    throw new Error('The signature of the token is invalid');
  }
  return { header: JSON.parse(header), claims: JSON.parse(claims) };
}
