-- Append only. It copies names and has no other foreign key, so that it outlives a deleted user or record.
CREATE TABLE activity_entries (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  -- Both are NULL for a script that the server's operator ran.
  actor_id uuid,
  actor_name text,
  action text NOT NULL CHECK (action IN ('created', 'changed', 'deleted')),
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  record_name text NOT NULL,
  rate jsonb,
  changes jsonb NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON activity_entries (company_id, creation_order);
ALTER TABLE activity_entries ALTER company_id SET (n_distinct = 1);
