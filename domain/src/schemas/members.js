import { LIMITS } from '../limits.js';
import { GROUP_KINDS, ROLES } from '../roles.js';
import { yup } from '../validation.js';
import { choice, clientId, email, id, ids, instant, languageTag, text, timeZone } from './common.js';

export const GROUP_LIMITS = { perOrganization: 20_000, perPerson: 500, depth: 12 };

export const inviteSchema = yup.object({
  email: email().required(),
  role: choice(ROLES).default('member'),
  groupIds: ids(GROUP_LIMITS.perPerson).default([]),
  displayName: text(LIMITS.name).nullable(),
  language: languageTag().nullable(),
  accessEndsAt: instant().nullable(),
  clientId: clientId(),
});

export const memberChangesSchema = yup.object({
  role: choice(ROLES),
  groupIds: ids(GROUP_LIMITS.perPerson),
  status: choice(['active', 'deactivated']),
  accessEndsAt: instant().nullable(),
});

const placement = { parentId: id().nullable(), timeZone: timeZone().nullable() };

export const newGroupSchema = yup.object({
  name: text(LIMITS.name).required(),
  kind: choice(GROUP_KINDS).default('team'),
  ...placement,
  clientId: clientId(),
});

export const groupChangesSchema = yup.object({
  name: text(LIMITS.name).notBlank(),
  ...placement,
  archived: yup.boolean(),
});
