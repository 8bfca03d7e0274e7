import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

// On node:http, because jest's React Native environment has no working fetch.
export function send(url, { method = 'GET', headers = {}, body } = {}) {
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const allHeaders = { ...(isJson && { 'content-type': 'application/json' }), ...headers };
  return new Promise((resolve, reject) => {
    const read = async (response) => {
      const sent = await buffer(response);
      const bytes = response.headers['content-encoding'] === 'gzip' ? gunzipSync(sent) : sent;
      const json = response.headers['content-type']?.includes('json') ? JSON.parse(bytes) : undefined;
      return { status: response.statusCode, headers: response.headers, bytes, json };
    };
    request(url, { method, headers: allHeaders }, (response) => resolve(read(response)))
      .on('error', reject)
      .end(isJson ? JSON.stringify(body) : body);
  });
}

/**
 * Calls the API. `get`, `post`, `put`, `patch` and `delete` give the reply's data, or throw an error with `status`,
 * `code`, `reason`, `fields` and `details` for assert.rejects. `raw` gives any reply as it is.
 */
export function createClient(serverUrl, currentHeaders = () => ({})) {
  const raw = (method, path, body, headers) =>
    send(serverUrl + (path.startsWith('/api/') ? path : `/api/v1${path}`), {
      method,
      body,
      headers: { ...currentHeaders(), ...headers },
    });

  const call = (method) => async (path, body, headers) => {
    const { status, json, bytes } = await raw(method, path, body, headers);
    if (status < 300) return json?.success ? json.data : bytes;
    const { code, details } = json.error;
    const error = new Error(`${method} ${path} answered ${status}: ${bytes}`);
    throw Object.assign(error, { status, code, details, fields: details.fields, reason: json.message });
  };

  function upload(name, bytes, mime = 'application/octet-stream', path = '/files', method = 'POST') {
    const boundary = 'crewline-test-boundary';
    const head = `--${boundary}\r\ncontent-disposition: form-data; name="file"; filename="${name}"\r\n`;
    const parts = [head, `content-type: ${mime}\r\n\r\n`, bytes, `\r\n--${boundary}--\r\n`];
    const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
    return call(method)(path, body, { 'content-type': `multipart/form-data; boundary=${boundary}` });
  }

  return {
    raw,
    upload,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
