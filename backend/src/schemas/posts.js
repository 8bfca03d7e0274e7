import { attachment } from './files.js';
import { arrayOf, audience, boolean, integer, oneOf, person, record, string, time, uuid } from './shapes.js';

const poll = record({
  options: arrayOf(record({ id: uuid, text: string, votes: integer })),
  multi: boolean,
  closesAt: time,
  closed: boolean,
  voterCount: integer,
  myOptionIds: arrayOf(uuid),
});

export const postTrace = record({ id: uuid, author: person, createdAt: time });

const written = postTrace.shape({ authorId: uuid, text: string, editedAt: time.nullable() });

export const comment = written.shape({ postId: uuid });

/** `partnersRead` is left out of feeds, and of a post that was just made. */
export const post = written.shape({
  orgId: uuid,
  kind: oneOf(['post', 'poll']),
  media: arrayOf(attachment),
  poll: poll.nullable(),
  audience: audience.optional(),
  likeCount: integer,
  commentCount: integer,
  liked: boolean,
  canEdit: boolean,
  canDelete: boolean,
  partnersRead: boolean.optional(),
});
