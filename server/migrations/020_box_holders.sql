-- A box on a vehicle names its driver, and the route that it was loaded for or collected on.
ALTER TABLE boxes
  ADD holder_driver_id uuid,
  ADD holder_route_id uuid,
  ADD FOREIGN KEY (company_id, holder_driver_id) REFERENCES users (company_id, id),
  ADD FOREIGN KEY (company_id, holder_route_id) REFERENCES routes ON DELETE SET NULL (holder_route_id),
  DROP CONSTRAINT boxes_state_check,
  ADD CONSTRAINT boxes_state_check CHECK (state IN (
    'expected', 'in_warehouse', 'on_vehicle', 'delivered', 'missing', 'handed_over', 'written_off'
  ));

-- Version 1.0.0 left the boxes of a canceled shipment unchanged. Its events tell where they went.
WITH canceled_boxes AS (
  SELECT boxes.company_id, boxes.id, cancellation.reason, scan.at AS scanned_at,
         rank() OVER (
           PARTITION BY boxes.company_id, boxes.shipment_id
           ORDER BY array_position(ARRAY['missing', 'on_vehicle', 'in_warehouse'], boxes.state)
         ) = 1 AND boxes.state <> 'expected' AS is_likeliest_lost
  FROM shipments
  JOIN boxes ON boxes.company_id = shipments.company_id AND boxes.shipment_id = shipments.id
  CROSS JOIN LATERAL (
    SELECT creation_order, details ->> 'reason' AS reason
    FROM shipment_events
    WHERE company_id = shipments.company_id AND shipment_id = shipments.id AND type = 'canceled'
    ORDER BY creation_order DESC
    LIMIT 1
  ) cancellation
  CROSS JOIN LATERAL (
    SELECT min(at) AS at
    FROM shipment_events
    WHERE company_id = shipments.company_id AND shipment_id = shipments.id AND type = 'box_set_aside'
      AND creation_order > cancellation.creation_order AND (details ->> 'boxNumber')::int = boxes.number
  ) scan
  WHERE shipments.state = 'canceled'
)
UPDATE boxes
SET state = CASE
      WHEN scanned_at IS NOT NULL THEN 'in_warehouse'
      WHEN state = 'missing' OR (reason = 'lost' AND is_likeliest_lost) THEN 'written_off'
      WHEN state = 'in_warehouse' AND reason = 'returned_to_client' THEN 'handed_over'
      ELSE state
    END,
    received_at = coalesce(scanned_at, received_at)
FROM canceled_boxes
WHERE boxes.company_id = canceled_boxes.company_id AND boxes.id = canceled_boxes.id;

UPDATE boxes
SET (holder_driver_id, holder_route_id) = (
  SELECT driver_id, routes.id
  FROM stops
  JOIN routes ON routes.company_id = stops.company_id AND routes.id = route_id
  WHERE stops.company_id = boxes.company_id AND stops.shipment_id = boxes.shipment_id
  ORDER BY stops.state IN ('pending', 'done') DESC, dispatched_at DESC NULLS LAST, creation_order DESC
  LIMIT 1
)
WHERE state = 'on_vehicle';

ALTER TABLE boxes ADD CONSTRAINT boxes_holder_check CHECK ((state = 'on_vehicle') = (holder_driver_id IS NOT NULL));
CREATE INDEX ON boxes (company_id, holder_driver_id) WHERE holder_driver_id IS NOT NULL;
CREATE INDEX ON boxes (company_id, holder_route_id) WHERE holder_route_id IS NOT NULL;
ANALYZE boxes;

-- The stops that left a route before its dispatch. `seq` is null unless the route's numbers were frozen.
CREATE TABLE removed_stops (
  company_id uuid NOT NULL,
  route_id uuid NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  shipment_id uuid NOT NULL,
  seq integer,
  is_left_behind boolean NOT NULL,
  PRIMARY KEY (company_id, route_id, creation_order),
  FOREIGN KEY (company_id, route_id) REFERENCES routes ON DELETE CASCADE,
  FOREIGN KEY (company_id, shipment_id) REFERENCES shipments
);
CREATE INDEX ON removed_stops (company_id, shipment_id);
ALTER TABLE removed_stops ALTER company_id SET (n_distinct = 1);
