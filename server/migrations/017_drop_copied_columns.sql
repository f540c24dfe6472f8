-- Totals are computed from shipments and boxes. CASCADE drops the triggers that kept the copies.
DROP FUNCTION recount_scanned_boxes, copy_shipment_to_new_stop, copy_shipment_to_stops CASCADE;

ALTER TABLE shipments DROP received_box_count, DROP loaded_box_count, RESET (fillfactor);
ALTER TABLE stops
  DROP shipment_client_id, DROP shipment_zone_id, DROP shipment_box_count, DROP shipment_loaded_box_count,
  DROP shipment_weight_lb;
