-- Set on a delivery that took the boxes of a pickup.
ALTER TABLE shipments
  ADD pickup_id uuid,
  ADD FOREIGN KEY (company_id, pickup_id) REFERENCES shipments ON DELETE SET NULL (pickup_id);
CREATE INDEX ON shipments (company_id, pickup_id) WHERE pickup_id IS NOT NULL;

UPDATE shipments SET pickup_id = events.shipment_id
FROM shipment_events events
WHERE events.company_id = shipments.company_id AND events.type = 'delivery_created'
  AND events.details ->> 'trackingCode' = shipments.tracking_code;

-- A pickup whose box count is still in review was recorded with the boxes expected instead of those collected.
INSERT INTO work_entries (
  company_id, party_id, proof_id, shipment_id, route_id, date, outcome, client_id, zone_id,
  tracking_code, recipient_name, address_text, address_key, stop_count, box_count, weight_lb, volume_ft3, reversed_number)
SELECT work.company_id, work.party_id, work.proof_id, work.shipment_id, work.route_id, work.date, work.outcome,
       work.client_id, work.zone_id, work.tracking_code, work.recipient_name, work.address_text, work.address_key,
       0, jsonb_array_length(picked_boxes) - work.box_count, 0, 0, settlements.number
FROM proofs
JOIN work_entries work ON (work.shipment_id, work.proof_id, work.stop_count) = (proofs.shipment_id, proofs.id, 1)
LEFT JOIN settlements ON (settlements.company_id, settlements.id) = (work.company_id, work.settlement_id)
WHERE status = 'applied' AND needs_box_review AND jsonb_array_length(picked_boxes) BETWEEN 1 AND work.box_count - 1;
