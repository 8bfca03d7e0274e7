import { resolve } from 'node:path';

export class ConfigError extends Error {}

function wholeNumber(env, name, fallback, { min, max }) {
  const value = env[name] ? Number(env[name]) : fallback;
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new ConfigError(`${name} must be a whole number from ${min} to ${max}.`);
}

function address(env, name, protocols) {
  if (!env[name]) return null;
  if (protocols.includes(URL.parse(env[name])?.protocol.slice(0, -1))) return env[name];
  throw new ConfigError(`${name} must be a URL that starts with ${protocols.join(':// or ')}://.`);
}

export function loadConfig(env) {
  return {
    host: env.HOST || '127.0.0.1',
    port: wholeNumber(env, 'PORT', 8000, { min: 0, max: 65535 }),
    dataDir: resolve(env.DATA_DIR || 'data'),
    databaseUrl: address(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    databasePoolSize: wholeNumber(env, 'DATABASE_POOL_SIZE', 10, { min: 1, max: 1000 }),
    smtpUrl: address(env, 'SMTP_URL', ['smtp', 'smtps']),
    mailFrom: env.MAIL_FROM || null,
    publicUrl: address(env, 'PUBLIC_URL', ['http', 'https'])?.replace(/\/+$/, '') ?? null,
    rateLimitPerMinute: wholeNumber(env, 'RATE_LIMIT_PER_MINUTE', 600, { min: 1, max: 1e9 }),
    logLevel: env.LOG_LEVEL || 'info',
  };
}
