import { pageQuery } from '#domain/schemas/common.js';
import { acknowledgement, breakdown, peopleQuery, reach, reader, reminderRequest } from '#schemas/news.js';
import { page } from '#schemas/shapes.js';
import { exportAcknowledgements, exportReach } from '#services/news/exports.js';
import { listPeople, listRecords, remind } from '#services/news/followUp.js';
import { getBreakdown, getReach } from '#services/news/reach.js';

export default [
  {
    route: 'GET /news/:id/reach',
    summary: 'How many of its current readers have read and acknowledged an article',
    access: 'manager',
    returns: reach,
    run: (ctx, { params }) => getReach(ctx, params.id),
  },
  {
    route: 'GET /news/:id/reach/breakdown',
    summary: 'Reads over time, by location and by language',
    access: 'manager',
    returns: breakdown,
    run: (ctx, { params }) => getBreakdown(ctx, params.id),
  },
  {
    route: 'GET /news/:id/reach/export',
    summary: 'Totals and breakdowns as CSV, with a row for each reader under named tracking',
    access: 'manager',
    transaction: false,
    produces: 'text/csv',
    run: (caller, { params }) => exportReach(caller, params.id),
  },
  {
    route: 'GET /news/:id/people',
    summary: 'Who has acknowledged or is pending, and under named tracking who has read or not',
    access: 'manager',
    query: peopleQuery,
    returns: page(reader),
    run: (ctx, { params, query }) => listPeople(ctx, params.id, query),
  },
  {
    route: 'GET /news/:id/acknowledgements',
    summary: 'Every acknowledgement on record, also of earlier revisions',
    access: 'manager',
    query: pageQuery(),
    returns: page(acknowledgement),
    run: (ctx, { params, query }) => listRecords(ctx, params.id, query),
  },
  {
    route: 'GET /news/:id/acknowledgements/export',
    summary: 'Acknowledgements, and who is pending, as CSV',
    access: 'manager',
    transaction: false,
    produces: 'text/csv',
    run: (caller, { params }) => exportAcknowledgements(caller, params.id),
  },
  {
    route: 'POST /news/:id/remind',
    summary: 'Remind those who have not read, or not acknowledged, without naming or counting them',
    access: 'manager',
    body: reminderRequest,
    run: (ctx, { params, body }) => remind(ctx, params.id, body),
  },
];
