ALTER TABLE companies
  ADD unit_system text NOT NULL DEFAULT 'imperial' CHECK (unit_system IN ('imperial', 'metric')),
  ADD first_weekday integer NOT NULL DEFAULT 1 CHECK (first_weekday BETWEEN 1 AND 7);

ALTER TABLE rates
  DROP CONSTRAINT rates_unit_check,
  ADD CONSTRAINT rates_unit_check
    CHECK (unit IN ('package', 'stop', 'lb', 'kg', 'ft3', 'm3', 'day', 'route', 'box', 'address'));

-- The expressions fill the existing rows in one rewrite. Commands write the columns from then on.
ALTER TABLE work_entries
  ADD weight_kg numeric(10, 3) NOT NULL GENERATED ALWAYS AS (weight_lb * 0.45359237) STORED,
  ADD volume_m3 numeric(10, 4) NOT NULL GENERATED ALWAYS AS (volume_ft3 * 0.028316846592) STORED;
ALTER TABLE work_entries ALTER weight_kg DROP EXPRESSION, ALTER volume_m3 DROP EXPRESSION;
