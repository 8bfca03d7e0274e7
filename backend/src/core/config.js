import { join, resolve } from 'node:path';
import { readReach } from './config/reach.js';
import { address, ConfigError, networks, oneOf, origins, secret, wholeNumber } from './config/settings.js';

const WEB = ['https', 'http'];

function readS3(env) {
  const url = address(env, 'S3_URL', WEB);
  if (!url) return null;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey, S3_REGION: region } = env;
  if (!accessKeyId || !secretAccessKey)
    throw new ConfigError('S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  return { url: url.replace(/\/+$/, ''), accessKeyId, secretAccessKey, region: region || 'us-east-1' };
}

/** Reads the settings that docs/configuration.md lists, and throws a ConfigError for one that is wrong or unsafe. */
export function loadConfig(env) {
  const dataDir = resolve(env.DATA_DIR || 'data');
  return {
    ...readReach(env),
    trustProxy: networks(env, 'TRUST_PROXY'),
    corsOrigins: origins(env, 'CORS_ORIGINS'),
    rateLimitPerMinute: wholeNumber(env, 'RATE_LIMIT_PER_MINUTE', 600, { min: 1, max: 1e9 }),

    dataDir,
    filesDir: resolve(env.FILES_DIR || join(dataDir, 'files')),
    s3: readS3(env),
    databaseUrl: address(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    databasePoolSize: wholeNumber(env, 'DATABASE_POOL_SIZE', 10, { min: 1, max: 1000 }),

    smtpUrl: address(env, 'SMTP_URL', ['smtp', 'smtps']),
    mailFrom: env.MAIL_FROM || null,
    pushGatewayUrl: address(env, 'PUSH_GATEWAY_URL', WEB),
    pushIosTopic: env.CREWLINE_APP_ID || 'app.crewline.staff',
    translatorUrl: address(env, 'TRANSLATOR_URL', WEB),
    translatorKey: env.TRANSLATOR_API_KEY || null,

    logLevel: oneOf(env, 'LOG_LEVEL', ['info', 'debug', 'warn', 'error', 'silent']),
    metricsToken: secret(env, 'METRICS_TOKEN', { minLength: 16 }),
    sentryDsn: address(env, 'EXPO_PUBLIC_SENTRY_DSN', WEB),
  };
}
