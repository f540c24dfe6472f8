ALTER TABLE shipment_events ADD id uuid NOT NULL DEFAULT generate_ordered_id();

-- A shipment's creation becomes its first event.
INSERT INTO shipment_events (company_id, shipment_id, creation_order, type, user_id, details, at)
OVERRIDING SYSTEM VALUE
SELECT company_id, id, 0, 'manifested', created_by, '{}', created_at FROM shipments;

ALTER TABLE shipments DROP created_by;
