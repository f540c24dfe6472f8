-- True while a pickup that went out on a route is received without a proof.
ALTER TABLE shipments ADD lacks_proof boolean NOT NULL DEFAULT false;

UPDATE shipments
SET lacks_proof = true
WHERE type = 'pickup' AND state = 'received'
  AND EXISTS (
    SELECT FROM stops WHERE company_id = shipments.company_id AND shipment_id = shipments.id AND dispatched_at IS NOT NULL)
  AND NOT EXISTS (
    SELECT FROM proofs
    WHERE company_id = shipments.company_id AND shipment_id = shipments.id AND status = 'applied' AND kind = 'picked');

CREATE INDEX shipments_without_proof ON shipments (company_id) WHERE lacks_proof;

-- One index serves all of Review's proofs.
DROP INDEX proofs_in_review, proofs_flagged;
CREATE INDEX proofs_in_review ON proofs (company_id)
  WHERE status = 'pending_review' OR (status = 'applied' AND (needs_box_review OR needs_flag_review));
