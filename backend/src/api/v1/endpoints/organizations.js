import { newOrganizationSchema, organizationChangesSchema } from '#domain/schemas/accounts.js';
import { organization } from '#schemas/accounts.js';
import { changeOrganization, createOrganization, getOrganization } from '#services/accounts/organizations.js';

export default [
  {
    route: 'POST /organizations',
    summary: 'Make an organization and invite its first admin',
    access: 'operator',
    body: newOrganizationSchema,
    returns: organization,
    run: (ctx, { body }) => createOrganization(ctx, body),
  },
  {
    route: 'GET /organization',
    summary: 'The active organization',
    access: 'member',
    returns: organization,
    run: getOrganization,
  },
  {
    route: 'PATCH /organization',
    summary: "Change the active organization's settings",
    access: 'admin',
    body: organizationChangesSchema,
    returns: organization,
    run: (ctx, { body }) => changeOrganization(ctx, body),
  },
];
