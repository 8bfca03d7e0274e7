CREATE TABLE documents (
  id uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE,
  org_id uuid NOT NULL,
  -- A folder is a name that documents share. The empty name is the library's top.
  folder text NOT NULL,
  sort_folder text COLLATE "C" NOT NULL,
  title text NOT NULL,
  sort_title text COLLATE "C" NOT NULL,
  file jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON documents (org_id, sort_title, id);
CREATE INDEX ON documents (org_id, folder, sort_title, id);
CALL isolate_by_organization('documents');
