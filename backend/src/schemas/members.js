import { LIMITS } from '#domain/limits.js';
import { GROUP_KINDS, ROLES } from '#domain/roles.js';
import { choice, id, ids, pageQuery, searchText } from '#domain/schemas/common.js';
import { yup } from '#domain/validation.js';
import { arrayOf, boolean, integer, oneOf, record, string, time, uuid } from './shapes.js';

const STATUSES = ['invited', 'active', 'deactivated'];

export const membersQuery = pageQuery({
  q: searchText(),
  role: choice(ROLES),
  status: choice(STATUSES),
  groupId: id(),
});
export const peopleQuery = pageQuery({ q: searchText(), managers: yup.boolean() });
export const peopleLookup = yup.object({ userIds: ids(LIMITS.audiencePeople).required() });

export const groupsQuery = pageQuery({
  q: searchText(),
  kind: choice(GROUP_KINDS),
  parentId: id(),
  includeArchived: yup.boolean(),
});

/** An invited person has an `inviteId` and no `userId`. */
export const member = record({
  userId: uuid.nullable(),
  inviteId: uuid.nullable(),
  email: string.nullable(),
  displayName: string.nullable(),
  avatarUrl: string.nullable(),
  role: oneOf(ROLES),
  groupIds: arrayOf(uuid),
  status: oneOf(STATUSES),
  joinedAt: time.nullable(),
  invitedAt: time.nullable(),
  accessEndsAt: time.nullable(),
  linked: boolean,
  linkedGroupIds: arrayOf(uuid),
  hasItemsToTakeOver: boolean.optional(),
});

const groupNode = record({
  id: uuid,
  name: string,
  kind: oneOf(GROUP_KINDS),
  parentId: uuid.nullable(),
  timeZone: string.nullable(),
  archived: boolean,
});

export const groupTree = record({ groups: arrayOf(groupNode) });

export const group = groupNode.shape({
  orgId: uuid,
  effectiveTimeZone: string,
  memberCount: integer.optional(),
  childCount: integer.optional(),
});
