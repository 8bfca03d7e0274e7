import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadRoutes } from '../../src/api/v1/routes.js';

// The names that outside clients are written against. Routes and fields may be added, but these must stay.

const SESSION = 'accessToken refreshToken user';
const USER = 'id email displayName avatarUrl language createdAt';
const ORGANIZATION = 'id name defaultLanguage sector createdAt';
const MEMBER = 'userId email displayName role groupIds status joinedAt';
const GROUP = 'id orgId name kind';
const TASK =
  'id orgId creatorId title description dueAt checklist formId audience status createdAt assignment';
const ASSIGNMENT = 'taskId userId state doneAt responseId';
const FORM = 'id orgId title fields version status';
const RESPONSE = 'id formId formVersion userId answers submittedAt';
const ARTICLE_CARD = 'id orgId authorId title language shownLanguage pinned audience publishedAt status';
const ARTICLE = `${ARTICLE_CARD} body translations`;
const ARTICLE_INPUT = 'title body language translations pinned audience status attachments requiresAck';
const POST = 'id orgId authorId kind text media audience likeCount commentCount createdAt poll';
const COMMENT = 'id postId authorId text createdAt';
const CONVERSATION = 'id orgId memberIds title lastMessageAt';
const DOCUMENT = 'id orgId folder title fileUrl audience updatedAt';

/** By route: the fields that it takes in its body or query, and those of the record that it gives or lists. */
const CONTRACT = {
  'POST /setup': ['token email password displayName organization', SESSION],
  'POST /organizations': ['name defaultLanguage sector adminEmail', ORGANIZATION],
  'PATCH /organization': ['defaultLanguage timeZone readTracking', ORGANIZATION],
  'POST /auth/sign-in': ['email password', SESSION],
  'POST /auth/refresh': ['refreshToken', SESSION],
  'POST /auth/magic-link': ['email'],
  'POST /auth/forgot-password': ['email'],
  'POST /auth/magic-link/redeem': ['token', SESSION],
  'POST /auth/reset-password': ['token password', SESSION],
  'GET /me': ['', USER],
  'PATCH /me': ['displayName language', USER],
  'GET /me/memberships': ['limit cursor', 'orgId orgName role unreadCount'],
  'POST /me/export': [],
  'POST /me/deletion': ['password'],
  'POST /invites': ['email role groupIds'],
  'POST /invites/preview': ['token', 'orgName role'],
  'POST /invites/accept': ['token displayName password', SESSION],
  'GET /members': ['limit cursor', MEMBER],
  'PATCH /members/:userId': ['role groupIds status', MEMBER],
  'POST /members/import': ['dryRun', 'rows problems'],
  'GET /people': ['q limit cursor', 'userId displayName'],
  'GET /groups': ['limit cursor', GROUP],
  'POST /groups': ['name kind parentId timeZone', GROUP],
  'POST /audiences/count': ['allOrg groupIds userIds', 'count partnerCount'],
  'POST /files': ['', 'url name mime sizeBytes'],
  'POST /tasks': ['title description dueAt dueLocal checklist formId audience status completion', TASK],
  'GET /tasks': ['state limit cursor', TASK],
  'GET /tasks/:id': ['', TASK],
  'POST /tasks/:id/done': ['checkedIds', ASSIGNMENT],
  'GET /tasks/:id/progress': ['', 'assigned done'],
  'POST /tasks/:id/close': [],
  'POST /tasks/:id/assignments/:userId/reopen': [],
  'POST /forms': ['title fields status audience', FORM],
  'PATCH /forms/:id': ['title fields status audience', FORM],
  'GET /forms/:id/responses': ['limit cursor', RESPONSE],
  'POST /forms/:id/responses': ['formVersion answers taskId', RESPONSE],
  'POST /news': [ARTICLE_INPUT, ARTICLE],
  'PATCH /news/:id': [ARTICLE_INPUT, ARTICLE],
  'GET /news': ['limit cursor', ARTICLE_CARD],
  'GET /news/:id': ['', ARTICLE],
  'POST /news/:id/read': [],
  'POST /news/:id/ack': [],
  'GET /news/:id/reach': ['', 'recipients read acknowledged'],
  'GET /posts': ['limit cursor', POST],
  'POST /posts': ['text media audience poll', POST],
  'GET /posts/:id': ['', POST],
  'DELETE /posts/:id': [],
  'GET /posts/:id/comments': ['limit cursor', COMMENT],
  'POST /posts/:id/comments': ['text', COMMENT],
  'PUT /posts/:id/vote': ['optionIds', POST],
  'GET /conversations': ['limit cursor', CONVERSATION],
  'POST /conversations': ['memberIds title', CONVERSATION],
  'GET /conversations/:id/messages': [
    'limit cursor',
    'id conversationId senderId text attachments sentAt clientId',
  ],
  'GET /documents': ['q limit cursor', DOCUMENT],
  'POST /documents': ['folder title fileUrl audience', DOCUMENT],
};

// The test server holds every reply to its `returns`, so what a schema names is what a client gets.
test('every route of the stable API takes and gives the fields that clients rely on', async () => {
  const routes = new Map((await loadRoutes()).map((route) => [route.route, route]));
  const absentFrom = (fields = {}, names = '') =>
    names.split(' ').filter((name) => name && !(name in fields));
  const broken = Object.entries(CONTRACT).flatMap(([name, [takes, gives]]) => {
    if (!routes.has(name)) return name;
    const { body, query, returns } = routes.get(name);
    const record = returns?.fields.items?.innerType ?? returns;
    const absent = [
      ...absentFrom({ ...query?.fields, ...body?.fields }, takes),
      ...absentFrom(record?.fields, gives),
    ];
    return absent.map((field) => `${name}: ${field}`);
  });
  assert.deepEqual(broken, []);
});
