-- Review lists the shipments whose boxes were left behind.
CREATE INDEX boxes_left_behind ON boxes (company_id, shipment_id) WHERE state = 'missing';
