import { z } from 'zod';
import { appVersionSchema } from '../common/app-version.js';
import { parseTrustAnchors } from '../common/crypto/trust-anchors.js';
import { SECONDS_PER_DAY } from '../common/dates.js';
import { StartupError } from '../common/errors/startup-error.js';

const secretSchema = z.string().min(32);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const originSchema = httpUrlSchema.transform((url) => new URL(url).origin);
const limitSchema = z.coerce.number().int().positive();
const portSchema = z.coerce.number().int().min(0).max(65_535);
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const encryptionKeySchema = z
  .string()
  .regex(/^[\w-]+:[0-9a-f]{64}$/i, 'expected <key id>:<64 hexadecimal digits>')
  .transform((entry) => ({ id: entry.slice(0, -65), key: Buffer.from(entry.slice(-64), 'hex') }));

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const configSchema = databaseSettingsSchema.extend({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).default([]),
  SHUTDOWN_DELAY_MS: z.coerce.number().int().min(0).default(0),
  SHUTDOWN_TIMEOUT_MS: limitSchema.default(25_000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  JWT_SECRET: secretSchema,
  PIN_PEPPER: secretSchema,
  SECONDARY_PIN_PEPPER: secretSchema.optional(),
  HMAC_SECRET: secretSchema,
  ENCRYPTION_KEYS: listSchema.pipe(z.tuple([encryptionKeySchema], encryptionKeySchema)),

  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_GATEWAY_API_KEY: z.string().min(1),
  IDENTITY_GATEWAY_URL: httpUrlSchema,
  IDENTITY_GATEWAY_API_KEY: z.string().min(1),
  CORE_SYSTEM_URL: httpUrlSchema,
  CORE_SYSTEM_API_KEY: z.string().min(1),
  CERTIFICATE_PROVIDER_URL: httpUrlSchema,
  CERTIFICATE_PROVIDER_API_KEY: z.string().min(1),
  MYDATA_URL: httpUrlSchema,
  MYDATA_API_VERSION: z
    .string()
    .regex(/^v\d+$/)
    .default('v1'),
  MYDATA_ORG_CODE: z.string().regex(/^[A-Z\d]{10}$/),
  MYDATA_CLIENT_ID: z.string().min(1),
  MYDATA_CLIENT_SECRET: z.string().min(1),
  EXCHANGE_RATE_URL: httpUrlSchema,
  EXCHANGE_RATE_API_KEY: z.string().min(1),
  GATEWAY_TIMEOUT_MS: limitSchema.default(5000),

  CERTIFICATE_TRUST_ANCHORS: z.string().refine(isTrustAnchorList, 'expected CA certificates in PEM format'),
  CERTIFICATE_CRL_URLS: listSchema.pipe(z.array(httpUrlSchema)),

  APP_SIGNATURES: listSchema.pipe(z.array(z.string().min(1))),
  BLOCKED_DEVICE_IDS: listSchema.default([]),
  MIN_APP_VERSION: appVersionSchema.default('0.0.0'),
  IOS_STORE_URL: httpUrlSchema,
  ANDROID_STORE_URL: httpUrlSchema,

  WEB_APP_DIRECTORY: z.string().min(1).optional(),
  CONSOLE_DIRECTORY: z.string().min(1).optional(),
  CORS_ORIGINS: listSchema.pipe(z.array(originSchema)).default([]),
  SECURE_COOKIES: z.stringbool().default(true),

  PUBLIC_READ_LIMIT_PER_MINUTE: limitSchema.default(6000),
  PUBLIC_WRITE_LIMIT_PER_MINUTE: limitSchema.default(600),
  SMS_LIMIT_PER_MINUTE: limitSchema.default(1),
  SMS_LIMIT_PER_DAY: limitSchema.default(10),
  ACCOUNT_CHECK_LIMIT_PER_DAY: limitSchema.default(20),
  DEPOSIT_LIMIT_PER_DAY: limitSchema.default(5),
  APPROVAL_LIMIT_PER_DAY: limitSchema.default(20),
  PIN_RESET_HOLD_SECONDS: limitSchema.default(SECONDS_PER_DAY),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Injection token of {@link Config}. */
export const CONFIG = Symbol('CONFIG');

export function parseConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}

function isTrustAnchorList(pem: string): boolean {
  try {
    parseTrustAnchors(pem);
    return true;
  } catch {
    return false;
  }
}

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
