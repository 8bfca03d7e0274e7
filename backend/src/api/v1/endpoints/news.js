import { pageQuery } from '#domain/schemas/common.js';
import { acknowledgementSchema, articleChangesSchema, newArticleSchema } from '#domain/schemas/news.js';
import { article, articleCard, articleQuery, articlesQuery, revision } from '#schemas/news.js';
import { page } from '#schemas/shapes.js';
import { acknowledge, getArticle, listArticles, markRead } from '#services/news/reading.js';
import { changeArticle, createArticle, deleteDraft, listArticleRevisions } from '#services/news/writing.js';

export default [
  {
    route: 'GET /news',
    summary:
      "Articles without bodies, in the reader's language: those to acknowledge, the pinned, then the rest",
    access: 'member',
    shared: ({ q: search }) => !search,
    query: articlesQuery,
    returns: page(articleCard),
    run: (ctx, { query }) => listArticles(ctx, query),
  },
  {
    route: 'POST /news',
    summary: 'Write an article, which is a draft unless its status says otherwise',
    access: 'manager',
    body: newArticleSchema,
    returns: article,
    run: (ctx, { body }) => createArticle(ctx, body),
  },
  {
    route: 'GET /news/:id',
    summary:
      "An article in the reader's language or the one asked for, with its original and all translations",
    access: 'member',
    query: articleQuery,
    returns: article,
    run: (ctx, { params, query }) => getArticle(ctx, params.id, query),
  },
  {
    route: 'PATCH /news/:id',
    summary:
      'Edit, schedule, publish or archive. With a version, a save that another has overtaken is refused',
    access: 'manager',
    body: articleChangesSchema,
    returns: article,
    run: (ctx, { params, body }) => changeArticle(ctx, params.id, body),
  },
  {
    route: 'DELETE /news/:id',
    summary: 'Delete an article that was never published',
    access: 'manager',
    run: (ctx, { params }) => deleteDraft(ctx, params.id),
  },
  {
    route: 'GET /news/:id/revisions',
    summary: 'The wordings that readers have been shown, newest first',
    access: 'manager',
    query: pageQuery(),
    returns: page(revision),
    run: (ctx, { params, query }) => listArticleRevisions(ctx, params.id, query),
  },
  {
    route: 'POST /news/:id/read',
    summary: 'Mark an article as read. Only the first time counts',
    access: 'member',
    run: (ctx, { params }) => markRead(ctx, params.id),
  },
  {
    route: 'POST /news/:id/ack',
    summary: 'Confirm having read and understood an article',
    access: 'member',
    body: acknowledgementSchema,
    run: (ctx, { params, body }) => acknowledge(ctx, params.id, body),
  },
];
