import { ROLES, SECTORS } from '#domain/roles.js';
import { READ_TRACKING_MODES } from '#domain/schemas/accounts.js';
import { arrayOf, boolean, integer, oneOf, record, string, time, uuid } from './shapes.js';

export const user = record({
  id: uuid,
  email: string,
  displayName: string,
  avatarUrl: string.nullable(),
  language: string.nullable(),
  isOperator: boolean,
  createdAt: time,
});

export const session = record({
  accessToken: string,
  refreshToken: string.optional(),
  user,
  orgId: uuid.optional(),
});

const settings = {
  defaultLanguage: string,
  timeZone: string,
  readTracking: oneOf(READ_TRACKING_MODES),
  membersPostToAll: boolean,
};

export const organization = record({
  id: uuid,
  name: string,
  sector: oneOf(SECTORS),
  createdAt: time,
  ...settings,
});

export const membership = record({
  orgId: uuid,
  orgName: string,
  role: oneOf(ROLES),
  groupIds: arrayOf(uuid),
  unreadCount: integer,
  unread: record({ news: integer, tasks: integer, chat: integer }),
  ...settings,
});

export const invitePreview = record({
  orgName: string,
  role: oneOf(ROLES),
  email: string,
  displayName: string.nullable(),
  language: string,
  hasAccount: boolean,
});
