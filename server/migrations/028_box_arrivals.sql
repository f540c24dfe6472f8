-- A box's first receipt. `received_at` is its latest one, which a return changes.
ALTER TABLE boxes ADD arrived_at timestamptz;
UPDATE boxes
SET arrived_at = least(received_at, (
  SELECT min(at) FROM shipment_events
  WHERE company_id = boxes.company_id AND shipment_id = boxes.shipment_id AND type = 'received'
))
WHERE received_at IS NOT NULL;
CREATE INDEX ON boxes (company_id, arrived_at) WHERE arrived_at IS NOT NULL;

-- True for a shipment that Receiving created for a box on no manifest.
ALTER TABLE shipments ADD is_unmanifested boolean NOT NULL DEFAULT false;
-- Only such a shipment, and a pickup's delivery, was created and received by one command.
UPDATE shipments SET is_unmanifested = true
FROM boxes
WHERE boxes.company_id = shipments.company_id AND boxes.shipment_id = shipments.id
  AND arrived_at = created_at AND import_id IS NULL AND pickup_id IS NULL;
CREATE INDEX ON shipments (company_id, created_at) WHERE is_unmanifested;

-- Finds the manifests that a client sent on one day.
CREATE INDEX ON shipments (client_id, created_at);
ANALYZE boxes;
