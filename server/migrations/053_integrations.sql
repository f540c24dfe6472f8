-- A revoked key stays, with active = false, because the history names it.
CREATE TABLE api_keys (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL,
  name text NOT NULL,
  key_hash text NOT NULL UNIQUE,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CREATE INDEX ON api_keys (client_id);
ALTER TABLE api_keys ALTER company_id SET (n_distinct = 1);

ALTER TABLE shipment_events
  ADD api_key_id uuid,
  ADD FOREIGN KEY (company_id, api_key_id) REFERENCES api_keys,
  ADD CONSTRAINT shipment_events_actor_check CHECK (num_nonnulls(user_id, api_key_id) <= 1);
CREATE INDEX ON shipment_events (api_key_id) WHERE api_key_id IS NOT NULL;

-- An actor is a user or an API key.
ALTER TABLE idempotency_keys DROP CONSTRAINT idempotency_keys_user_id_fkey, ADD company_id uuid;
ALTER TABLE idempotency_keys RENAME user_id TO actor_id;
UPDATE idempotency_keys SET company_id = users.company_id FROM users WHERE users.id = actor_id;
ALTER TABLE idempotency_keys ALTER company_id SET NOT NULL, ALTER company_id SET (n_distinct = 1);

CREATE TABLE webhooks (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid NOT NULL,
  url text NOT NULL,
  -- Not hashed: each request is signed with it.
  signing_secret text NOT NULL,
  -- Set while a job sends to this receiver.
  leased_until timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients
);
CREATE INDEX ON webhooks (client_id);
ALTER TABLE webhooks ALTER company_id SET (n_distinct = 1);

CREATE TABLE webhook_deliveries (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  webhook_id uuid NOT NULL,
  type text NOT NULL,
  -- Codes and states at the time of the event, and nothing of the recipient. Null for a test.
  shipment jsonb,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  response_status integer,
  failure text,
  next_attempt_at timestamptz DEFAULT now(),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, webhook_id) REFERENCES webhooks ON DELETE CASCADE,
  CHECK ((status = 'pending') = (next_attempt_at IS NOT NULL))
);
CREATE INDEX ON webhook_deliveries (webhook_id, creation_order);
CREATE INDEX ON webhook_deliveries (webhook_id, next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX ON webhook_deliveries (created_at);
ALTER TABLE webhook_deliveries ALTER company_id SET (n_distinct = 1);
