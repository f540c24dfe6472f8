-- Deleting a row looks up every reference to it. The referring column comes first, so that the planner
-- does not choose one of these indexes for a statement that names only the company.
CREATE INDEX ON clients (default_instruction_id);
CREATE INDEX ON handovers (author_id);
CREATE INDEX ON handovers (signature_id);
CREATE INDEX ON import_batches (client_id);
CREATE INDEX ON media (uploader_id);
CREATE INDEX ON proofs (instruction_id) WHERE instruction_id IS NOT NULL;
CREATE INDEX ON proofs (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX ON proofs (signature_id) WHERE signature_id IS NOT NULL;
CREATE INDEX ON rates (client_id);
CREATE INDEX ON rates (driver_id);
CREATE INDEX ON settlements (client_id);
CREATE INDEX ON settlements (driver_id);
CREATE INDEX ON shipment_events (user_id);
CREATE INDEX ON shipments (instruction_id) WHERE instruction_id IS NOT NULL;
CREATE INDEX ON stop_versions (instruction_id) WHERE instruction_id IS NOT NULL;
CREATE INDEX ON zones (default_driver_id);

-- It also serves a driver's list of proofs.
CREATE INDEX ON proofs (author_id, company_id, creation_order);
