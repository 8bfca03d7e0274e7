CREATE TABLE forms (
  id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  org_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'published', 'archived')),
  version integer NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CALL isolate_by_organization('forms');

CREATE TABLE form_versions (
  org_id uuid NOT NULL,
  form_id uuid NOT NULL REFERENCES forms ON DELETE CASCADE,
  version integer NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  language text NOT NULL,
  translations jsonb NOT NULL,
  fields jsonb NOT NULL,
  field_count integer GENERATED ALWAYS AS (jsonb_array_length(fields)) STORED,
  -- Once it was published or attached to a task, a version never changes.
  frozen boolean NOT NULL,
  -- Whether the form's own audience has been shown it.
  published boolean NOT NULL,
  PRIMARY KEY (form_id, version)
);
CALL isolate_by_organization('form_versions');

-- The version that a task asks for. Whoever reads the task reads that version.
CREATE TABLE form_pins (
  task_id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  org_id uuid NOT NULL,
  form_id uuid NOT NULL,
  version integer NOT NULL,
  FOREIGN KEY (form_id, version) REFERENCES form_versions
);
CREATE INDEX ON form_pins (form_id, version);
CALL isolate_by_organization('form_pins');

CREATE TABLE form_responses (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  form_id uuid NOT NULL,
  form_version integer NOT NULL,
  task_id uuid REFERENCES items ON DELETE CASCADE,
  user_id uuid NOT NULL,
  answers jsonb NOT NULL,
  submitted_at timestamptz(3) NOT NULL,
  -- The device's time, which is earlier for work done offline.
  filled_at timestamptz(3),
  FOREIGN KEY (form_id, form_version) REFERENCES form_versions
);
CREATE INDEX ON form_responses (form_id, submitted_at, id) INCLUDE (org_id, form_version);
CREATE INDEX ON form_responses (task_id, submitted_at, id) WHERE task_id IS NOT NULL;
CREATE INDEX ON form_responses (user_id, form_id);
CALL isolate_by_organization('form_responses');
