import { LIMITS } from '#domain/limits.js';
import { asRefusal, refusalEnvelope, successEnvelope } from '#core/envelope.js';
import { notFound, Refusal } from '#core/errors.js';
import { collectFolder } from '#core/modules.js';
import { validate } from '#core/validate.js';
import { asCaller } from '#services/shared/callers.js';

/**
 * Every file in events/ exports an array of `{ event, access, body, readOnly, eager, run(ctx, body, socket) }`, which are
 * checked and run like routes. With `transaction: false`, `ctx` is only `{ runtime, keeper }`.
 */
export const loadEvents = () => collectFolder(new URL('events/', import.meta.url));

/** There is no HTTP status here, so the envelope carries one for clients to tell what is worth a retry. */
export function refuse({ log }, error, where, languages) {
  const refusal = asRefusal(error, log, where);
  return { ...refusalEnvelope(refusal, languages), status: refusal.status };
}

function checkSize(args) {
  let bytes;
  try {
    bytes = Buffer.byteLength(JSON.stringify(args));
  } catch {
    // Nested too deeply to be written out.
    throw new Refusal('MALFORMED_REQUEST');
  }
  if (bytes <= LIMITS.requestBytes) return;
  throw new Refusal('REQUEST_TOO_LARGE', { values: { megabytes: LIMITS.requestBytes / 2 ** 20 } });
}

/** Returns a function that has a socket's events answered, with the same envelope as an HTTP reply. */
export async function createAnswering(runtime, keeper) {
  const definitions = new Map((await loadEvents()).map((definition) => [definition.event, definition]));

  /** Before an event waits for its turn, so that a flood cannot pile up in memory. */
  async function accept(socket, event, args) {
    await runtime.limitUser(socket.data.caller.identity.userId);
    checkSize(args);
    if (!definitions.has(event)) throw notFound();
    return definitions.get(event);
  }

  function perform({ access, body, readOnly, eager, transaction = true, run }, socket, caller, payload) {
    const work = (ctx) => run(ctx, validate(body, payload), socket);
    if (!transaction) return work({ runtime, keeper });
    return asCaller(runtime, caller, access, work, { readOnly, eager });
  }

  return function answerEvents(socket) {
    // A socket's events take turns, so that messages are stored in the order in which they were sent.
    let turn = Promise.resolve();

    socket.onAny(async (event, ...args) => {
      const reply = typeof args.at(-1) === 'function' ? args.pop() : null;
      let { caller } = socket.data;
      try {
        const definition = await accept(socket, event, args);
        const outcome = turn.then(() =>
          perform(definition, socket, (caller = { ...socket.data.caller }), args[0]),
        );
        turn = outcome.catch(() => {});
        const result = await outcome;
        reply?.(successEnvelope(result));
      } catch (error) {
        const envelope = refuse(runtime, error, 'socket event', caller.languages);
        if (reply) reply(envelope);
        else socket.emit('refusal', envelope);
      }
    });
  };
}
