import type { LevelWithSilent } from 'pino';
import { z } from 'zod';
import { DEFAULT_SETTINGS, type Dependencies } from '../AppContext.js';
import {
  createSmsGatewaySender,
  createSmtpSender,
  PHONE_NUMBER_PLACEHOLDER,
} from '../auth/smtpSender.js';
import { DEFAULT_POOL_SIZE } from '../database/pool.js';
import { parseVariables } from './environment.js';
import { loadPurchaseVerifiers } from './purchaseVerifiers.js';
import { loadPushSender } from './pushSender.js';

const keySchema = z
  .string()
  .regex(/^[A-Za-z0-9+/]{43}=$/, 'must be 32 bytes in base64, as from `openssl rand -base64 32`')
  .transform((text) => Buffer.from(text, 'base64'));

const serverSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(DEFAULT_POOL_SIZE),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// or http:// URL' })
    .transform((url) => new URL(url).href.replace(/\/$/, '')),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  // No default is safe: too few proxies puts all users under one limit, and too many under none.
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  LOCATION_KEY: keySchema,
  HASH_KEY: keySchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  SMTP_REQUIRE_TLS: z.stringbool().default(true),
  EMAIL_FROM: z.string().includes('@'),
  SMS_GATEWAY_ADDRESS: z.string().includes(PHONE_NUMBER_PLACEHOLDER).includes('@').optional(),
});

interface Config {
  databaseUrl: string;
  poolSize: number;
  host: string | undefined;
  port: number;
  logLevel: LevelWithSilent;
  dependencies: Omit<Dependencies, 'pool' | 'clock' | 'logger'>;
}

/** Validates `environment` and creates the adapters that it describes. Opens no connection. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseVariables(serverSchema, environment);
  const emailSender = createSmtpSender({
    url: variables.SMTP_URL,
    from: variables.EMAIL_FROM,
    isTlsRequired: variables.SMTP_REQUIRE_TLS,
  });
  const gatewayAddress = variables.SMS_GATEWAY_ADDRESS;
  return {
    databaseUrl: variables.DATABASE_URL,
    poolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    dependencies: {
      settings: {
        ...DEFAULT_SETTINGS,
        publicUrl: variables.PUBLIC_URL,
        locationKey: variables.LOCATION_KEY,
        hashKey: variables.HASH_KEY,
        trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
      },
      emailSender,
      smsSender: gatewayAddress ? createSmsGatewaySender(emailSender, gatewayAddress) : null,
      pushSender: loadPushSender(environment),
      purchaseVerifiers: loadPurchaseVerifiers(environment),
    },
  };
}
