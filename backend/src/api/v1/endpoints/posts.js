import { pageQuery } from '#domain/schemas/common.js';
import { ballotSchema, newPostSchema, postChangesSchema } from '#domain/schemas/posts.js';
import { post, postTrace } from '#schemas/posts.js';
import { page } from '#schemas/shapes.js';
import { createPost, deletePost, editPost } from '#services/posts/posts.js';
import { likePost, vote } from '#services/posts/reactions.js';
import { getPost, listPosts, listPostsToModerate } from '#services/posts/reading.js';

export default [
  {
    route: 'GET /posts',
    summary: 'The timeline: posts and polls, newest first',
    access: 'member',
    shared: true,
    query: pageQuery(),
    returns: page(post),
    run: (ctx, { query }) => listPosts(ctx, query),
  },
  {
    route: 'POST /posts',
    summary: 'Share a post or, as a manager, a poll',
    access: 'member',
    body: newPostSchema,
    returns: post,
    run: (ctx, { body }) => createPost(ctx, body),
  },
  {
    route: 'GET /posts/moderation',
    summary: 'Author and time of the posts that the caller cannot read',
    access: 'manager',
    query: pageQuery(),
    returns: page(postTrace),
    run: (ctx, { query }) => listPostsToModerate(ctx, query),
  },
  {
    route: 'GET /posts/:id',
    summary: 'One post or poll',
    access: 'member',
    returns: post,
    run: (ctx, { params }) => getPost(ctx, params.id),
  },
  {
    route: 'PATCH /posts/:id',
    summary: "Change the text or files of one's own post",
    access: 'member',
    body: postChangesSchema,
    returns: post,
    run: (ctx, { params, body }) => editPost(ctx, params.id, body),
  },
  {
    route: 'DELETE /posts/:id',
    summary: "Delete one's own post or, as a manager, any",
    access: 'member',
    run: (ctx, { params }) => deletePost(ctx, params.id),
  },
  {
    route: 'PUT /posts/:id/like',
    summary: 'Like a post',
    access: 'member',
    returns: post,
    run: (ctx, { params }) => likePost(ctx, params.id, true),
  },
  {
    route: 'DELETE /posts/:id/like',
    summary: 'Take a like back',
    access: 'member',
    returns: post,
    run: (ctx, { params }) => likePost(ctx, params.id, false),
  },
  {
    route: 'PUT /posts/:id/vote',
    summary: "Cast or change one's ballot, until the poll closes",
    access: 'member',
    body: ballotSchema,
    returns: post,
    run: (ctx, { params, body }) => vote(ctx, params.id, body.optionIds),
  },
];
