ALTER TABLE import_batches
  -- Set for a file from the portal. Unlike client_id, it stays when the import is moved to another client.
  ADD uploader_client_id uuid,
  ADD FOREIGN KEY (company_id, uploader_client_id) REFERENCES clients,
  ADD unsaved_rows json NOT NULL DEFAULT '[]';
CREATE INDEX ON import_batches (uploader_client_id, creation_order) WHERE uploader_client_id IS NOT NULL;
CREATE INDEX import_batches_open_uploads ON import_batches (company_id) WHERE uploader_client_id IS NOT NULL AND state = 'review';

-- These find a day's proofs.
CREATE INDEX proofs_by_time ON proofs (company_id, occurred_at);
CREATE INDEX handovers_by_time ON handovers (company_id, at);
