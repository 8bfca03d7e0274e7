import { megabytes } from '#domain/files.js';
import { canonicalLanguage } from '#domain/languages.js';
import { asRefusal, refusalEnvelope } from '#core/envelope.js';
import { Refusal } from '#core/errors.js';

const acceptedLanguages = (header = '') =>
  header.split(',', 10).map((entry) => canonicalLanguage(entry.split(';')[0].trim()));

/** Fastify's own complaints about a request, as refusals from the catalogue. */
function fromFramework(error, request) {
  if (error.statusCode === 413) {
    return new Refusal('REQUEST_TOO_LARGE', {
      values: { megabytes: megabytes(request.routeOptions.bodyLimit) },
    });
  }
  return error.statusCode >= 400 && error.statusCode < 500 ? new Refusal('MALFORMED_REQUEST') : error;
}

export function sendRefusal(error, request, reply) {
  const where = `${request.method} ${request.routeOptions.url}`;
  const refusal = asRefusal(fromFramework(error, request), request.log, where);
  const languages = [
    ...(request.caller?.languages ?? []),
    ...acceptedLanguages(request.headers['accept-language']),
  ];
  if (refusal.details?.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  return reply.code(refusal.status).type('application/json').send(refusalEnvelope(refusal, languages));
}
