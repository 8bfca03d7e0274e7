import { reminderSchema, reopeningSchema } from '#domain/schemas/tasks.js';
import { page } from '#schemas/shapes.js';
import * as shapes from '#schemas/tasks.js';
import { exportEvidence } from '#services/tasks/evidence.js';
import { getHistory } from '#services/tasks/history.js';
import { addNewcomers, countNewcomers } from '#services/tasks/newcomers.js';
import { getBreakdown, getProgress, listAssignees } from '#services/tasks/progress.js';
import { remindPending } from '#services/tasks/reminders.js';
import { reopen } from '#services/tasks/reopening.js';

export default [
  {
    route: 'GET /tasks/:id/progress',
    summary: 'How many people or locations have done a task. `late` is part of `done`',
    access: 'manager',
    returns: shapes.progress,
    run: (ctx, { params }) => getProgress(ctx, params.id),
  },
  {
    route: 'GET /tasks/:id/progress/groups',
    summary: 'Progress of the regions or locations below a group, or from the top',
    access: 'manager',
    query: shapes.breakdownQuery,
    returns: shapes.breakdown,
    run: (ctx, { params, query }) => getBreakdown(ctx, params.id, query),
  },
  {
    route: 'GET /tasks/:id/assignments',
    summary: 'The recipients whom the caller follows up, by name. `pending` is open or overdue',
    access: 'manager',
    query: shapes.assignmentsQuery,
    returns: page(shapes.assignee),
    run: (ctx, { params, query }) => listAssignees(ctx, params.id, query),
  },
  {
    route: 'GET /tasks/:id/assignments/:userId',
    summary: "An assignment with its history: the caller's own, or one that the caller follows up",
    access: 'member',
    returns: shapes.assignmentHistory,
    run: (ctx, { params }) => getHistory(ctx, params.id, params.userId),
  },
  {
    route: 'POST /tasks/:id/assignments/:userId/reopen',
    summary: "Ask for a person's or their location's work again. The earlier answer is kept",
    access: 'manager',
    body: reopeningSchema,
    returns: shapes.assignment,
    run: (ctx, { params, body }) => reopen(ctx, params.id, params.userId, body),
  },
  {
    route: 'POST /tasks/:id/remind',
    summary: 'Remind those who are pending, at most once an hour',
    access: 'manager',
    body: reminderSchema,
    returns: shapes.headcount,
    run: (ctx, { params, body }) => remindPending(ctx, params.id, body),
  },
  {
    route: 'GET /tasks/:id/newcomers',
    summary: 'How many people have joined the audience since sending',
    access: 'manager',
    returns: shapes.headcount,
    run: (ctx, { params }) => countNewcomers(ctx, params.id),
  },
  {
    route: 'POST /tasks/:id/newcomers',
    summary: 'Assign the task to those who have joined its audience',
    access: 'manager',
    returns: shapes.headcount,
    run: (ctx, { params }) => addNewcomers(ctx, params.id),
  },
  {
    route: 'GET /tasks/:id/export',
    summary: 'Every assignment and answer that the caller follows up, as CSV',
    access: 'manager',
    transaction: false,
    produces: 'text/csv',
    run: (caller, { params }) => exportEvidence(caller, params.id),
  },
];
