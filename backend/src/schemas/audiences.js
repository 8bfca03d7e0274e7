import { arrayOf, audience, boolean, integer, record, string, uuid } from './shapes.js';

export const recipientCount = record({
  count: integer,
  partnerCount: integer,
  partnerGroups: arrayOf(record({ id: uuid, name: string })),
});

export const recipientBreakdown = record({
  locations: arrayOf(record({ groupId: uuid.nullable(), name: string.nullable(), count: integer })),
  languages: arrayOf(record({ language: string, count: integer })),
});

export const savedAudience = record({ id: uuid, name: string, audience, canDelete: boolean });
