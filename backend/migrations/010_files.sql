CREATE TABLE files (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  uploader_id uuid NOT NULL,
  name text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  -- Only a picture has a size, and with it a thumbnail.
  width integer,
  height integer,
  created_at timestamptz(3) NOT NULL,
  -- From then on, the file is deleted as soon as nothing holds it.
  keep_until timestamptz(3) NOT NULL
);
CREATE INDEX ON files (org_id, uploader_id);
CALL isolate_by_organization('files');

-- What holds a file decides who reads it: an item, or a record such as a message or a form's response.
CREATE TABLE file_holds (
  org_id uuid NOT NULL,
  file_id uuid NOT NULL REFERENCES files,
  holder_kind text NOT NULL,
  holder_id uuid NOT NULL,
  -- The hold ends with this item.
  item_id uuid REFERENCES items ON DELETE CASCADE,
  PRIMARY KEY (holder_id, holder_kind, file_id)
);
CREATE INDEX ON file_holds (file_id);
CREATE INDEX ON file_holds (item_id);
CALL isolate_by_organization('file_holds');
