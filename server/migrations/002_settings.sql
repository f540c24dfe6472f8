CREATE TABLE instructions (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  label text COLLATE natural_order NOT NULL,
  require_photo boolean NOT NULL,
  require_signature boolean NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, label)
);

CREATE TABLE failure_reasons (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  label text COLLATE natural_order NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, label)
);

CREATE TABLE clients (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text COLLATE natural_order NOT NULL,
  default_instruction_id uuid,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, name),
  FOREIGN KEY (company_id, default_instruction_id) REFERENCES instructions
);

CREATE TABLE zones (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  name text COLLATE natural_order NOT NULL,
  postal_codes text[] NOT NULL,
  polygon jsonb CHECK (jsonb_array_length(polygon) >= 3),
  default_driver_id uuid,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, name),
  FOREIGN KEY (company_id, default_driver_id) REFERENCES users (company_id, id)
);
