import { pageQuery } from '#domain/schemas/common.js';
import { accessReview, partner, partnersQuery } from '#schemas/partners.js';
import { page, person } from '#schemas/shapes.js';
import { exportReview, listKnownPeople, listPartners, reviewPartner } from '#services/partners/review.js';

export default [
  {
    route: 'GET /partners',
    summary: 'The partners who have access now',
    query: partnersQuery,
    returns: page(partner),
    run: (ctx, { query }) => listPartners(ctx, query),
  },
  {
    route: 'GET /partners/export',
    summary: 'The access review of all partners',
    transaction: false,
    produces: 'text/csv',
    run: exportReview,
  },
  {
    route: 'GET /partners/:userId',
    summary: 'Where a partner comes from, and how much they can read',
    returns: accessReview,
    run: (ctx, { params }) => reviewPartner(ctx, params.userId),
  },
  {
    route: 'GET /partners/:userId/people',
    summary: 'The people whom a partner can find',
    query: pageQuery(),
    returns: page(person),
    run: (ctx, { params, query }) => listKnownPeople(ctx, params.userId, query),
  },
].map((route) => ({ ...route, access: 'admin' }));
