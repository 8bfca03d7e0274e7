import { hash, verify } from '@node-rs/argon2';
import { newSecret } from './secrets.js';

// The same password typed on another keyboard may arrive in another Unicode form.
const normalized = (password) => password.normalize('NFKC');

/** argon2id, with the library's defaults of 19 MiB and two passes. */
export const hashPassword = (password) => hash(normalized(password));

let decoyHash;

/** Takes as long without an account as with one, so that timing tells nothing. */
export async function passwordMatches(storedHash, password) {
  return verify(storedHash ?? (await (decoyHash ??= hashPassword(newSecret()))), normalized(password));
}
