-- NULL while a stop is visited in the order of its number.
ALTER TABLE stops ADD visit_order integer;

ALTER TABLE routes
  ADD next_stop_id uuid,
  ADD FOREIGN KEY (company_id, next_stop_id) REFERENCES stops ON DELETE SET NULL (next_stop_id),
  -- A route keeps the name that it departs with, which is NULL without a zone.
  ADD has_fixed_zone boolean NOT NULL DEFAULT false,
  ADD fixed_zone_name text;
CREATE INDEX ON routes (company_id, next_stop_id);

UPDATE routes
SET has_fixed_zone = true,
    fixed_zone_name = (
      SELECT mode() WITHIN GROUP (ORDER BY zones.name)
      FROM stops
      JOIN shipments ON shipments.company_id = routes.company_id AND shipments.id = shipment_id
      JOIN zones ON zones.company_id = routes.company_id AND zones.id = zone_id
      WHERE stops.company_id = routes.company_id AND route_id = routes.id
        AND stops.state NOT IN ('transferred', 'canceled'))
WHERE state = 'dispatched';
