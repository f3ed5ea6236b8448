import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PROJECT_DIRECTORY } from './environment.js';

/** A variable converted by `convertValue`. Any exception from it is reported as `message`. */
function defineVariable<Output>(
  message: string,
  convertValue: (value: string) => Output,
): z.ZodType<Output, string> {
  return z.string().transform((value, context) => {
    try {
      return convertValue(value);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });
}

function splitList(value: string): string[] {
  return value.split(',').map((item) => item.trim());
}

function resolveProjectPath(relativePath: string): string {
  return path.resolve(PROJECT_DIRECTORY, relativePath);
}

export function defineIntegerVariable(minimum: number, maximum: number): z.ZodType<number, string> {
  return defineVariable(`must be an integer from ${minimum} to ${maximum}`, (value) =>
    z.int().min(minimum).max(maximum).parse(Number(value)),
  );
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });

export const pathVariable = z.string().transform(resolveProjectPath);

export const databaseUrlVariable = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a URL of the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
});

export const originVariable = defineVariable(
  'must be an http(s) origin without a path, such as https://example.org',
  (value) => {
    const url = new URL(httpUrlSchema.parse(value));
    z.literal(`${url.origin}/`).parse(url.href);
    return url.origin;
  },
);

/** `off` becomes null. */
export const sourceUrlVariable = defineVariable('must be an http(s) URL or "off"', (value) =>
  value.toLowerCase() === 'off' ? null : httpUrlSchema.parse(value),
);

const proxyListSchema = z.array(
  z.union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.union([z.cidrv4(), z.cidrv6()]).refine((subnet) => !subnet.endsWith('/0')),
  ]),
);

export const trustProxyVariable = defineVariable(
  'must be the number of proxies, or their addresses or subnets separated by commas',
  (value) => (/^\d+$/.test(value) ? Number(value) : proxyListSchema.parse(splitList(value))),
);

export const fingerprintsVariable = defineVariable(
  'must be SHA-256 fingerprints of the form AB:CD:…, separated by commas',
  (value) =>
    z
      .array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/))
      .parse(splitList(value.toUpperCase())),
);

export const appleIdVariable = z
  .string()
  .regex(/^[A-Z0-9]{10}$/, 'must be 10 upper-case letters or digits');

export const applicationIdVariable = z
  .string()
  .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be a reverse domain name, such as org.example.app');

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().refine((key) => createPrivateKey(key).asymmetricKeyType === 'rsa'),
});

export const serviceAccountFileVariable = defineVariable(
  'must name a readable JSON key file of a Google service account',
  (value) => {
    const content = readFileSync(resolveProjectPath(value), 'utf8');
    const account = serviceAccountSchema.parse(JSON.parse(content));
    return {
      projectId: account.project_id,
      clientEmail: account.client_email,
      privateKey: account.private_key,
    };
  },
);

export const apnsKeyFileVariable = defineVariable(
  'must name a readable APNs signing key (.p8)',
  (value) => {
    const privateKey = readFileSync(resolveProjectPath(value), 'utf8');
    z.literal('ec').parse(createPrivateKey(privateKey).asymmetricKeyType);
    return privateKey;
  },
);
