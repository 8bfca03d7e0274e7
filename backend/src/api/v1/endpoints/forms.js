import { formChangesSchema, newFormSchema } from '#domain/schemas/forms.js';
import { form, formListing, formQuery, formsQuery, readableForm } from '#schemas/forms.js';
import { page } from '#schemas/shapes.js';
import { changeForm, createForm, deleteForm } from '#services/forms/editing.js';
import { getForm, listForms } from '#services/forms/forms.js';

export default [
  {
    route: 'GET /forms',
    summary: 'Forms, newest first: those open to the caller, their own, or those that a task can carry',
    access: 'member',
    query: formsQuery,
    returns: page(formListing),
    run: (ctx, { query }) => listForms(ctx, query),
  },
  {
    route: 'POST /forms',
    summary: 'Make a form, as a draft or published to an audience',
    access: 'manager',
    body: newFormSchema,
    returns: form,
    run: (ctx, { body }) => createForm(ctx, body),
  },
  {
    route: 'GET /forms/:id',
    summary: "A form in the reader's language, or for its owners as it was written",
    access: 'member',
    query: formQuery,
    returns: readableForm,
    run: (ctx, { params, query }) => getForm(ctx, params.id, query),
  },
  {
    route: 'PATCH /forms/:id',
    summary: 'Edit, publish or archive a form. Editing one that is in use makes a new version',
    access: 'manager',
    body: formChangesSchema,
    returns: form,
    run: (ctx, { params, body }) => changeForm(ctx, params.id, body),
  },
  {
    route: 'DELETE /forms/:id',
    summary: 'Delete a form that has no responses and is in no task',
    access: 'manager',
    run: (ctx, { params }) => deleteForm(ctx, params.id),
  },
];
