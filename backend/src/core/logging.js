import pino from 'pino';

/** Messages from the database or a mail server quote values, so an error with a code is logged without its own. */
const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  constraint: error?.constraint,
  message: error?.code ? undefined : error?.message,
  stack: error?.stack?.split('\n').filter((line) => line.startsWith('    at ')),
});

export const createLogger = ({ logLevel }) => pino({ level: logLevel, serializers: { err: describeError } });
