/** `{ type: 'request', method?, path, body? }`: a call that is safe to repeat. A POST carries the clientId. */
export const run = ({ method = 'post', path, body }, { api }) =>
  method === 'post' ? api.create(path, body) : api[method](path, body);
