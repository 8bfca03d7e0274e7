-- A push token has one owner, and ends with the sign-in that registered it.
CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL,
  push_token text NOT NULL UNIQUE,
  platform text NOT NULL,
  last_seen timestamptz(3) NOT NULL
);
CREATE INDEX ON devices (user_id);
CALL hide_from_organizations('devices');

-- Without a row, everything is on.
CREATE TABLE notification_preferences (
  org_id uuid NOT NULL REFERENCES organizations,
  user_id uuid NOT NULL,
  news boolean NOT NULL DEFAULT true,
  tasks boolean NOT NULL DEFAULT true,
  chat boolean NOT NULL DEFAULT true,
  polls boolean NOT NULL DEFAULT true,
  PRIMARY KEY (org_id, user_id)
);
CALL isolate_by_organization('notification_preferences');
