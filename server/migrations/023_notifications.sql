CREATE TABLE notifications (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  route_id uuid NOT NULL,
  driver_id uuid NOT NULL,
  type text NOT NULL,
  stops jsonb NOT NULL CHECK (jsonb_array_length(stops) > 0),
  changes text[] NOT NULL,
  other_driver_name text,
  created_at timestamptz NOT NULL,
  acknowledged_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, route_id) REFERENCES routes ON DELETE CASCADE,
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id)
);
CREATE INDEX ON notifications (company_id, route_id, acknowledged_at);
CREATE INDEX ON notifications (company_id, driver_id, acknowledged_at);
ALTER TABLE notifications ALTER company_id SET (n_distinct = 1);
