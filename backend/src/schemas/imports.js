import { GROUP_KINDS, ROLES } from '#domain/roles.js';
import { choice } from '#domain/schemas/common.js';
import { STAFF_LIST_ENCODINGS } from '#domain/staffList.js';
import { yup } from '#domain/validation.js';
import { arrayOf, integer, oneOf, record, string } from './shapes.js';

export const importQuery = yup.object({
  dryRun: yup.boolean().default(false),
  encoding: choice(STAFF_LIST_ENCODINGS).default('utf-8'),
  newGroupKind: choice(GROUP_KINDS.filter((kind) => kind !== 'partner')).default('team'),
  /** How many rows and problems the reply lists. Its summary counts them all. */
  maxRows: yup.number().integer().min(1),
});

export const importReport = record({
  rows: arrayOf(
    record({
      row: integer,
      email: string,
      displayName: string.nullable(),
      role: oneOf(ROLES),
      groups: arrayOf(string),
      language: string.nullable(),
      action: oneOf(['invite', 'change', 'none', 'skip']),
    }),
  ),
  problems: arrayOf(record({ row: integer, column: string.nullable(), message: string })),
  newGroups: arrayOf(record({ name: string, kind: oneOf(GROUP_KINDS) })),
  ignoredColumns: arrayOf(string),
  summary: record({ invite: integer, change: integer, none: integer, skip: integer, problems: integer }),
});
