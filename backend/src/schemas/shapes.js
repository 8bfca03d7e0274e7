import { yup } from '#domain/validation.js';

// Shapes of replies. They make the OpenAPI document, and the tests hold every reply to them, extra keys included.

export const string = yup.string().defined();
export const uuid = string.meta({ jsonSchema: { format: 'uuid' } });
export const time = string.meta({ jsonSchema: { format: 'date-time' } });
export const number = yup.number().defined();
export const integer = number.integer();
export const boolean = yup.boolean().defined();
export const oneOf = (values) => string.oneOf(values);
export const arrayOf = (entry) => yup.array(entry).defined();
export const record = (fields) => yup.object(fields).noUnknown().default(undefined).defined();
/** An object whose keys are data, such as translations by language. */
export const dictionary = yup.object().default(undefined).defined();

export const page = (entry) => record({ items: arrayOf(entry), nextCursor: string.nullable() });

export const person = record({
  userId: uuid,
  displayName: string.nullable(),
  avatarUrl: string.nullable(),
  former: boolean,
  external: boolean,
});

export const audience = record({ allOrg: boolean, groupIds: arrayOf(uuid), userIds: arrayOf(uuid) });

/** What presentItem gives, with a feature's own fields. */
export const item = (fields) =>
  record({
    id: uuid,
    orgId: uuid,
    authorId: uuid,
    author: person,
    createdAt: time,
    canManage: boolean,
    audience: audience.optional(),
    coOwnerIds: arrayOf(uuid).optional(),
    ...fields,
  });
