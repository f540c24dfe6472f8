-- A close would pay for this reference and its index once per entry, so work_subtotals has them instead.
ALTER TABLE work_entries DROP CONSTRAINT work_entries_company_id_settlement_id_fkey;
DROP INDEX work_entries_settled;

CREATE INDEX work_entries_by_day ON work_entries (company_id, date, party_id);
CREATE INDEX work_entries_charges ON work_entries (company_id, party_id, date) WHERE charge_id IS NOT NULL;

-- Each date on which a party has unsettled entries.
CREATE TABLE open_work_days (
  company_id uuid NOT NULL,
  party_id uuid NOT NULL,
  date date NOT NULL,
  -- The domain's DayTotals. A change to the day's entries or to the party's prices sets it to NULL.
  totals jsonb,
  PRIMARY KEY (company_id, party_id, date)
);
ALTER TABLE open_work_days ALTER company_id SET (n_distinct = 1);

INSERT INTO open_work_days SELECT DISTINCT company_id, party_id, date FROM work_entries WHERE settlement_id IS NULL;

-- The domain's WorkSubtotal. One without a settlement is valid only while its day has totals.
CREATE TABLE work_subtotals (
  company_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  settlement_id uuid,
  party_id uuid NOT NULL,
  date date NOT NULL,
  client_id uuid NOT NULL,
  driver_id uuid,
  zone_id uuid,
  completed_stop_count integer NOT NULL,
  failed_stop_count integer NOT NULL,
  visit_count integer NOT NULL,
  first_attempt_count integer NOT NULL,
  on_time_count integer NOT NULL,
  amount numeric NOT NULL
);

-- Spreads the lines of the earlier settlements over their completed work. Rounding the running total keeps each sum exact.
WITH subtotal AS (
  SELECT row_number() OVER () AS position, work.company_id, settlement_id, party_id, work.date, client_id, driver_id, zone_id,
         reversed_number, outcome IN ('delivered', 'picked', 'counter') AS is_completed,
         outcome IN ('delivered', 'picked') AS is_visit, outcome = 'failed' AS is_failed,
         sum(stop_count) AS stop_count, sum(box_count) AS box_count, sum(weight_lb) AS weight_lb, sum(volume_ft3) AS volume_ft3,
         sum(stop_count * is_first_attempt::int) AS first_attempt_count, sum(stop_count * is_on_time::int) AS on_time_count
  FROM work_entries work
  LEFT JOIN routes ON (routes.company_id, routes.id) = (work.company_id, route_id)
  WHERE settlement_id IS NOT NULL
  GROUP BY work.company_id, settlement_id, party_id, work.date, client_id, driver_id, zone_id, reversed_number, outcome
),
line AS (
  SELECT settlements.id AS settlement_id, line.*
  FROM settlements, jsonb_to_recordset(lines) AS line (
    id text, kind text, unit text, rate numeric, amount numeric, "dateFrom" date, "dateTo" date, "reversedNumber" text)
  WHERE state = 'closed' AND kind <> 'adjustment'
),
part AS (
  SELECT position, CASE
           WHEN unit IN ('package', 'stop') THEN stop_count * rate
           WHEN unit = 'box' THEN box_count * rate
           WHEN unit = 'lb' THEN weight_lb * rate
           WHEN unit = 'ft3' THEN volume_ft3 * rate
           ELSE amount * stop_count / nullif(sum(stop_count) OVER (PARTITION BY settlement_id, line.id), 0)
         END AS amount
  FROM line JOIN subtotal USING (settlement_id)
  WHERE is_completed AND date BETWEEN "dateFrom" AND "dateTo" AND reversed_number IS NOT DISTINCT FROM "reversedNumber"
),
running AS (
  SELECT subtotal.*, row_number() OVER by_size AS rank,
         coalesce(CASE WHEN lead(position) OVER by_size IS NULL THEN total ELSE round(sum(amount) OVER by_size, 2) END, 0) AS total
  FROM subtotal
  LEFT JOIN (SELECT position, sum(amount) AS amount FROM part GROUP BY position) AS amounts USING (position)
  LEFT JOIN (SELECT settlement_id, sum(amount) AS total FROM line GROUP BY settlement_id) AS totals USING (settlement_id)
  WINDOW by_size AS (PARTITION BY settlement_id ORDER BY abs(amount) NULLS FIRST, position)
)
INSERT INTO work_subtotals (
  company_id, settlement_id, party_id, date, client_id, driver_id, zone_id,
  completed_stop_count, failed_stop_count, visit_count, first_attempt_count, on_time_count, amount)
SELECT company_id, settlement_id, party_id, date, client_id, driver_id, zone_id,
       stop_count * is_completed::int, stop_count * is_failed::int, stop_count * is_visit::int,
       first_attempt_count * is_visit::int, on_time_count * is_visit::int,
       total - lag(total, 1, 0) OVER (PARTITION BY settlement_id ORDER BY rank)
FROM running
ORDER BY company_id, date;

ALTER TABLE work_subtotals
  ADD PRIMARY KEY (id),
  ADD FOREIGN KEY (company_id, settlement_id) REFERENCES settlements,
  ALTER company_id SET (n_distinct = 1),
  SET (autovacuum_analyze_scale_factor = 0.01, autovacuum_vacuum_scale_factor = 0.02);
CREATE INDEX ON work_subtotals (company_id, date, party_id);
CREATE INDEX ON work_subtotals (settlement_id) WHERE settlement_id IS NOT NULL;
