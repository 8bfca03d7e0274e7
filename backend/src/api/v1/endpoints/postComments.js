import { pageQuery } from '#domain/schemas/common.js';
import { commentChangesSchema, newCommentSchema } from '#domain/schemas/posts.js';
import { comment } from '#schemas/posts.js';
import { page } from '#schemas/shapes.js';
import { addComment, deleteComment, editComment, listComments } from '#services/posts/comments.js';

export default [
  {
    route: 'GET /posts/:id/comments',
    summary: 'The comments on a post that the caller may see, newest first',
    access: 'member',
    query: pageQuery(),
    returns: page(comment),
    run: (ctx, { params, query }) => listComments(ctx, params.id, query),
  },
  {
    route: 'POST /posts/:id/comments',
    summary: 'Comment on a post',
    access: 'member',
    body: newCommentSchema,
    returns: comment,
    run: (ctx, { params, body }) => addComment(ctx, params.id, body),
  },
  {
    route: 'PATCH /posts/:id/comments/:commentId',
    summary: "Change one's own comment",
    access: 'member',
    body: commentChangesSchema,
    returns: comment,
    run: (ctx, { params, body }) => editComment(ctx, params, body.text),
  },
  {
    route: 'DELETE /posts/:id/comments/:commentId',
    summary: "Delete one's own comment",
    access: 'member',
    run: (ctx, { params }) => deleteComment(ctx, params),
  },
];
