ALTER TABLE shipments
  ADD window_start time(0),
  ADD window_end time(0) CHECK (window_end >= window_start),
  ADD collect_amount numeric(11, 2) CHECK (collect_amount > 0),
  ADD import_id uuid;

-- A save held the company's lock, so its shipments are consecutive, starting with the first row of its summary.
UPDATE shipments
SET import_id = batches.id
FROM import_batches batches
JOIN shipments first_saved
  ON first_saved.company_id = batches.company_id
  AND upper(first_saved.tracking_code) = upper(batches.final_summary #>> '{previewRows,0,trackingCode}')
CROSS JOIN LATERAL (
  SELECT id FROM shipments
  WHERE client_id = batches.client_id AND creation_order >= first_saved.creation_order
  ORDER BY creation_order
  LIMIT batches.saved_count
) saved
WHERE batches.state = 'saved' AND shipments.company_id = batches.company_id AND shipments.id = saved.id;

ALTER TABLE shipments ADD FOREIGN KEY (company_id, import_id) REFERENCES import_batches;
CREATE INDEX shipments_import ON shipments (import_id, creation_order) WHERE import_id IS NOT NULL;
