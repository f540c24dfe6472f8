-- "Create delivery" gives the boxes of a pickup new records, so the former ones are no longer in stock.
ALTER TABLE boxes
  DROP CONSTRAINT boxes_state_check,
  ADD CONSTRAINT boxes_state_check CHECK (state IN (
    'expected', 'in_warehouse', 'on_vehicle', 'delivered', 'missing', 'handed_over', 'written_off', 'relabeled'
  ));

UPDATE boxes
SET state = 'relabeled'
WHERE state = 'in_warehouse' AND EXISTS (
  SELECT FROM shipment_events
  WHERE company_id = boxes.company_id AND shipment_id = boxes.shipment_id
    AND type = 'delivery_created' AND at >= boxes.received_at
);

CREATE INDEX boxes_in_warehouse ON boxes (company_id, shipment_id, number) WHERE state = 'in_warehouse';

-- The scans of each user's unfinished count of the shelves.
CREATE TABLE count_scans (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  -- The box's barcode, or the scanned code when it matches no box.
  code text NOT NULL,
  box_id uuid,
  -- The box's state at the time of the scan.
  box_state text,
  scanned_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, user_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id) ON DELETE CASCADE,
  FOREIGN KEY (company_id, box_id) REFERENCES boxes ON DELETE CASCADE
);
-- A 2D code can exceed the size of an index entry.
CREATE UNIQUE INDEX count_scans_once ON count_scans (user_id, md5(upper(code)));
CREATE INDEX ON count_scans (box_id, user_id, company_id);
ALTER TABLE count_scans ALTER company_id SET (n_distinct = 1);
