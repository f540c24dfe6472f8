CREATE TABLE routes (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  number integer NOT NULL,
  driver_id uuid NOT NULL,
  date date NOT NULL,
  type text NOT NULL CHECK (type IN ('delivery', 'pickup')),
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'loading', 'dispatched', 'closed')),
  start_stop_id uuid,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id),
  UNIQUE (company_id, number)
);
CREATE INDEX ON routes (company_id, date, number);
CREATE INDEX ON routes (company_id, driver_id, date);
CREATE INDEX ON routes (company_id, state) WHERE state <> 'closed';

CREATE TABLE stops (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  route_id uuid NOT NULL,
  shipment_id uuid NOT NULL,
  seq integer NOT NULL CHECK (seq >= 1),
  former_seq integer,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done', 'failed', 'transferred', 'canceled')),
  dispatched_proof_rules jsonb,
  dispatched_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, route_id) REFERENCES routes ON DELETE CASCADE,
  FOREIGN KEY (company_id, shipment_id) REFERENCES shipments,
  -- Deferrable, so that one statement can permute the numbers.
  UNIQUE (company_id, route_id, seq) DEFERRABLE,
  CHECK ((dispatched_proof_rules IS NULL) = (dispatched_at IS NULL))
);
-- NULLs never conflict, so only pending stops do. The planner would take a partial index for empty after
-- a night's ANALYZE, and read every pending stop of the company to find one route's.
CREATE UNIQUE INDEX stops_one_pending_per_shipment ON stops (company_id, shipment_id, nullif(state = 'pending', false));

ALTER TABLE routes ADD FOREIGN KEY (company_id, start_stop_id) REFERENCES stops ON DELETE SET NULL (start_stop_id);
CREATE INDEX ON routes (company_id, start_stop_id);
