import { memberChangesSchema } from '#domain/schemas/members.js';
import { member, membersQuery } from '#schemas/members.js';
import { integer, page, record } from '#schemas/shapes.js';
import { changeMember, getMember, listMembers, takeOverItems } from '#services/members/members.js';

export default [
  {
    route: 'GET /members',
    summary: 'Members and open invites, by name',
    access: 'admin',
    query: membersQuery,
    returns: page(member),
    run: (ctx, { query }) => listMembers(ctx, query),
  },
  {
    route: 'GET /members/:userId',
    summary: 'One member',
    access: 'admin',
    returns: member,
    run: (ctx, { params }) => getMember(ctx, params.userId),
  },
  {
    route: 'PATCH /members/:userId',
    summary: "Change a member's role, groups or status",
    access: 'admin',
    body: memberChangesSchema,
    returns: member,
    run: (ctx, { params, body }) => changeMember(ctx, params.userId, body),
  },
  {
    route: 'POST /members/:userId/takeover',
    summary:
      'Take over the tasks, articles, forms and documents of someone who is deactivated or no longer a manager',
    access: 'admin',
    returns: record({ count: integer }),
    run: (ctx, { params }) => takeOverItems(ctx, params.userId),
  },
];
