import i18next from 'i18next';

const PASSING_STATUSES = [408, 429];
const SIGN_IN_CODES = ['NOT_SIGNED_IN', 'SESSION_ENDED'];

/** A call that did not succeed. `message` is fit to show; `fields` maps each invalid field to its problem. */
export class ApiError extends Error {
  constructor({ message, status = 0, code, details, retryable }) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, { status, code, details, retryable, fields: details?.fields });
  }

  /** The server has no such item for this person, or no longer. */
  get isGone() {
    return !this.retryable && (this.status === 403 || this.status === 404);
  }

  get needsSignIn() {
    return SIGN_IN_CODES.includes(this.code);
  }
}

export const unreachable = (status) =>
  new ApiError({ message: i18next.t('offline:unreachable'), status, code: 'UNREACHABLE', retryable: true });

/** The data of a reply's envelope, from a request or from the socket. */
export function unwrap(envelope, status = 0) {
  if (envelope?.success === true) return envelope.data;
  const { code, details } = envelope?.error ?? {};
  // A reply without our envelope comes from a proxy or a hotel's sign-in page, and refuses nothing.
  if (!code && status !== 413) throw unreachable(status);
  throw new ApiError({
    message: code ? envelope.message : i18next.t('offline:tooLarge'),
    status,
    code,
    details,
    retryable: status >= 500 || PASSING_STATUSES.includes(status) || SIGN_IN_CODES.includes(code),
  });
}
