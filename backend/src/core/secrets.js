import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Secrets are random and long, so a fast hash is enough to store them by. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');
