CREATE TABLE conversations (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  title text,
  -- The two people of a direct conversation, in order. Null for a group.
  pair uuid[],
  -- Neither of these is indexed, so that a new message rewrites the row in place.
  last_seq integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL,
  UNIQUE (org_id, pair)
) WITH (fillfactor = 70);
CALL isolate_by_organization('conversations');

CREATE TABLE participants (
  org_id uuid NOT NULL,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL,
  read_seq integer NOT NULL DEFAULT 0,
  has_left boolean NOT NULL DEFAULT false,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON participants (user_id, org_id);
CALL isolate_by_organization('participants');

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  -- 1, 2, 3 within a conversation, without gaps, so that a client can tell when it has missed one.
  seq integer NOT NULL,
  sender_id uuid NOT NULL,
  client_id text COLLATE "C" NOT NULL,
  text text NOT NULL,
  attachments jsonb NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  deleted_at timestamptz(3),
  UNIQUE (conversation_id, seq),
  UNIQUE (sender_id, org_id, client_id)
);
CALL isolate_by_organization('messages');
