-- Reference data shared by all companies of a country.
CREATE TABLE address_points (
  country text NOT NULL,
  postal_code text NOT NULL,
  street_key text NOT NULL,
  house_number text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (country, postal_code, street_key, house_number)
);

CREATE TABLE location_corrections (
  company_id uuid NOT NULL REFERENCES companies,
  address_key text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (company_id, address_key)
);
