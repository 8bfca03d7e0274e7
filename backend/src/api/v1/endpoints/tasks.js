import { completionSchema, newTaskSchema, taskChangesSchema, ticksSchema } from '#domain/schemas/tasks.js';
import { page } from '#schemas/shapes.js';
import { assignment, listedTask, task, tasksQuery } from '#schemas/tasks.js';
import { changeTask, closeTask, createTask, deleteTask } from '#services/tasks/composing.js';
import { markDone, saveTicks } from '#services/tasks/doing.js';
import { getTask, listTasks } from '#services/tasks/reading.js';
import { pauseSeries, resumeSeries } from '#services/tasks/schedules.js';

export default [
  {
    route: 'GET /tasks',
    summary:
      "The caller's assignments in one `state`, most urgent first; otherwise tasks by date, such as `owned` ones",
    access: 'member',
    shared: true,
    query: tasksQuery,
    returns: page(listedTask),
    run: (ctx, { query }) => listTasks(ctx, query),
  },
  {
    route: 'GET /tasks/:id',
    summary: "A task in the caller's language, with its form and the caller's assignment",
    access: 'member',
    returns: task,
    run: (ctx, { params }) => getTask(ctx, params.id),
  },
  {
    route: 'POST /tasks',
    summary: 'Send a task now, at `sendAt` or on every `repeat`, or keep it as a draft',
    access: 'manager',
    body: newTaskSchema,
    returns: task,
    run: (ctx, { body }) => createTask(ctx, body),
  },
  {
    route: 'PATCH /tasks/:id',
    summary: 'Change a task, or send a draft',
    access: 'manager',
    body: taskChangesSchema,
    returns: task,
    run: (ctx, { params, body }) => changeTask(ctx, params.id, body),
  },
  {
    route: 'DELETE /tasks/:id',
    summary: 'Delete a task that has not been sent, or a series. Its runs stay',
    access: 'manager',
    run: (ctx, { params }) => deleteTask(ctx, params.id),
  },
  {
    route: 'POST /tasks/:id/close',
    summary: 'Close a task for good, or end a series',
    access: 'manager',
    returns: task,
    run: (ctx, { params }) => closeTask(ctx, params.id),
  },
  {
    route: 'POST /tasks/:id/pause',
    summary: 'Pause a series',
    access: 'manager',
    returns: task,
    run: (ctx, { params }) => pauseSeries(ctx, params.id),
  },
  {
    route: 'POST /tasks/:id/resume',
    summary: 'Resume a series with its next run',
    access: 'manager',
    returns: task,
    run: (ctx, { params }) => resumeSeries(ctx, params.id),
  },
  {
    route: 'PUT /tasks/:id/ticks',
    summary: 'Store which checklist items the caller has ticked',
    access: 'member',
    body: ticksSchema,
    returns: assignment,
    run: (ctx, { params, body }) => saveTicks(ctx, params.id, body),
  },
  {
    route: 'POST /tasks/:id/done',
    summary: 'Complete a task, for oneself or for a location',
    access: 'member',
    body: completionSchema,
    returns: assignment,
    run: (ctx, { params, body }) => markDone(ctx, params.id, body),
  },
];
