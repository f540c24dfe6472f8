ALTER TABLE instructions ADD require_scan boolean NOT NULL DEFAULT false;

ALTER TABLE proofs
  ADD undelivered_boxes jsonb NOT NULL DEFAULT '[]',
  ADD scanned_box_ids uuid[] NOT NULL DEFAULT '{}',
  ADD unreadable_box_ids uuid[] NOT NULL DEFAULT '{}',
  ADD is_left_at_door boolean NOT NULL DEFAULT false,
  ADD undo_status text CHECK (undo_status IN ('undone', 'requested', 'declined'));
CREATE INDEX proofs_undo_requested ON proofs (company_id) WHERE status = 'applied' AND undo_status = 'requested';

-- A remainder holds the boxes that the proof `split_proof_id` left undelivered.
-- `remainder_of_id` is the shipment that the client sent, also for the remainder of a remainder.
ALTER TABLE shipments
  ADD remainder_of_id uuid,
  ADD split_proof_id uuid,
  ADD FOREIGN KEY (company_id, remainder_of_id) REFERENCES shipments,
  ADD FOREIGN KEY (company_id, split_proof_id) REFERENCES proofs,
  ADD CHECK ((remainder_of_id IS NULL) = (split_proof_id IS NULL));
CREATE INDEX ON shipments (company_id, remainder_of_id) WHERE remainder_of_id IS NOT NULL;
CREATE UNIQUE INDEX ON shipments (company_id, split_proof_id) WHERE split_proof_id IS NOT NULL;

-- Equal to stop_count, except that a remainder counts no package.
ALTER TABLE work_entries ADD package_count integer NOT NULL GENERATED ALWAYS AS (stop_count) STORED;
ALTER TABLE work_entries ALTER package_count DROP EXPRESSION;
