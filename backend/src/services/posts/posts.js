import { contentProblem } from '#domain/schemas/posts.js';
import { forbidden, invalid, Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { isAuthor, lockDeletablePost, lockOwnPost, mayCreatePoll } from '#policies/posts.js';
import { findContent, insertPost, updateContent } from '#repositories/posts/posts.js';
import { holdFiles } from '../files/holding.js';
import { createItem, removeItem } from '../items/items.js';
import { audit } from '../shared/audit.js';
import { createOnce } from '../shared/createOnce.js';
import { announceChange, announceItemChange, notify } from '../shared/notify.js';
import { getPost, isSettled, presentPost } from './reading.js';

const UNTOUCHED = { likeCount: 0, commentCount: 0, editedAt: null };

const holdMedia = (ctx, id, media) => holdFiles(ctx, { kind: 'item', id }, media, { field: 'media' });

const openPoll = ({ options, multi, closesAt }) => ({
  options: options.map(({ text }) => ({ id: newId(), text, votes: 0 })),
  multi,
  closesAt: new Date(closesAt).toJSON(),
  voterCount: 0,
});

async function publish(ctx, id, { text, media, audience, poll }) {
  const item = await createItem(ctx, { id, kind: 'post', audience, live: true });
  const content = {
    id,
    text,
    media: media.length ? await holdMedia(ctx, id, media) : [],
    poll: poll && openPoll(poll),
  };
  const { author } = await insertPost(ctx, content);
  if (poll) {
    await notify(ctx, { kind: 'poll', id, audience });
    announceChange(ctx, item, [item.authorId]);
  } else announceItemChange(ctx, item);
  return presentPost(ctx, { ...item, ...content, ...UNTOUCHED, author });
}

export async function createPost(ctx, input) {
  if (input.poll && !mayCreatePoll(ctx.actor)) throw forbidden();
  let created;
  const id = await createOnce(ctx, 'post', input.clientId, async (newPostId) => {
    created = await publish(ctx, newPostId, input);
  });
  return created ?? getPost(ctx, id);
}

export async function editPost(ctx, id, changes) {
  const post = await lockOwnPost(ctx, id);
  const content = { ...(await findContent(ctx, id)), ...changes };
  if (isSettled(content.poll)) throw new Refusal('POLL_HAS_VOTES');
  const lack = contentProblem(content);
  if (lack) throw invalid({ text: lack });
  if (changes.media) content.media = await holdMedia(ctx, id, changes.media);
  await updateContent(ctx, id, content);
  announceItemChange(ctx, post);
  return getPost(ctx, id);
}

export async function deletePost(ctx, id) {
  const { post, unread } = await lockDeletablePost(ctx, id);
  await removeItem(ctx, post);
  if (isAuthor(ctx.actor, post)) return;
  await audit(ctx, 'post.moderated', id, { authorId: post.authorId, outsideAudience: unread });
}
