ALTER TABLE import_rows
  DROP CONSTRAINT import_rows_company_id_batch_id_fkey,
  ADD FOREIGN KEY (company_id, batch_id) REFERENCES import_batches ON DELETE CASCADE;

-- A summary is computed on each read.
ALTER TABLE import_batches DROP last_review;
