CREATE TABLE articles (
  id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  org_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'scheduled', 'published', 'archived')),
  language text NOT NULL,
  pinned boolean NOT NULL,
  requires_ack boolean NOT NULL,
  publish_at timestamptz(3),
  cover jsonb,
  attachments jsonb NOT NULL,
  -- The pictures inside its texts.
  images jsonb NOT NULL,
  -- 'named' only while every read of it has been made under that setting.
  read_tracking text NOT NULL,
  -- Counts saves, so that one made on an older state is noticed.
  version integer NOT NULL,
  revision integer NOT NULL,
  -- The last revisions that changed the wording, and that asked for acknowledgement anew.
  text_revision integer NOT NULL,
  ack_revision integer NOT NULL,
  editor_id uuid NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON articles (org_id, status, updated_at, id) WHERE status <> 'published';
CREATE INDEX ON articles (publish_at) WHERE status = 'scheduled';
CALL isolate_by_organization('articles');

-- The original, in the article's own language, and its translations.
CREATE TABLE article_texts (
  org_id uuid NOT NULL,
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  language text NOT NULL,
  title text NOT NULL,
  excerpt text NOT NULL,
  source_revision integer NOT NULL,
  machine boolean NOT NULL,
  version integer NOT NULL,
  image_urls text[] NOT NULL,
  body text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  PRIMARY KEY (article_id, language)
);
CALL isolate_by_organization('article_texts');

CREATE TABLE article_revisions (
  org_id uuid NOT NULL,
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  revision integer NOT NULL,
  language text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  material boolean NOT NULL,
  editor_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (article_id, revision)
);
CALL isolate_by_organization('article_revisions');

-- The audience rows of published articles that are pinned or must be acknowledged, so that a list finds
-- them without looking at the others.
CREATE TABLE article_highlights (
  org_id uuid NOT NULL,
  principal_id uuid NOT NULL,
  is_owner boolean NOT NULL,
  article_id uuid NOT NULL,
  listed_at timestamptz(3) NOT NULL,
  author_id uuid NOT NULL,
  pinned boolean NOT NULL,
  ack_revision integer,
  PRIMARY KEY (article_id, principal_id, is_owner),
  FOREIGN KEY (article_id, principal_id, is_owner) REFERENCES audience_rows ON DELETE CASCADE
);
CREATE INDEX ON article_highlights (org_id, principal_id);
CALL isolate_by_organization('article_highlights');

CREATE TABLE article_reads (
  org_id uuid NOT NULL,
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  user_id uuid NOT NULL,
  read_at timestamptz(3) NOT NULL,
  PRIMARY KEY (article_id, user_id)
);
CREATE INDEX ON article_reads (user_id, article_id);
CALL isolate_by_organization('article_reads');

CREATE TABLE article_acknowledgements (
  org_id uuid NOT NULL,
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  -- The article's ack_revision at the time: there is one record for each time that it asked.
  ack_revision integer NOT NULL,
  user_id uuid NOT NULL,
  revision integer NOT NULL,
  language text NOT NULL,
  -- The revision that the shown text was made from, and whether a machine made it.
  source_revision integer NOT NULL,
  machine boolean NOT NULL,
  acknowledged_at timestamptz(3) NOT NULL,
  PRIMARY KEY (article_id, ack_revision, user_id)
);
CREATE INDEX ON article_acknowledgements (user_id, article_id, ack_revision);
CALL isolate_by_organization('article_acknowledgements');

-- The readers at publication, by location and language. Each is in exactly one row.
CREATE TABLE article_cohorts (
  org_id uuid NOT NULL,
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  location_id uuid,
  language text NOT NULL,
  user_ids uuid[] NOT NULL
);
CREATE INDEX ON article_cohorts (article_id);
CALL isolate_by_organization('article_cohorts');

-- Running totals for the cards. Reads add to them; a change of the roster calls for a recount.
CREATE TABLE article_tallies (
  article_id uuid PRIMARY KEY REFERENCES articles ON DELETE CASCADE,
  org_id uuid NOT NULL,
  recipients integer NOT NULL DEFAULT 0,
  read integer NOT NULL DEFAULT 0,
  acknowledged integer NOT NULL DEFAULT 0,
  roster_version bigint NOT NULL DEFAULT 0,
  -- When the first reader's access ends by itself.
  valid_until timestamptz(3),
  next_recount_at timestamptz(3) NOT NULL
) WITH (fillfactor = 70);
CALL isolate_by_organization('article_tallies');

CREATE TABLE roster_versions (
  org_id uuid PRIMARY KEY REFERENCES organizations,
  version bigint NOT NULL
);
CALL isolate_by_organization('roster_versions');
