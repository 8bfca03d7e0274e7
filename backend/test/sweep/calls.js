import { SECRET } from './planting.js';

const PASSWORD = 'not-their-password';
const EMAIL = 'nobody@example.test';

// The kind of id that follows a path segment, where that is not the segment itself.
const ID_KINDS = { members: 'people', partners: 'people', assignments: 'people' };

/** A valid body for each route that takes one, naming the records in `ids` wherever it can. */
export function bodiesNaming(ids, optionId) {
  const audience = { groupIds: ids.groups, userIds: ids.people };
  const [groupId] = ids.groups;
  const fileUrl = `/api/v1/files/${ids.files[0]}`;
  const attachments = [{ url: fileUrl }];
  const text = 'Hello';
  const token = 'no-such-token';
  const account = { email: EMAIL, password: PASSWORD, displayName: text, token };
  const fields = [{ type: 'shortText', label: text }];
  const task = { title: text, audience, attachments, formId: ids.forms[0], coOwnerIds: ids.people };
  const article = { title: text, body: text, audience, attachments, status: 'published' };
  const document = { folder: text, title: text, fileUrl, audience };
  return {
    'POST /setup': { ...account, organization: { name: text } },
    'POST /auth/sign-in': account,
    'POST /auth/refresh': { refreshToken: token },
    'POST /auth/sign-out': { refreshToken: token },
    'POST /auth/magic-link': { email: EMAIL },
    'POST /auth/magic-link/redeem': { token },
    'POST /auth/forgot-password': { email: EMAIL },
    'POST /auth/reset-password': account,
    'PATCH /me': { language: 'de' },
    'POST /me/password': { currentPassword: PASSWORD, password: PASSWORD },
    'POST /me/deletion': { password: PASSWORD },
    'POST /me/devices': { pushToken: token, platform: 'ios' },
    'POST /organizations': { name: text, adminEmail: EMAIL },
    'PATCH /organization': { readTracking: 'named' },
    'PATCH /notification-preferences': { polls: false },
    'POST /invites': { email: EMAIL, groupIds: ids.groups },
    'POST /invites/preview': { token },
    'POST /invites/accept': account,
    'PATCH /members/{userId}': { role: 'member' },
    'POST /people/lookup': { userIds: ids.people },
    'POST /groups': { name: text, parentId: groupId },
    'PATCH /groups/{id}': { name: text },
    'POST /audiences/count': audience,
    'POST /audiences/breakdown': audience,
    'POST /audiences/saved': { name: text, audience },
    'POST /links': { groupId: ids.groups.at(-1) },
    'POST /links/preview': { code: token },
    'POST /links/accept': { code: token, groupId },
    'PATCH /links/{id}': { requiresApproval: true },
    'POST /links/{id}/people': { userIds: ids.people, decision: 'bar' },
    'POST /tasks': task,
    'PATCH /tasks/{id}': { title: text },
    'PUT /tasks/{id}/ticks': { checkedIds: ['one'] },
    'POST /tasks/{id}/done': { checkedIds: ['one'] },
    'POST /tasks/{id}/remind': { groupId },
    'POST /tasks/{id}/assignments/{userId}/reopen': { reason: text },
    'POST /forms': { title: text, fields, audience, status: 'published' },
    'PATCH /forms/{id}': { title: text, fields },
    'POST /forms/{id}/responses': { formVersion: 1, taskId: ids.tasks[0], answers: { note: text } },
    'POST /news': article,
    'PATCH /news/{id}': { title: text },
    'POST /news/{id}/ack': { revision: 1, language: 'en' },
    'POST /news/{id}/remind': { state: 'unread' },
    'PUT /news/{id}/translations/{language}': { title: text, body: text },
    'POST /news/{id}/machine-drafts': { languages: ['fr'] },
    'POST /translator/drafts': { language: 'en', targets: ['de'], texts: [text] },
    'POST /posts': { text, media: attachments, audience: { groupIds: ids.groups } },
    'PATCH /posts/{id}': { text },
    'PUT /posts/{id}/vote': { optionIds: [optionId] },
    'POST /posts/{id}/comments': { text },
    'PATCH /posts/{id}/comments/{commentId}': { text },
    'POST /documents': document,
    'PATCH /documents/{id}': { title: text },
    'POST /conversations': { memberIds: ids.people, title: text },
    'POST /conversations/{id}/read': { seq: 1 },
    'POST /conversations/{id}/messages': { text, attachments, clientId: 'sweep' },
    'PATCH /conversations/{id}/messages/{messageId}': { text },
  };
}

/** Routes that change only what is the caller's own. */
export const SELF_SERVICE = [
  'PATCH /me',
  'PUT /me/avatar',
  'DELETE /me/avatar',
  'POST /files',
  'PATCH /notification-preferences',
];

/** All that answers a partner who aims at what others made for it. */
export const PARTNER_ROUTES = [
  ...['GET /organization', 'GET /groups', 'GET /groups/tree', 'GET /people', 'POST /people/lookup'],
  ...['GET /notification-preferences', 'PATCH /notification-preferences'],
  ...['GET /files/{id}', 'GET /files/{id}/thumbnail'],
  ...['GET /tasks', 'GET /tasks/{id}', 'PUT /tasks/{id}/ticks', 'POST /tasks/{id}/done'],
  ...['GET /forms', 'GET /forms/{id}', 'POST /forms/{id}/responses'],
  ...['GET /news', 'GET /news/{id}', 'POST /news/{id}/read', 'POST /news/{id}/ack'],
  ...['GET /posts', 'POST /posts', 'GET /posts/{id}', 'PUT /posts/{id}/vote'],
  ...[
    'PUT /posts/{id}/like',
    'DELETE /posts/{id}/like',
    'GET /posts/{id}/comments',
    'POST /posts/{id}/comments',
  ],
  ...['GET /documents', 'GET /documents/folders', 'GET /documents/{id}'],
  ...[
    'GET /conversations',
    'POST /conversations',
    'GET /conversations/{id}',
    'POST /conversations/{id}/read',
  ],
  ...['GET /conversations/{id}/messages', 'POST /conversations/{id}/messages'],
];

/** Every operation in the OpenAPI document. */
export const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([fullPath, methods]) =>
    Object.entries(methods).map(([verb, operation]) => {
      const [method, path] = [verb.toUpperCase(), fullPath.replace('/api/v1', '')];
      return { ...operation, method, path, route: `${method} ${path}` };
    }),
  );

function pathsNaming(path, ids) {
  const [placeholder, segment, name] = /([\w-]+)\/\{(\w+)\}/.exec(path) ?? [];
  if (!placeholder) return [path];
  const values = name === 'language' ? ['de'] : ids[ID_KINDS[segment] ?? segment];
  if (!values) throw new Error(`The sweep has no ids for ${path}`);
  return values.flatMap((value) => pathsNaming(path.replace(`{${name}}`, value), ids));
}

/** With nothing but what is required, and then with each filter that could widen or aim the answer. */
function queriesFor({ parameters }, ids) {
  const aimed = {
    q: SECRET,
    folder: SECRET,
    language: 'de',
    taskId: ids.tasks[0],
    groupId: ids.groups[0],
    locationId: ids.groups[0],
    parentId: ids.groups[0],
  };
  const valuesOf = ({ name, schema }) =>
    name in aimed ? [aimed[name]] : (schema.enum ?? (schema.type === 'boolean' ? [true] : []));
  const filters = parameters.filter((parameter) => parameter.in === 'query');
  const pairsOf = (filter) => valuesOf(filter).map((value) => `${filter.name}=${value}`);
  const required = filters.filter((filter) => filter.required).map((filter) => pairsOf(filter)[0]);
  const others = (filter) => required.filter((pair) => !pair.startsWith(`${filter.name}=`));
  const varied = filters.flatMap((filter) => pairsOf(filter).map((pair) => [...others(filter), pair]));
  return [required, ...varied].map((pairs) => pairs.join('&'));
}

/** The requests that aim an operation at `ids`. It fails for a route that the sweep cannot call properly. */
export function callsOf(operation, ids, bodies) {
  const { method, path, route, requestBody } = operation;
  const takesJson = Boolean(requestBody?.content['application/json']);
  if (takesJson && !bodies[route]) throw new Error(`The sweep has no body for ${route}`);
  const body = takesJson ? bodies[route] : requestBody && Buffer.from(`email\n${EMAIL}`);
  const queries = method === 'GET' ? queriesFor(operation, ids) : [''];
  return pathsNaming(path, ids).flatMap((filled) =>
    queries.map((query) => ({ route, method, path: `${filled}?${query}`, body })),
  );
}
