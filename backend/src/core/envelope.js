import { Refusal } from './errors.js';
import { isOutage } from './outages.js';
import { wordingFor } from './wording.js';

export const successEnvelope = (data) => ({ success: true, data: data ?? null });

/** What HTTP and the socket answer when they refuse, in the first of `languages` that has a catalogue. */
export function refusalEnvelope({ code, values, fields, details }, languages) {
  const t = wordingFor(...languages);
  const word = (problem) => t(problem.key ?? 'validation:invalid', { ...problem.values });
  const worded = fields && Object.fromEntries(Object.entries(fields).map(([path, why]) => [path, word(why)]));
  return {
    success: false,
    message: t(`errors:${code}`, { ...values, problem: worded && Object.values(worded)[0] }),
    error: { code, details: { ...details, ...(worded && { fields: worded }) } },
  };
}

/** Logs whatever is not a refusal, and puts one in its place that gives nothing away. */
export function asRefusal(error, log, where) {
  if (error instanceof Refusal) return error;
  log.error({ err: error, where }, 'request failed');
  return new Refusal(isOutage(error) ? 'SERVICE_UNAVAILABLE' : 'SERVER_ERROR');
}
