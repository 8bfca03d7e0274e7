CREATE TABLE tasks (
  id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  org_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'scheduled', 'paused', 'sent', 'closed')),
  language text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  checklist jsonb NOT NULL,
  translations jsonb NOT NULL,
  attachments jsonb NOT NULL,
  form_id uuid,
  form_version integer,
  completion text NOT NULL CHECK (completion IN ('everyone', 'onePerLocation')),
  due_at timestamptz(3),
  -- A wall-clock time, which each recipient's zone turns into an instant.
  due_local text,
  auto_add boolean NOT NULL,
  remind_before_minutes integer,
  send_at timestamptz(3),
  -- A task that repeats is a series: it is never sent itself, and each run is a task of its own.
  repeat jsonb,
  series_id uuid,
  next_run_at timestamptz(3),
  next_reminder_at timestamptz(3),
  -- A large audience is worked through in order of user ids. These say what for, and how far it has come.
  sweep text CHECK (sweep IN ('send', 'add', 'update')),
  sweep_after uuid,
  -- Kept under the row's lock, so that a list of tasks need not count assignments.
  assigned_count integer NOT NULL DEFAULT 0,
  done_count integer NOT NULL DEFAULT 0,
  closed_at timestamptz(3)
);
CREATE INDEX ON tasks (next_run_at) WHERE next_run_at IS NOT NULL;
CREATE INDEX ON tasks (next_reminder_at) WHERE next_reminder_at IS NOT NULL;
CREATE INDEX ON tasks (org_id) WHERE sweep IS NOT NULL;
CREATE INDEX ON tasks (org_id) WHERE status = 'sent' AND auto_add;
CREATE INDEX ON tasks (org_id) WHERE status = 'sent' AND due_local IS NOT NULL;
CALL isolate_by_organization('tasks');

-- One send writes up to 100,000 of these, hence two indexes and no foreign keys. A sent task is never deleted.
CREATE TABLE assignments (
  task_id uuid NOT NULL,
  user_id uuid NOT NULL,
  org_id uuid NOT NULL,
  assigned_at timestamptz(3) NOT NULL,
  due_at timestamptz(3),
  done_at timestamptz(3),
  withdrawn_at timestamptz(3),
  -- False for someone who only follows a task that locations complete.
  counted boolean NOT NULL,
  location_ids uuid[] NOT NULL,
  checked_ids text[] NOT NULL DEFAULT '{}',
  response_id uuid,
  reopened_at timestamptz(3),
  reopen_reason text,
  PRIMARY KEY (task_id, user_id)
);
CREATE INDEX ON assignments (user_id, done_at, due_at, task_id);
CALL isolate_by_organization('assignments');

-- The locations that a task reached. Only where one answer settles a location is there a completion here.
CREATE TABLE task_locations (
  task_id uuid NOT NULL,
  location_id uuid NOT NULL,
  org_id uuid NOT NULL,
  -- Its place among the groups, which stops following them when the task is closed.
  path uuid[] NOT NULL,
  due_at timestamptz(3),
  done_at timestamptz(3),
  -- In order of arrival: the first settled it, and the others gave extra evidence.
  answered_by uuid[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (task_id, location_id)
);
CREATE INDEX ON task_locations (location_id);
CALL isolate_by_organization('task_locations');

-- What happened after sending. A reminder is one row, however many people it reached.
CREATE TABLE task_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL,
  task_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('done', 'extra', 'reopened', 'withdrawn', 'returned', 'reminded')),
  at timestamptz(3) NOT NULL,
  actor_id uuid,
  user_id uuid,
  location_id uuid,
  device_at timestamptz(3),
  checked_ids text[],
  response_id uuid,
  reason text,
  -- What narrowed a reminder: a manager's groups, or the deadlines that were near.
  group_ids uuid[],
  deadlines timestamptz(3)[]
);
CREATE INDEX ON task_events (task_id, user_id);
CREATE INDEX ON task_events (task_id, location_id) WHERE location_id IS NOT NULL;
CALL isolate_by_organization('task_events');
