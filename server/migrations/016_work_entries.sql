-- The ledger of completed work. Quantities are signed: a reversal or a correction is a new entry, and the only
-- update is the settlement_id that a close sets.
CREATE TABLE work_entries (
  company_id uuid NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  party_id uuid NOT NULL,
  proof_id uuid NOT NULL,
  shipment_id uuid NOT NULL,
  route_id uuid NOT NULL,
  date date NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('delivered', 'picked')),
  client_id uuid NOT NULL,
  zone_id uuid,
  tracking_code text NOT NULL,
  recipient_name text NOT NULL,
  address_text text NOT NULL,
  address_key text NOT NULL,
  -- 1 records a stop, -1 reverses it, and 0 corrects its quantities.
  stop_count integer NOT NULL CHECK (stop_count BETWEEN -1 AND 1),
  box_count integer NOT NULL,
  weight_lb numeric(10, 3) NOT NULL,
  volume_ft3 numeric(10, 3) NOT NULL,
  -- Set when the entry changes settled work: the number of that settlement, whose rates apply.
  reversed_number text,
  -- A close sets it on many rows. With free space in each page and no index on it, that writes to no index.
  settlement_id uuid
) WITH (fillfactor = 85);

INSERT INTO work_entries (
  company_id, party_id, proof_id, shipment_id, route_id, date, outcome, client_id, zone_id,
  tracking_code, recipient_name, address_text, address_key,
  stop_count, box_count, weight_lb, volume_ft3, reversed_number, settlement_id)
SELECT work.company_id, party_id, proof_id, shipment_id, route_id, date,
       CASE type WHEN 'delivery' THEN 'delivered' ELSE 'picked' END, client_id, zone_id,
       work.tracking_code, work.recipient_name, work.address_text, get_address_key(work.address_text, work.postal_code),
       sign, sign * work.box_count, sign * work.weight_lb, sign * work.volume_ft3, reversed_number, settlement_id
FROM (
  SELECT company_id, party_id, proof_id, shipment_id, route_id, date, tracking_code, recipient_name, address_text,
         postal_code, box_count, weight_lb, volume_ft3, reversed_number, settlement_id
  FROM settled_work
  UNION ALL
  SELECT company_id, party_id, proof_id, shipment_id, route_id, date, tracking_code, recipient_name, address_text,
         postal_code, box_count, weight_lb, volume_ft3, reversed_number, NULL
  FROM unsettled_work
) work
JOIN shipments ON (shipments.company_id, shipments.id) = (work.company_id, shipment_id)
CROSS JOIN LATERAL (SELECT CASE WHEN reversed_number IS NULL THEN 1 ELSE -1 END AS sign) signs;

-- A proof is recorded once and reversed once per party. NULLs never conflict, so corrections can repeat.
CREATE UNIQUE INDEX work_entries_once ON work_entries (shipment_id, proof_id, party_id, nullif(stop_count, 0));
CREATE INDEX work_entries_settled ON work_entries (settlement_id, date) WHERE settlement_id IS NOT NULL;

ALTER TABLE work_entries
  ADD FOREIGN KEY (company_id, proof_id) REFERENCES proofs,
  ADD FOREIGN KEY (company_id, settlement_id) REFERENCES settlements,
  ALTER company_id SET (n_distinct = 1),
  SET (autovacuum_analyze_scale_factor = 0.01, autovacuum_vacuum_scale_factor = 0.02);

-- CASCADE drops the triggers.
DROP FUNCTION enqueue_completed_work, reverse_voided_work, update_unsettled_work, update_unsettled_totals CASCADE;
DROP TABLE unsettled_totals, unsettled_work, settled_work, settled_units;
