-- Totals are kept here, so that a feed never counts.
CREATE TABLE posts (
  id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  org_id uuid NOT NULL,
  text text NOT NULL,
  media jsonb NOT NULL,
  -- { options: [{ id, text, votes }], multi, closesAt, voterCount }
  poll jsonb,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  edited_at timestamptz(3)
) WITH (fillfactor = 90);
CALL isolate_by_organization('posts');

-- For moderation: every manager reads what went to the whole organization, so only the rest is looked through.
CREATE INDEX items_narrow_posts ON items (org_id, created_at, id)
  WHERE kind = 'post' AND audience @> '{"allOrg": false}';

-- One person's share of a post's totals. A partner's totals are the sum over the people it knows.
CREATE TABLE post_reactions (
  org_id uuid NOT NULL,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL,
  liked boolean NOT NULL,
  comment_count integer NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_reactions (user_id);
CALL isolate_by_organization('post_reactions');

CREATE TABLE post_comments (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3)
);
CREATE INDEX ON post_comments (post_id, created_at, id);
CREATE INDEX ON post_comments (author_id);
CALL isolate_by_organization('post_comments');

-- Read only by their own voter.
CREATE TABLE poll_votes (
  org_id uuid NOT NULL,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL,
  option_ids uuid[] NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON poll_votes (user_id);
CALL isolate_by_organization('poll_votes');
