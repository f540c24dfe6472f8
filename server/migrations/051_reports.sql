-- Copied from the visit, so that a report reads neither proofs nor shipments. They count for a completed visit only.
ALTER TABLE work_entries
  ADD is_first_attempt boolean NOT NULL DEFAULT true,
  ADD is_on_time boolean NOT NULL DEFAULT true;

UPDATE work_entries SET is_first_attempt = visit.is_first_attempt, is_on_time = visit.is_on_time
FROM (
  SELECT proofs.id AS proof_id, shipment_id, attempts = 0 AS is_first_attempt,
         date_trunc('minute', occurred_at AT TIME ZONE time_zone) <= service_date + coalesce(window_end, '23:59') AS is_on_time
  FROM proofs
  JOIN shipments ON (shipments.company_id, shipments.id) = (proofs.company_id, shipment_id)
  JOIN companies ON companies.id = proofs.company_id
  WHERE kind <> 'failed'
) AS visit
WHERE (work_entries.shipment_id, work_entries.proof_id) = (visit.shipment_id, visit.proof_id)
  AND NOT (visit.is_first_attempt AND visit.is_on_time);

CREATE INDEX work_entries_failed ON work_entries (company_id, date) WHERE outcome = 'failed';
