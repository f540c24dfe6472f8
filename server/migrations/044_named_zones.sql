-- The zones that a user and a file named for a shipment. They stay while the zone is inactive, so that its
-- reactivation brings the shipment back. A new address clears the file's.
ALTER TABLE shipments
  ADD chosen_zone_id uuid,
  ADD file_zone_id uuid,
  ADD FOREIGN KEY (company_id, chosen_zone_id) REFERENCES zones ON DELETE SET NULL (chosen_zone_id),
  ADD FOREIGN KEY (company_id, file_zone_id) REFERENCES zones ON DELETE SET NULL (file_zone_id);

UPDATE shipments SET chosen_zone_id = zone_id
WHERE has_chosen_zone AND state <> 'delivered' AND EXISTS (
  SELECT FROM shipment_events
  WHERE company_id = shipments.company_id AND shipment_id = shipments.id AND details ->> 'fields' LIKE '%zoneId%');
UPDATE shipments SET file_zone_id = zone_id WHERE has_chosen_zone AND state <> 'delivered' AND chosen_zone_id IS NULL;
ALTER TABLE shipments DROP has_chosen_zone;

CREATE INDEX ON shipments (chosen_zone_id) WHERE chosen_zone_id IS NOT NULL;
CREATE INDEX ON shipments (file_zone_id) WHERE file_zone_id IS NOT NULL;
