-- NULL keeps the data for ever.
ALTER TABLE companies
  ADD media_retention_months integer CHECK (media_retention_months >= 1),
  ADD recipient_retention_months integer CHECK (recipient_retention_months >= 1);

ALTER TABLE shipments ADD recipient_erased_at timestamptz CHECK (recipient_erased_at IS NULL OR NOT is_open);
CREATE INDEX shipments_retained ON shipments (company_id, state_changed_at) WHERE NOT is_open AND recipient_erased_at IS NULL;

ALTER TABLE import_batches ADD is_erased boolean NOT NULL DEFAULT false;
CREATE INDEX ON import_batches (company_id, created_at) WHERE NOT is_erased;

ALTER TABLE proofs ADD erased_part text CHECK (erased_part IN ('media', 'recipient'));
ALTER TABLE handovers ALTER signature_id DROP NOT NULL;

CREATE INDEX ON media (company_id, created_at);
CREATE INDEX ON media (sha256, company_id);

ALTER TABLE idempotency_keys ADD is_erased boolean NOT NULL DEFAULT false;
