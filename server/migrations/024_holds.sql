ALTER TABLE failure_reasons ADD next_step text NOT NULL DEFAULT 'retry' CHECK (next_step IN ('retry', 'hold'));

ALTER TABLE shipments
  ADD hold text CHECK (hold IN ('for_office', 'for_client')),
  ADD last_failure_reason text;

UPDATE shipments
SET last_failure_reason = failure.reason
FROM (
  SELECT DISTINCT ON (company_id, shipment_id) company_id, shipment_id, reason
  FROM proofs
  WHERE kind = 'failed' AND status = 'applied'
  ORDER BY company_id, shipment_id, creation_order DESC
) failure
WHERE shipments.company_id = failure.company_id AND shipments.id = failure.shipment_id;
