CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- Localities, streets and address points are reference data, shared by all companies of a country.
-- Their text columns hold normalized keys, and '' where the source has no value.

-- The part of one city that has one postal code.
CREATE TABLE localities (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  country text NOT NULL,
  postal_code text NOT NULL,
  city text NOT NULL,
  city_type text NOT NULL,
  region text NOT NULL,
  -- Running totals over the locality's address points, from which centroids are computed.
  point_count integer NOT NULL DEFAULT 0,
  lat_sum double precision NOT NULL DEFAULT 0,
  lng_sum double precision NOT NULL DEFAULT 0,
  centroid point GENERATED ALWAYS AS (point(lng_sum / nullif(point_count, 0), lat_sum / nullif(point_count, 0))) STORED,
  UNIQUE (country, postal_code, city, city_type, region)
);
CREATE INDEX localities_city ON localities (city);
CREATE INDEX localities_centroid ON localities USING gist (centroid);

CREATE TABLE streets (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  locality_id integer NOT NULL REFERENCES localities,
  full_name text NOT NULL,
  urbanization text NOT NULL,
  base_name text NOT NULL,
  street_type text NOT NULL,
  directional text NOT NULL,
  UNIQUE (locality_id, full_name, urbanization)
);
CREATE INDEX streets_base_name ON streets (base_name, locality_id);

-- The key includes the coordinates, because an address with two distant points must be seen as ambiguous.
CREATE TABLE address_points (
  street_id bigint NOT NULL REFERENCES streets,
  number_prefix text NOT NULL,
  number_value integer NOT NULL,
  number_suffix text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (street_id, number_prefix, number_value, number_suffix, lat, lng)
);

CREATE TABLE location_corrections (
  company_id uuid NOT NULL REFERENCES companies,
  address_key text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (company_id, address_key)
);
