-- Each version of a stop that was dispatched, or sent to its driver afterwards.
CREATE TABLE stop_versions (
  company_id uuid NOT NULL,
  stop_id uuid NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  version text NOT NULL,
  sent_at timestamptz NOT NULL,
  snapshot jsonb NOT NULL,
  proof_rules jsonb NOT NULL,
  -- Its foreign key keeps an instruction that a driver was given from being deleted.
  instruction_id uuid GENERATED ALWAYS AS ((snapshot ->> 'instructionId')::uuid) STORED,
  PRIMARY KEY (company_id, stop_id, creation_order),
  FOREIGN KEY (company_id, stop_id) REFERENCES stops ON DELETE CASCADE,
  FOREIGN KEY (company_id, instruction_id) REFERENCES instructions
);
ALTER TABLE stop_versions ALTER company_id SET (n_distinct = 1);

ALTER TABLE proofs
  ADD snapshot jsonb,
  ADD occurred_at timestamptz,
  ADD flags text[] NOT NULL DEFAULT '{}',
  -- True from the arrival of an applied proof with flags until a manager dismisses them.
  ADD needs_flag_review boolean NOT NULL DEFAULT false;
CREATE INDEX proofs_flagged ON proofs (company_id) WHERE status = 'applied' AND needs_flag_review;

-- Rebuilds what a stop showed at `shown_at`. An edit kept no old value, so a field that was edited later comes from
-- the proof's billed work, or else is empty: the current value would be false.
CREATE FUNCTION rebuild_snapshot(stop stops, pin jsonb, shown_at timestamptz, billed_proof_id uuid) RETURNS jsonb
LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'type', type, 'trackingCode', shipments.tracking_code, 'clientName', clients.name,
    'recipientName', CASE WHEN edits.fields ~ 'recipientName' THEN coalesce(work.recipient_name, '') ELSE shipments.recipient_name END,
    'addressText', CASE WHEN edits.fields ~ 'addressText' THEN coalesce(work.address_text, '') ELSE shipments.address_text END,
    'postalCode', CASE WHEN edits.fields ~ 'postalCode' THEN '' ELSE postal_code END,
    'lat', pin -> 'lat', 'lng', pin -> 'lng',
    'precision', CASE
      WHEN pin -> 'lat' IS NULL THEN 'none'
      WHEN pin = to_lat_lng(lat, lng)::jsonb THEN precision
      ELSE 'approximate'
    END,
    'weightLb', trim_scale(weight_lb), 'instructionId', instructions.id, 'instructionLabel', instructions.label,
    'boxCount', shown.box_count,
    'boxes', (
      SELECT jsonb_agg(jsonb_build_object('id', id, 'number', number, 'barcode', barcode) ORDER BY number)
      FROM boxes WHERE company_id = stop.company_id AND shipment_id = stop.shipment_id AND number <= shown.box_count))
  FROM shipments
  JOIN clients ON (clients.company_id, clients.id) = (stop.company_id, client_id)
  CROSS JOIN LATERAL (SELECT coalesce((stop.dispatched_proof_rules -> 'boxCount')::int, box_count) AS box_count) shown
  CROSS JOIN (
    SELECT coalesce(string_agg(details ->> 'fields', ','), '') AS fields FROM shipment_events
    WHERE company_id = stop.company_id AND shipment_id = stop.shipment_id AND type = 'edited' AND at > shown_at
  ) edits
  LEFT JOIN instructions ON edits.fields !~ 'instructionId'
    AND (instructions.company_id, instructions.id) = (stop.company_id, coalesce(instruction_id, default_instruction_id))
  LEFT JOIN LATERAL (
    SELECT nullif(recipient_name, shipments.recipient_name) AS recipient_name,
           nullif(address_text, shipments.address_text) AS address_text
    FROM work_entries WHERE shipment_id = stop.shipment_id AND proof_id = billed_proof_id AND stop_count = 1
    LIMIT 1
  ) work ON true
  WHERE (shipments.company_id, shipments.id) = (stop.company_id, stop.shipment_id)
$$;

-- A proof was measured against the dispatched pin or a later one. Its stored distance tells which.
UPDATE proofs
SET occurred_at = least(greatest(at, dispatched_at), uploaded_at),
    snapshot = (
      SELECT rebuild_snapshot(stops, pin, shown_at, proofs.id)
      FROM (
        SELECT pin, shown_at
        FROM (
          VALUES (to_lat_lng(shipments.lat, shipments.lng)::jsonb, uploaded_at),
                 (dispatched_proof_rules -> 'destination', dispatched_at)
        ) AS candidates (pin, shown_at)
        ORDER BY proofs.lat IS NOT NULL AND (pin -> 'lat' IS NULL) <> (distance_m IS NULL),
                 abs(distance_m - 111195 * sqrt(
                   ((pin -> 'lat')::float - proofs.lat) ^ 2 + (((pin -> 'lng')::float - proofs.lng) * cosd(proofs.lat)) ^ 2)),
                 shown_at DESC NULLS LAST
        LIMIT 1
      ) best)
FROM stops
JOIN shipments ON (shipments.company_id, shipments.id) = (stops.company_id, stops.shipment_id)
WHERE (stops.company_id, stops.id) = (proofs.company_id, stop_id);

-- Phones can still hold proofs of these stops.
INSERT INTO stop_versions (company_id, stop_id, version, sent_at, proof_rules, snapshot)
SELECT stops.company_id, stops.id, 'migrated', dispatched_at, dispatched_proof_rules,
       rebuild_snapshot(
         stops, pin, CASE WHEN pin = coalesce(to_lat_lng(lat, lng)::jsonb, 'null') THEN 'infinity' ELSE dispatched_at END, NULL)
FROM stops
JOIN shipments ON (shipments.company_id, shipments.id) = (stops.company_id, shipment_id)
CROSS JOIN LATERAL (SELECT dispatched_proof_rules -> 'destination' AS pin) dispatched
WHERE dispatched_at IS NOT NULL AND stops.state <> 'done';

DROP FUNCTION rebuild_snapshot;

ALTER TABLE proofs
  ALTER snapshot SET NOT NULL,
  ALTER occurred_at SET NOT NULL,
  ADD instruction_id uuid GENERATED ALWAYS AS ((snapshot ->> 'instructionId')::uuid) STORED,
  ADD FOREIGN KEY (company_id, instruction_id) REFERENCES instructions;

-- Null for an event that occurred when it was recorded.
ALTER TABLE shipment_events ADD occurred_at timestamptz;

UPDATE shipment_events events
SET occurred_at = (
  SELECT proofs.occurred_at FROM proofs
  JOIN stops ON (stops.company_id, stops.id) = (proofs.company_id, stop_id)
  WHERE (proofs.company_id, proofs.shipment_id) = (events.company_id, events.shipment_id)
    AND stops.route_id = events.route_id AND events.type IN (kind, 'proof_sent_for_review') AND uploaded_at <= events.at
  ORDER BY proofs.creation_order DESC
  LIMIT 1)
WHERE type IN ('delivered', 'picked', 'failed', 'proof_sent_for_review');

UPDATE shipments
SET state_changed_at = occurred_at
FROM shipment_events events
WHERE (events.company_id, shipment_id, events.type, at) = (shipments.company_id, shipments.id, state, state_changed_at)
  AND occurred_at < at;
