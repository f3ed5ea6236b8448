import { networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';

function listNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function formatAddresses(apiPort: number, expoPort: number): string {
  const phoneUrls = listNetworkAddresses().map((address) => `exp://${address}:${expoPort}`);
  const qrCodeUrls = process.stdout.isTTY ? phoneUrls.slice(0, 1) : [];
  return [
    ...qrCodeUrls.map((url) => `${renderUnicodeCompact(url, { border: 2 })}\n`),
    `  Browser  http://localhost:${expoPort}`,
    `  Phone    ${phoneUrls.join(' or ') || 'unavailable: this computer is on no network'}`,
    `  API      http://localhost:${apiPort}`,
  ].join('\n');
}
