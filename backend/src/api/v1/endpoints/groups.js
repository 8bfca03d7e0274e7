import { groupChangesSchema, newGroupSchema } from '#domain/schemas/members.js';
import { group, groupsQuery, groupTree } from '#schemas/members.js';
import { page } from '#schemas/shapes.js';
import { changeGroup, createGroup, getGroup, getGroupTree, listGroups } from '#services/members/groups.js';

export default [
  {
    route: 'GET /groups',
    summary: 'Groups by name, with their sizes',
    access: 'member',
    query: groupsQuery,
    returns: page(group),
    run: (ctx, { query }) => listGroups(ctx, query),
  },
  {
    route: 'GET /groups/tree',
    summary: 'All groups that the caller may know, archived ones included',
    access: 'member',
    returns: groupTree,
    run: getGroupTree,
  },
  {
    route: 'GET /groups/:id',
    summary: 'One group',
    access: 'staff',
    returns: group,
    run: (ctx, { params }) => getGroup(ctx, params.id),
  },
  {
    route: 'POST /groups',
    summary: 'Make a group',
    access: 'admin',
    body: newGroupSchema,
    returns: group,
    run: (ctx, { body }) => createGroup(ctx, body),
  },
  {
    route: 'PATCH /groups/:id',
    summary: 'Rename, move, archive or restore a group, or set its time zone',
    access: 'admin',
    body: groupChangesSchema,
    returns: group,
    run: (ctx, { params, body }) => changeGroup(ctx, params.id, body),
  },
];
