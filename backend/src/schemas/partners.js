import { ITEM_KINDS } from '#domain/items.js';
import { choice, id, pageQuery, searchText } from '#domain/schemas/common.js';
import { arrayOf, boolean, integer, oneOf, record, string, time, uuid } from './shapes.js';

const PERSON_STATES = ['approved', 'waiting', 'barred'];

export const linksQuery = pageQuery({ groupId: id() });
export const linkPeopleQuery = pageQuery({ state: choice(PERSON_STATES), q: searchText() });
export const partnersQuery = pageQuery({ q: searchText() });

const terms = { requiresApproval: boolean, endsAt: time.nullable() };
const profile = { userId: uuid, displayName: string, avatarUrl: string.nullable() };

/** `groupId` is the caller's own group, whichever side they are on. */
export const link = record({
  id: uuid,
  side: oneOf(['host', 'guest']),
  status: oneOf(['offered', 'active', 'ended']),
  groupId: uuid,
  groupName: string,
  otherOrgName: string.nullable(),
  ...terms,
  codeExpiresAt: time.nullable(),
  createdAt: time,
  peopleCount: integer,
  waitingCount: integer,
});

export const offeredLink = link.shape({ code: string.nullable() });
export const offerPreview = record({ orgName: string, ...terms });
export const linkPerson = record({ ...profile, addedAt: time, state: oneOf(PERSON_STATES) });

export const partner = record({
  ...profile,
  groups: arrayOf(record({ id: uuid, name: string })),
  linked: boolean,
  sources: arrayOf(string),
  accessEndsAt: time.nullable(),
  lastActiveAt: time.nullable(),
});

export const accessReview = partner.shape({
  knownPeople: integer,
  readable: record(Object.fromEntries(ITEM_KINDS.map((kind) => [kind, integer]))),
});
