-- The other forms under which a scan can find a shipment: the number inside a carrier's long code,
-- a code without its spaces, or a code bound during a pickup. A row only nominates the shipment
-- for matching, so a stale one is harmless.
CREATE TABLE scan_aliases (
  company_id uuid NOT NULL,
  lookup_key text NOT NULL,
  shipment_id uuid NOT NULL,
  PRIMARY KEY (company_id, lookup_key, shipment_id),
  FOREIGN KEY (company_id, shipment_id) REFERENCES shipments
);
