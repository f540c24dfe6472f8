CREATE TABLE import_batches (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL,
  file_name text NOT NULL,
  sheet_name text,
  state text NOT NULL DEFAULT 'review' CHECK (state IN ('review', 'saved', 'discarded')),
  default_type text NOT NULL CHECK (default_type IN ('delivery', 'pickup')),
  service_date date NOT NULL,
  layout json NOT NULL,
  row_count integer NOT NULL,
  saved_count integer NOT NULL DEFAULT 0,
  -- The file and its rows are kept during the review only; the summary then replaces them.
  file_bytes bytea CHECK ((file_bytes IS NOT NULL) = (state = 'review')),
  last_review json,
  final_summary json CHECK ((final_summary IS NULL) = (state = 'review')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CREATE INDEX ON import_batches (company_id, creation_order);

CREATE TABLE import_rows (
  company_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  number integer NOT NULL,
  revision integer NOT NULL DEFAULT 0,
  content json NOT NULL,
  PRIMARY KEY (company_id, batch_id, number),
  FOREIGN KEY (company_id, batch_id) REFERENCES import_batches
);

CREATE TABLE import_column_mappings (
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  saved_mapping jsonb NOT NULL,
  PRIMARY KEY (company_id, client_id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
