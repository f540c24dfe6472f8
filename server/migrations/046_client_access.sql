-- A tracking token is computed from these two columns, so no existing shipment is rewritten.
ALTER TABLE companies ADD tracking_secret text NOT NULL DEFAULT gen_random_uuid()::text || gen_random_uuid()::text;
ALTER TABLE shipments ADD tracking_link_version integer NOT NULL DEFAULT 0;

ALTER TABLE companies ADD phone text NOT NULL DEFAULT '';

ALTER TABLE users
  DROP CONSTRAINT users_role_check,
  ADD CONSTRAINT users_role_check CHECK (role IN ('admin', 'manager', 'dispatcher', 'driver', 'client')),
  ADD client_id uuid,
  ADD FOREIGN KEY (company_id, client_id) REFERENCES clients,
  ADD CONSTRAINT users_client_check CHECK ((role = 'client') = (client_id IS NOT NULL));
CREATE INDEX ON users (client_id) WHERE client_id IS NOT NULL;
