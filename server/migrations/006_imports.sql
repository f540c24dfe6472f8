CREATE TABLE import_batches (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL,
  file_name text NOT NULL,
  state text NOT NULL DEFAULT 'review' CHECK (state IN ('review', 'saved', 'discarded')),
  cells_by_row json NOT NULL,
  summary json NOT NULL,
  saved_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
