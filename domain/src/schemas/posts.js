import { isEmptyAudience } from '../audiences.js';
import { LIMITS } from '../limits.js';
import { isPollClosed } from '../polls.js';
import { problem, yup } from '../validation.js';
import { attachments, audience, clientId, ids, instant, listOf, text } from './common.js';

export const POST_LIMITS = { text: 10_000, comment: 2000, minOptions: 2, maxOptions: 10 };

function areDistinct(options) {
  const texts = (options ?? []).map((option) => option?.text).filter(Boolean);
  return new Set(texts).size === texts.length;
}

const option = yup.object({ text: text(LIMITS.title).required() }).required();

const poll = yup
  .object({
    options: listOf(option, POST_LIMITS.maxOptions)
      .min(POST_LIMITS.minOptions)
      .required()
      .test('distinct', problem('posts:sameOptions'), areDistinct),
    multi: yup.boolean().default(false),
    closesAt: instant().required(),
  })
  .nullable()
  .default(undefined);

/** A poll needs its question, and a post some text or a file. */
export function contentProblem({ text: written, media, poll: asked }) {
  if (written) return null;
  if (asked) return problem('validation:required');
  return media?.length ? null : problem('posts:empty');
}

export const newPostSchema = yup
  .object({
    text: text(POST_LIMITS.text).default(''),
    media: attachments().default([]),
    audience: audience().required(),
    poll,
    clientId: clientId(),
  })
  .test('content', (post, { createError }) => {
    const message = contentProblem(post);
    return !message || createError({ path: 'text', message });
  });

/** What the composer asks besides. The server takes a closing time in the past, as it does a deadline. */
export const composedPostSchema = newPostSchema.shape({
  audience: audience().test(
    'chosen',
    problem('validation:audienceEmpty'),
    (chosen) => !isEmptyAudience(chosen),
  ),
  poll: poll.test('open', (asked, { createError }) =>
    asked?.closesAt && isPollClosed(asked, new Date())
      ? createError({ path: 'poll.closesAt', message: problem('posts:closesInPast') })
      : true,
  ),
});

export const postChangesSchema = yup.object({ text: text(POST_LIMITS.text), media: attachments() });

export const commentChangesSchema = yup.object({ text: text(POST_LIMITS.comment).required() });

export const newCommentSchema = commentChangesSchema.shape({ clientId: clientId() });

export const ballotSchema = yup.object({ optionIds: ids(POST_LIMITS.maxOptions).min(1).required() });
