-- A host (org_id) offers a partner group by a code; a guest organization binds one of its own groups to it.
CREATE TABLE group_links (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  group_id uuid NOT NULL REFERENCES groups,
  guest_org_id uuid REFERENCES organizations,
  guest_group_id uuid REFERENCES groups,
  status text NOT NULL CHECK (status IN ('offered', 'active', 'ended')),
  code_hash text UNIQUE,
  code_expires_at timestamptz(3),
  requires_approval boolean NOT NULL,
  ends_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON group_links (org_id);
CREATE INDEX ON group_links (guest_org_id);
CALL isolate_by_organization('group_links');
CREATE POLICY guest_reads ON group_links FOR SELECT
  USING (guest_org_id = (SELECT nullif(current_setting('crewline.org', true), '')::uuid));

-- The guest group's active staff, as the host holds them.
CREATE TABLE link_people (
  org_id uuid NOT NULL,
  link_id uuid NOT NULL REFERENCES group_links,
  user_id uuid NOT NULL,
  approved boolean NOT NULL,
  added_at timestamptz(3) NOT NULL,
  PRIMARY KEY (link_id, user_id)
);
CREATE INDEX ON link_people (org_id, user_id);
CALL isolate_by_organization('link_people');

-- The ends of access, of a partner or a link, that admins have been warned of.
CREATE TABLE end_warnings (
  org_id uuid NOT NULL,
  subject_id uuid NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, subject_id, ends_at)
);
CALL isolate_by_organization('end_warnings');
