-- True while a manager has not checked a counter payment that is missing or differs from the amount due.
ALTER TABLE handover_items ADD needs_payment_review boolean NOT NULL DEFAULT false;
CREATE INDEX ON handover_items (company_id) WHERE needs_payment_review AND NOT is_voided;
