-- The second wall between organizations. FORCE makes it hold for the tables' owner too.
CREATE PROCEDURE isolate_by_organization(target regclass, org_column name DEFAULT 'org_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', target);
  EXECUTE format($policy$
    CREATE POLICY own_organization ON %s USING (
      %I = (SELECT nullif(current_setting('crewline.org', true), '')::uuid)
      OR (SELECT current_setting('crewline.all_orgs', true) = 'on'))$policy$, target, org_column);
END $$;

-- For what belongs to a person and to no organization: work inside an organization sees none of it.
CREATE PROCEDURE hide_from_organizations(target regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', target);
  EXECUTE format($policy$
    CREATE POLICY outside_organizations ON %s
    USING ((SELECT current_setting('crewline.all_orgs', true) = 'on'))$policy$, target);
END $$;

CREATE TABLE secrets (
  name text PRIMARY KEY,
  value text NOT NULL
);
CALL hide_from_organizations('secrets');

CREATE TABLE attempt_counts (
  key_hash text PRIMARY KEY,
  count integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  avatar_url text,
  language text,
  is_operator boolean NOT NULL DEFAULT false,
  deletion_requested_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CALL hide_from_organizations('users');

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_agent text NOT NULL,
  used_generation integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  refreshed_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);
CALL hide_from_organizations('refresh_tokens');

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  default_language text NOT NULL,
  sector text NOT NULL,
  time_zone text NOT NULL DEFAULT 'UTC',
  read_tracking text NOT NULL DEFAULT 'aggregate',
  members_post_to_all boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL
);
CALL isolate_by_organization('organizations', 'id');

-- A membership carries a copy of the profile, so that an organization's queries never touch users.
-- It outlives its user, as the "Former member" that content points to.
CREATE TABLE memberships (
  org_id uuid NOT NULL REFERENCES organizations,
  user_id uuid NOT NULL,
  role text NOT NULL CHECK (role IN ('member', 'manager', 'admin', 'partner')),
  status text NOT NULL CHECK (status IN ('active', 'deactivated', 'pending')),
  access_ends_at timestamptz(3),
  -- It exists only through links with other organizations, which then decide its status and end.
  linked boolean NOT NULL DEFAULT false,
  -- No link gives this person anything here.
  barred boolean NOT NULL DEFAULT false,
  -- Kept for partners only, for the access review.
  last_active_at timestamptz(3),
  email text,
  -- Null once the person has deleted their account.
  display_name text CHECK (display_name IS NOT NULL OR status = 'deactivated'),
  sort_name text COLLATE "C" NOT NULL,
  avatar_url text,
  language text,
  joined_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, user_id)
);
CREATE INDEX ON memberships (user_id);
CREATE INDEX ON memberships (org_id, sort_name, user_id);
CREATE INDEX ON memberships (org_id, email);
CREATE INDEX ON memberships (org_id, role) WHERE role <> 'member';
CREATE INDEX ON memberships (access_ends_at) WHERE access_ends_at IS NOT NULL AND status = 'active';
CALL isolate_by_organization('memberships');

CREATE TABLE groups (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  sort_name text COLLATE "C" NOT NULL,
  kind text NOT NULL CHECK (kind IN ('team', 'location', 'region', 'partner')),
  parent_id uuid REFERENCES groups,
  -- From the top of the tree down to the group itself.
  path uuid[] NOT NULL,
  time_zone text,
  -- Its own zone or the nearest one above; null leaves it to the organization.
  inherited_time_zone text,
  archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON groups (org_id, sort_name, id);
CREATE INDEX ON groups (parent_id);
CALL isolate_by_organization('groups');

-- A row for each group that a person was put in (direct), and for every group above those.
CREATE TABLE group_members (
  org_id uuid NOT NULL,
  group_id uuid NOT NULL REFERENCES groups,
  user_id uuid NOT NULL,
  direct boolean NOT NULL,
  -- Only a link puts the person here, until ends_at.
  linked boolean NOT NULL DEFAULT false,
  ends_at timestamptz(3),
  PRIMARY KEY (org_id, group_id, user_id) INCLUDE (ends_at)
);
CREATE INDEX ON group_members (org_id, user_id) INCLUDE (group_id, direct, ends_at);
CALL isolate_by_organization('group_members');

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  email text NOT NULL,
  role text NOT NULL,
  group_ids uuid[] NOT NULL,
  display_name text,
  sort_name text COLLATE "C" NOT NULL,
  language text,
  access_ends_at timestamptz(3),
  invited_at timestamptz(3) NOT NULL,
  UNIQUE (org_id, email)
);
CREATE INDEX ON invites (org_id, sort_name, id);
CALL isolate_by_organization('invites');

CREATE TABLE link_tokens (
  token_hash text PRIMARY KEY,
  purpose text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  invite_id uuid REFERENCES invites ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON link_tokens (user_id);
CREATE INDEX ON link_tokens (invite_id);
CALL hide_from_organizations('link_tokens');

-- What tasks, articles, forms, posts and documents have in common. Each keeps the rest in a table of its own.
CREATE TABLE items (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  kind text NOT NULL,
  author_id uuid NOT NULL,
  -- Who answers for the item: its author, or the admin who took it over.
  steward_id uuid NOT NULL,
  co_owner_ids uuid[] NOT NULL,
  audience jsonb NOT NULL,
  -- Whether the audience can read it now.
  live boolean NOT NULL,
  published_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON items (org_id, author_id);
CREATE INDEX ON items (org_id, kind, created_at, id);
CALL isolate_by_organization('items');

-- Who may read an item. A principal is the organization, a group, a person, or the organization's admins.
CREATE TABLE audience_rows (
  org_id uuid NOT NULL,
  kind text NOT NULL,
  principal_id uuid NOT NULL,
  is_owner boolean NOT NULL,
  listed_at timestamptz(3) NOT NULL,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  PRIMARY KEY (item_id, principal_id, is_owner)
);
CREATE INDEX audience_rows_feed ON audience_rows (org_id, kind, principal_id, is_owner, listed_at, item_id);
CALL isolate_by_organization('audience_rows');

CREATE TABLE saved_audiences (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  sort_name text COLLATE "C" NOT NULL,
  audience jsonb NOT NULL,
  creator_id uuid NOT NULL
);
CREATE INDEX ON saved_audiences (org_id, sort_name, id);
CALL isolate_by_organization('saved_audiences');

CREATE TABLE client_requests (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  scope text NOT NULL,
  client_id text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (org_id, user_id, scope, client_id)
);
CALL isolate_by_organization('client_requests');

CREATE TABLE audit_entries (
  org_id uuid NOT NULL REFERENCES organizations,
  id uuid NOT NULL,
  actor_id uuid,
  action text NOT NULL,
  target_id uuid,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, id)
);
CALL isolate_by_organization('audit_entries');

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries EXECUTE FUNCTION refuse_change();
