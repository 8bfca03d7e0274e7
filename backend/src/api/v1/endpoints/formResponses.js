import { responseSchema } from '#domain/schemas/forms.js';
import { response, responseAsAsked, responsesQuery, selectionQuery, summary } from '#schemas/forms.js';
import { page } from '#schemas/shapes.js';
import { respond } from '#services/forms/responding.js';
import { exportResponses, getResponse, listResponses } from '#services/forms/responses.js';
import { summarizeResponses } from '#services/forms/summary.js';

export default [
  {
    route: 'POST /forms/:id/responses',
    summary: 'Answer a version of a form, alone or for a task',
    access: 'member',
    body: responseSchema,
    returns: response,
    run: (ctx, { params, body }) => respond(ctx, params.id, body),
  },
  {
    route: 'GET /forms/:id/responses',
    summary: 'The responses that the caller follows up on, newest first',
    access: 'manager',
    query: responsesQuery,
    returns: page(response),
    run: (ctx, { params, query }) => listResponses(ctx, params.id, query),
  },
  {
    route: 'GET /forms/:id/summary',
    summary: 'Those responses counted by version and by option',
    access: 'manager',
    query: selectionQuery,
    returns: summary,
    run: (ctx, { params, query }) => summarizeResponses(ctx, params.id, query),
  },
  {
    route: 'GET /forms/:id/export',
    summary: 'Those responses as a spreadsheet',
    access: 'manager',
    transaction: false,
    query: selectionQuery,
    produces: 'text/csv',
    run: (caller, { params, query }) => exportResponses(caller, params.id, query),
  },
  {
    route: 'GET /responses/:id',
    summary: 'One response, with the form as it was asked',
    access: 'member',
    returns: responseAsAsked,
    run: (ctx, { params }) => getResponse(ctx, params.id),
  },
];
