import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const CODES = ['en', 'de', 'fr', 'es', 'pt', 'pt-BR', 'pl', 'tr', 'ar', 'zh-Hans', 'zh-Hant'];

/**
 * A stand-in for LibreTranslate 1.9, with the routes, limits and errors of its libretranslate/app.py. It "translates"
 * by putting `[de] ` in front. Its settings can be changed while it runs; `texts` is all that it has translated.
 */
export async function startTranslator(settings = {}) {
  const engine = { charLimit: -1, batchLimit: -1, apiKey: undefined, down: false, texts: [], ...settings };
  const refuse = (status, error) => [status, { error }];
  const overLimit = (size, limit) =>
    refuse(400, `Invalid request: request (${size}) exceeds text limit (${limit})`);

  function translate({ q, source, target, api_key: key }) {
    if (engine.apiKey && key !== engine.apiKey) {
      return key ? refuse(403, 'Invalid API key') : refuse(400, 'Please contact the server operator');
    }
    if (!q?.length) return refuse(400, 'Invalid request: missing q parameter');
    if (engine.batchLimit !== -1 && q.length > engine.batchLimit)
      return overLimit(q.length, engine.batchLimit);
    const long = engine.charLimit !== -1 && q.find((text) => text.length > engine.charLimit);
    if (long) return overLimit(long.length, engine.charLimit);
    const unknown = [source, target].find((code) => !CODES.includes(code));
    if (unknown) return refuse(400, `${unknown} is not supported`);
    engine.texts.push(...q);
    return [200, { translatedText: q.map((text) => `[${target}] ${text.trim()}`) }];
  }

  const routes = {
    'GET /languages': () => [200, CODES.map((code) => ({ code, name: code, targets: CODES }))],
    'GET /frontend/settings': () => [200, { charLimit: engine.charLimit }],
    'POST /translate': async (request) => translate(await json(request)),
  };

  const server = createServer(async (request, response) => {
    if (engine.down) return request.socket.destroy();
    const [status, body] = await routes[`${request.method} ${request.url}`](request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return Object.assign(engine, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
