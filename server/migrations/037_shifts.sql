ALTER TABLE companies
  ADD shift_start time(0) NOT NULL DEFAULT '08:00',
  ADD shift_end time(0) NOT NULL DEFAULT '17:00' CHECK (shift_end > shift_start),
  ADD minutes_per_stop double precision NOT NULL DEFAULT 3 CHECK (minutes_per_stop > 0),
  -- NULL until the company has enough proofs.
  ADD fitted_travel_model jsonb;

ALTER TABLE users
  ADD shift_start time(0),
  ADD shift_end time(0) CHECK (shift_end > shift_start),
  ADD max_stop_count integer CHECK (max_stop_count > 0),
  ADD max_weight_lb numeric(10, 3) CHECK (max_weight_lb > 0),
  ADD max_volume_ft3 numeric(10, 3) CHECK (max_volume_ft3 > 0);

-- Set when the route was planned with another start than the driver's usual one.
ALTER TABLE routes ADD planned_shift_start time(0);
