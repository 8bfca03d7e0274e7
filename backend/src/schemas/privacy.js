import { pageQuery, text } from '#domain/schemas/common.js';
import { boolean, dictionary, person, record, string, time, uuid } from './shapes.js';

export const signIn = record({
  id: uuid,
  userAgent: string,
  createdAt: time,
  refreshedAt: time,
  current: boolean,
});

/** `area` is the part of an action before its dot, such as "member". */
export const auditQuery = pageQuery({ area: text(40) });

export const auditEntry = record({
  id: uuid,
  createdAt: time,
  action: string,
  actor: person.nullable(),
  targetId: uuid.nullable(),
  targetName: string.nullable(),
  relatedName: string.nullable(),
  details: dictionary,
});
