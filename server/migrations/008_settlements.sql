CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE rates (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  party_type text NOT NULL CHECK (party_type IN ('client', 'driver')),
  party_id uuid NOT NULL,
  -- party_id under the name of its table, so that a foreign key can guard it.
  client_id uuid GENERATED ALWAYS AS (CASE WHEN party_type = 'client' THEN party_id END) STORED,
  driver_id uuid GENERATED ALWAYS AS (CASE WHEN party_type = 'driver' THEN party_id END) STORED,
  unit text NOT NULL CHECK (unit IN ('package', 'stop', 'lb', 'ft3', 'day', 'route', 'box', 'address')),
  amount numeric(14, 4) NOT NULL CHECK (amount >= 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  effective_from date,
  effective_to date CHECK (effective_to >= effective_from),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients,
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id),
  CONSTRAINT rates_no_overlap EXCLUDE USING gist (
    party_id WITH =, unit WITH =, daterange(effective_from, effective_to, '[]') WITH &&
  )
);

CREATE TABLE settlements (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  party_type text NOT NULL CHECK (party_type IN ('client', 'driver')),
  party_id uuid NOT NULL,
  client_id uuid GENERATED ALWAYS AS (CASE WHEN party_type = 'client' THEN party_id END) STORED,
  driver_id uuid GENERATED ALWAYS AS (CASE WHEN party_type = 'driver' THEN party_id END) STORED,
  period_from date NOT NULL,
  period_to date NOT NULL CHECK (period_to >= period_from),
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'closed')),
  -- A draft is computed on each read; closing stores these three.
  number text CHECK (number ~ '^\d{4}-\d{4,}$'),
  lines jsonb,
  total numeric(18, 2),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES clients,
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id),
  UNIQUE (company_id, number),
  CHECK (num_nonnulls(number, lines, total) = CASE state WHEN 'closed' THEN 3 ELSE 0 END),
  CONSTRAINT settlements_no_overlap EXCLUDE USING gist (
    party_id WITH =, daterange(period_from, period_to, '[]') WITH &&
  ) WHERE (state = 'closed')
);

-- A row instead of a sequence, because a rolled-back close must leave no gap.
CREATE TABLE settlement_counters (
  company_id uuid NOT NULL REFERENCES companies,
  year integer NOT NULL,
  last_number integer NOT NULL,
  PRIMARY KEY (company_id, year)
);
