import { isIP } from 'node:net';
import { OperatorError } from '../operatorError.js';

export class ConfigError extends OperatorError {
  constructor(message) {
    super('BAD_SETTING', message);
  }
}

export function wholeNumber(env, name, fallback, { min, max }) {
  const value = env[name] ? Number(env[name]) : fallback;
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new ConfigError(`${name} must be a whole number from ${min} to ${max}.`);
}

export function address(env, name, protocols) {
  if (!env[name]) return null;
  if (protocols.includes(URL.parse(env[name])?.protocol.slice(0, -1))) return env[name];
  throw new ConfigError(`${name} must be a URL that starts with ${protocols.join(':// or ')}://.`);
}

/** The first choice is the default. */
export function oneOf(env, name, choices) {
  const value = env[name] || choices[0];
  if (choices.includes(value)) return value;
  throw new ConfigError(`${name} must be one of: ${choices.join(', ')}.`);
}

export function secret(env, name, { minLength }) {
  if (!env[name] || env[name].length >= minLength) return env[name] || null;
  throw new ConfigError(`${name} must have at least ${minLength} characters.`);
}

function listOf(env, name, isValid, example) {
  const entries = (env[name] ?? '').split(/[\s,]+/).filter(Boolean);
  const wrong = entries.find((entry) => !isValid(entry));
  if (wrong)
    throw new ConfigError(`${name} takes a list such as ${example}, and "${wrong}" does not fit it.`);
  return entries;
}

export const origins = (env, name) =>
  listOf(env, name, (entry) => URL.parse(entry)?.origin === entry, 'https://app.example.com');

function isNetwork(entry) {
  const [, ip, prefix] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  return isIP(ip) > 0 && Number(prefix ?? 1) <= (isIP(ip) === 4 ? 32 : 128);
}

export const networks = (env, name) => listOf(env, name, isNetwork, '127.0.0.1, 10.0.0.0/8');
