-- A null condition matches all work. `for_client_id` is a driver's condition; `client_id` names a client's own rates.
ALTER TABLE rates
  ADD outcomes text[] NOT NULL DEFAULT '{delivered,picked,counter}'
    CHECK (outcomes <> '{}' AND outcomes <@ '{delivered,picked,counter,failed,returned}'),
  ADD zone_ids uuid[] CHECK (zone_ids <> '{}'),
  ADD min_weight_lb numeric(10, 3),
  ADD max_weight_lb numeric(10, 3) CHECK (max_weight_lb > min_weight_lb),
  ADD for_client_id uuid CHECK (for_client_id IS NULL OR party_type = 'driver'),
  ADD included_quantity numeric(10, 3) CHECK (included_quantity > 0),
  ADD FOREIGN KEY (company_id, for_client_id) REFERENCES clients,
  DROP CONSTRAINT rates_no_overlap,
  ADD CONSTRAINT rates_no_overlap EXCLUDE USING gist (
    party_id WITH =, unit WITH =, daterange(effective_from, effective_to, '[]') WITH &&
  ) WHERE (num_nonnulls(zone_ids, min_weight_lb, max_weight_lb, for_client_id) = 0 AND 'delivered' = ANY(outcomes));
CREATE INDEX ON rates (party_id);
CREATE INDEX ON rates (for_client_id) WHERE for_client_id IS NOT NULL;

CREATE TABLE party_terms (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  party_type text NOT NULL CHECK (party_type IN ('client', 'driver')),
  party_id uuid NOT NULL,
  client_id uuid GENERATED ALWAYS AS (CASE WHEN party_type = 'client' THEN party_id END) STORED,
  driver_id uuid GENERATED ALWAYS AS (CASE WHEN party_type = 'driver' THEN party_id END) STORED,
  minimum_per_shipment numeric(12, 2) CHECK (minimum_per_shipment >= 0),
  percentage_lines jsonb NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, party_id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients ON DELETE CASCADE,
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON party_terms (client_id);
CREATE INDEX ON party_terms (driver_id);
ALTER TABLE party_terms ALTER company_id SET (n_distinct = 1);

-- The party's terms as they were at the close, beside settled_rates.
ALTER TABLE settlements ADD settled_terms jsonb NOT NULL DEFAULT '{"minimumPerShipment": null, "percentageLines": []}';
UPDATE settlements SET settled_rates = (
  SELECT jsonb_agg(
    '{"outcomes": ["delivered", "picked", "counter"], "zoneIds": null, "zoneNames": [], "minWeightLb": null,
      "maxWeightLb": null, "clientId": null, "clientName": null, "includedQuantity": null}' || rate ORDER BY position)
  FROM jsonb_array_elements(settled_rates) WITH ORDINALITY AS element (rate, position))
WHERE settled_rates <> '[]';

-- A removed charge stays, because its ledger entries name it.
CREATE TABLE shipment_charges (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  shipment_id uuid NOT NULL,
  party_type text NOT NULL CHECK (party_type IN ('client', 'driver')),
  label text NOT NULL,
  amount numeric(12, 2) NOT NULL CHECK (amount > 0),
  is_removed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, shipment_id) REFERENCES shipments ON DELETE CASCADE
);
CREATE INDEX ON shipment_charges (company_id, shipment_id);
ALTER TABLE shipment_charges ALTER company_id SET (n_distinct = 1);

ALTER TABLE work_entries
  DROP CONSTRAINT work_entries_outcome_check,
  ADD CONSTRAINT work_entries_outcome_check CHECK (outcome IN ('delivered', 'picked', 'counter', 'failed', 'returned')),
  ADD charge_id uuid,
  ADD charge_amount numeric(12, 2) NOT NULL DEFAULT 0 CHECK ((charge_amount = 0) = (charge_id IS NULL)),
  ADD FOREIGN KEY (company_id, charge_id) REFERENCES shipment_charges;
CREATE INDEX ON work_entries (charge_id) WHERE charge_id IS NOT NULL;

-- Earlier failed visits and returns. Those of a closed period were free, and belong to its settlement.
INSERT INTO work_entries (
  company_id, party_id, proof_id, route_id, handover_item_id, shipment_id, date, outcome, client_id, zone_id,
  tracking_code, recipient_name, address_text, address_key, stop_count, package_count, box_count,
  weight_lb, volume_ft3, weight_kg, volume_m3, settlement_id)
SELECT source.company_id, party.id, proof_id, route_id, handover_item_id, shipments.id, date, outcome, client_id, zone_id,
       tracking_code, visited.recipient_name, visited.address_text, get_address_key(visited.address_text, visited.postal_code),
       1, (remainder_of_id IS NULL AND counts_package)::int, cargo.box_count,
       cargo.weight_lb, cargo.volume_ft3, cargo.weight_lb * 0.45359237, cargo.volume_ft3 * 0.028316846592,
       (SELECT id FROM settlements
        WHERE company_id = source.company_id AND party_id = party.id AND state = 'closed' AND date BETWEEN period_from AND period_to)
FROM (
  SELECT proofs.company_id, proofs.id AS proof_id, route_id, NULL::uuid AS handover_item_id, proofs.shipment_id, routes.date,
         'failed' AS outcome, driver_id, proofs.snapshot::jsonb, NULL::int AS returned_box_count, true AS counts_package
  FROM proofs
  JOIN stops ON (stops.company_id, stops.id) = (proofs.company_id, stop_id)
  JOIN routes ON (routes.company_id, routes.id) = (proofs.company_id, route_id)
  WHERE kind = 'failed' AND status = 'applied'
  UNION ALL
  SELECT items.company_id, NULL, NULL, items.id, shipment_id, (at AT TIME ZONE time_zone)::date,
         'returned', NULL, NULL, jsonb_array_length(boxes), row_number() OVER (PARTITION BY shipment_id ORDER BY at) = 1
  FROM handover_items items
  JOIN handovers ON (handovers.company_id, handovers.id) = (items.company_id, handover_id)
  JOIN companies ON companies.id = items.company_id
  WHERE recipient_type = 'client' AND type = 'delivery' AND NOT is_voided
) AS source
JOIN shipments ON (shipments.company_id, shipments.id) = (source.company_id, shipment_id),
LATERAL unnest(ARRAY[client_id, driver_id]) AS party (id),
LATERAL (
  SELECT coalesce(snapshot ->> 'recipientName', recipient_name), coalesce(snapshot ->> 'addressText', address_text),
         coalesce(snapshot ->> 'postalCode', postal_code)
) AS visited (recipient_name, address_text, postal_code),
LATERAL (
  SELECT box_total, weight_lb * box_total / box_count, volume_ft3 * box_total / box_count
  FROM coalesce(returned_box_count, box_count) AS box_total
) AS cargo (box_count, weight_lb, volume_ft3)
WHERE party.id IS NOT NULL;
