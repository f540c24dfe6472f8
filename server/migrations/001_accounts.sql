-- Sorts names as people do, whatever the database's locale: Ángel before Zoe, and Zone 2 before Zone 10.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn');

-- Returns the API's {lat, lng} object, or NULL when a coordinate is NULL.
CREATE FUNCTION to_lat_lng(lat double precision, lng double precision) RETURNS json
LANGUAGE sql STABLE AS $$
  SELECT CASE WHEN lat IS NOT NULL AND lng IS NOT NULL THEN json_build_object('lat', lat, 'lng', lng) END
$$;

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  depot_lat double precision NOT NULL CHECK (depot_lat BETWEEN -90 AND 90),
  depot_lng double precision NOT NULL CHECK (depot_lng BETWEEN -180 AND 180),
  -- Set once an admin has saved the depot, which starts as coordinates typed on the command line.
  is_depot_confirmed boolean NOT NULL DEFAULT false,
  time_zone text NOT NULL,
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  currency text NOT NULL DEFAULT 'USD' CHECK (currency ~ '^[A-Z]{3}$'),
  locale text NOT NULL CHECK (locale IN ('es', 'en')),
  max_attempts integer NOT NULL DEFAULT 3 CHECK (max_attempts >= 1),
  distance_mode text NOT NULL DEFAULT 'warn' CHECK (distance_mode IN ('warn', 'block')),
  distance_limit_m integer NOT NULL DEFAULT 200 CHECK (distance_limit_m > 0),
  last_route_number integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies,
  name text COLLATE natural_order NOT NULL,
  email text NOT NULL,
  password_hash text NOT NULL,
  -- Counts the password's changes. An access token is valid only for the version that it names.
  password_version integer NOT NULL DEFAULT 0,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'dispatcher', 'driver')),
  phone text NOT NULL,
  active boolean NOT NULL,
  return_lat double precision CHECK (return_lat BETWEEN -90 AND 90),
  return_lng double precision CHECK (return_lng BETWEEN -180 AND 180),
  CHECK ((return_lat IS NULL) = (return_lng IS NULL)),
  UNIQUE (company_id, id)
);
CREATE UNIQUE INDEX users_email_key ON users (lower(email));

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- All tokens that descend from one sign-in.
  family_id uuid NOT NULL,
  parent_hash text,
  -- Set once a successor has been used.
  superseded boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (family_id);
CREATE INDEX ON refresh_tokens (user_id, expires_at);

-- The recent wrong passwords, for the rate limit. The email need not belong to a user.
CREATE TABLE sign_in_failures (
  email_hash text NOT NULL,
  client_address text NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_failures (email_hash);
CREATE INDEX ON sign_in_failures (client_address);
CREATE INDEX ON sign_in_failures (at);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  request_hash text NOT NULL,
  result json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
