import { peopleLookup, peopleQuery } from '#schemas/members.js';
import { page, person } from '#schemas/shapes.js';
import { findPeople, lookUpPeople } from '#services/members/people.js';

export default [
  {
    route: 'GET /people',
    summary: 'Search the active people whom the caller may know, by name',
    access: 'member',
    query: peopleQuery,
    returns: page(person),
    run: (ctx, { query }) => findPeople(ctx, query),
  },
  {
    route: 'POST /people/lookup',
    summary: 'The names of active people whose ids the caller has',
    access: 'member',
    readOnly: true,
    body: peopleLookup,
    returns: page(person),
    run: (ctx, { body }) => lookUpPeople(ctx, body.userIds),
  },
];
