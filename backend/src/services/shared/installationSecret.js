import { newSecret } from '#core/secrets.js';
import { keepSecret } from '#repositories/shared/secrets.js';
import { acrossOrganizations } from './context.js';

/** A secret that is made at its first use and kept in the database, so that all servers share it. */
export const installationSecret = (runtime, name, candidate = newSecret()) =>
  acrossOrganizations(runtime, ({ db }) => keepSecret(db, name, candidate));
