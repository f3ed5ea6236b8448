import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import type { Imprint } from '../operator/schemas.js';
import { SOURCE_ADAPTERS } from '../sources/adapters.js';
import { mapStateCodes, type StateCode } from '../states/states.js';
import {
  DEFAULT_PORT,
  type Environment,
  parseEnvironment,
  readEnvironment,
} from './environment.js';
import { StartError } from './startError.js';
import {
  apnsKeyFileVariable,
  appleIdVariable,
  applicationIdVariable,
  databaseUrlVariable,
  defineIntegerVariable,
  fingerprintsVariable,
  originVariable,
  pathVariable,
  serviceAccountFileVariable,
  sourceUrlVariable,
  trustProxyVariable,
} from './variableSchemas.js';

const DEFAULT_APPLICATION_ID = 'at.einsatzblick.app';

const variablesSchema = z.object({
  DATABASE_URL: databaseUrlVariable.default('postgres://postgres@127.0.0.1:5432/einsatzblick'),
  PORT: defineIntegerVariable(0, 65_535).default(DEFAULT_PORT),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  PUBLIC_URL: originVariable.optional(),
  WEB_DIRECTORY: pathVariable.prefault('dist'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  POLL_INTERVAL_MS: defineIntegerVariable(10, 86_400_000).default(60_000),
  TRUST_PROXY: trustProxyVariable.default(0),
  RATE_LIMIT_PER_MINUTE: defineIntegerVariable(1, 1_000_000_000).default(1200),
  IMPRINT_NAME: z.string().optional(),
  IMPRINT_ADDRESS: z.string().optional(),
  IMPRINT_EMAIL: z
    .email({ pattern: z.regexes.unicodeEmail, error: 'must be an e-mail address' })
    .optional(),
  IMPRINT_REGISTER_DATA: z.string().optional(),
  IOS_BUNDLE_ID: applicationIdVariable.default(DEFAULT_APPLICATION_ID),
  APPLE_TEAM_ID: appleIdVariable.optional(),
  ANDROID_PACKAGE: applicationIdVariable.default(DEFAULT_APPLICATION_ID),
  ANDROID_CERT_FINGERPRINTS: fingerprintsVariable.default([]),
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileVariable.optional(),
  APNS_KEY_FILE: apnsKeyFileVariable.optional(),
  APNS_KEY_ID: appleIdVariable.optional(),
  APNS_HOST: z
    .string()
    .regex(/^[\w.-]+(:\d{1,5})?$/, 'must be a host name with an optional port')
    .default('api.push.apple.com'),
});

type Variables = z.infer<typeof variablesSchema>;

export type FcmConfig = z.infer<typeof serviceAccountFileVariable>;

export interface ApnsConfig {
  privateKey: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  host: string;
}

export interface AppLinkConfig {
  iosBundleId: string;
  appleTeamId: string | null;
  androidPackage: string;
  androidCertFingerprints: string[];
}

/** The list URL of each state's source. Null when the source is not connected. */
export type SourceUrls = Record<StateCode, string | null>;

export interface Config {
  databaseUrl: string;
  port: number;
  /** Undefined listens on every interface. */
  listenAddress: string | undefined;
  /** Origin without a trailing slash. */
  publicUrl: string;
  webDirectory: string;
  logLevel: LevelWithSilent;
  pollIntervalMs: number;
  sourceUrls: SourceUrls;
  trustProxy: number | string[];
  rateLimitPerMinute: number;
  imprint: Imprint | null;
  appLinks: AppLinkConfig;
  fcm: FcmConfig | null;
  apns: ApnsConfig | null;
}

function requireVariable<Name extends keyof Variables>(
  variables: Variables,
  name: Name,
  feature: string,
): NonNullable<Variables[Name]> {
  const value = variables[name];
  if (value === undefined) {
    throw new StartError(`Invalid configuration: ${name} must be set as well for ${feature}.`);
  }
  return value;
}

function parseSourceUrl(stateCode: StateCode, environment: Environment): string | null {
  const name = `SOURCE_${stateCode}_URL`;
  const url = parseEnvironment(z.object({ [name]: sourceUrlVariable.optional() }), environment)[
    name
  ];
  return url === undefined ? SOURCE_ADAPTERS[stateCode].defaultUrl : url;
}

function buildImprint(variables: Variables): Imprint | null {
  const { IMPRINT_NAME, IMPRINT_ADDRESS, IMPRINT_EMAIL, IMPRINT_REGISTER_DATA } = variables;
  if (!(IMPRINT_NAME || IMPRINT_ADDRESS || IMPRINT_EMAIL || IMPRINT_REGISTER_DATA)) return null;
  return {
    name: requireVariable(variables, 'IMPRINT_NAME', 'the imprint'),
    address: requireVariable(variables, 'IMPRINT_ADDRESS', 'the imprint'),
    email: requireVariable(variables, 'IMPRINT_EMAIL', 'the imprint'),
    registerData: IMPRINT_REGISTER_DATA ?? null,
  };
}

function buildApnsConfig(variables: Variables): ApnsConfig | null {
  if (!variables.APNS_KEY_FILE && !variables.APNS_KEY_ID) return null;
  return {
    privateKey: requireVariable(variables, 'APNS_KEY_FILE', 'APNs'),
    keyId: requireVariable(variables, 'APNS_KEY_ID', 'APNs'),
    teamId: requireVariable(variables, 'APPLE_TEAM_ID', 'APNs'),
    bundleId: variables.IOS_BUNDLE_ID,
    host: variables.APNS_HOST,
  };
}

/** Throws a `StartError` that names the variable if a value is invalid. */
export function loadConfig(environment: Environment = readEnvironment()): Config {
  const variables = parseEnvironment(variablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    listenAddress: variables.LISTEN_ADDRESS,
    publicUrl: variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`,
    webDirectory: variables.WEB_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
    pollIntervalMs: variables.POLL_INTERVAL_MS,
    sourceUrls: mapStateCodes((stateCode) => parseSourceUrl(stateCode, environment)),
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    imprint: buildImprint(variables),
    appLinks: {
      iosBundleId: variables.IOS_BUNDLE_ID,
      appleTeamId: variables.APPLE_TEAM_ID ?? null,
      androidPackage: variables.ANDROID_PACKAGE,
      androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
    },
    fcm: variables.FCM_SERVICE_ACCOUNT_FILE ?? null,
    apns: buildApnsConfig(variables),
  };
}
