import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { AwsClient } from 'aws4fetch';

const ANSWER_LIMIT_MS = 60_000;

const failure = (code, message, cause) => Object.assign(new Error(message, { cause }), { code });

/** Keeps bytes by key in an S3-compatible bucket, which `url` names. It behaves like the disk storage. */
export function createS3Storage({ url, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function request(method, key, body) {
    // The limit ends with the answer's headers, since a slow reader may take long over its body.
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), ANSWER_LIMIT_MS);
    const response = await client
      .fetch(`${url}/${encodeURIComponent(key)}`, { method, body, signal: limit.signal })
      .catch((error) => Promise.reject(failure('STORE_FAILED', 'The S3 store could not be reached.', error)))
      .finally(() => clearTimeout(timer));
    if (response.ok) return response;
    const reason = /<Code>(\w+)/.exec(await response.text())?.[1] ?? response.status;
    throw failure(reason === 'NoSuchKey' ? 'ENOENT' : 'STORE_FAILED', `The S3 store answered ${reason}.`);
  }

  const change = async (...call) => void (await (await request(...call)).arrayBuffer());

  return {
    // S3 wants the length first.
    put: async (key, body) => change('PUT', key, Buffer.isBuffer(body) ? body : await buffer(body)),
    get: async (key) => Readable.fromWeb((await request('GET', key)).body),
    remove: (key) => change('DELETE', key),
  };
}
