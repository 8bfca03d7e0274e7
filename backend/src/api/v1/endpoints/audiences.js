import { savedAudienceSchema } from '#domain/schemas/audiences.js';
import { audience, pageQuery } from '#domain/schemas/common.js';
import { recipientBreakdown, recipientCount, savedAudience } from '#schemas/audiences.js';
import { page } from '#schemas/shapes.js';
import { breakDownAudience, countAudience } from '#services/audiences/audiences.js';
import { deleteSavedAudience, listSavedAudiences, saveAudience } from '#services/audiences/savedAudiences.js';

export default [
  {
    route: 'POST /audiences/count',
    summary: 'How many active people an audience reaches, and how many of them are partners',
    access: 'staff',
    readOnly: true,
    body: audience(),
    returns: recipientCount,
    run: (ctx, { body }) => countAudience(ctx, body),
  },
  {
    route: 'POST /audiences/breakdown',
    summary: 'Whom an audience reaches, by location and by language',
    access: 'manager',
    readOnly: true,
    body: audience(),
    returns: recipientBreakdown,
    run: (ctx, { body }) => breakDownAudience(ctx, body),
  },
  {
    route: 'GET /audiences/saved',
    summary: "The audiences that the organization's managers have saved",
    access: 'manager',
    query: pageQuery(),
    returns: page(savedAudience),
    run: (ctx, { query }) => listSavedAudiences(ctx, query),
  },
  {
    route: 'POST /audiences/saved',
    summary: 'Save an audience under a name',
    access: 'manager',
    body: savedAudienceSchema,
    returns: savedAudience,
    run: (ctx, { body }) => saveAudience(ctx, body),
  },
  {
    route: 'DELETE /audiences/saved/:id',
    summary: 'Delete a saved audience',
    access: 'manager',
    run: (ctx, { params }) => deleteSavedAudience(ctx, params.id),
  },
];
