-- The party's rates as they were at the close. They price every later correction or reversal of its work.
ALTER TABLE settlements ADD settled_rates jsonb NOT NULL DEFAULT '[]';

-- An earlier settlement has its rates only in its lines.
UPDATE settlements SET settled_rates = (
  SELECT coalesce(jsonb_agg(jsonb_build_object(
    'id', line.id, 'unit', unit, 'amount', rate, 'effectiveFrom', "dateFrom", 'effectiveTo', "dateTo")), '[]')
  FROM jsonb_to_recordset(lines) AS line (id text, kind text, unit text, rate text, "dateFrom" date, "dateTo" date)
  WHERE kind IN ('period', 'prior')
)
WHERE state = 'closed';

-- Work without a weight or a volume left no line, so today's rates of those units follow. The first match applies.
UPDATE settlements SET settled_rates = settled_rates || (
  SELECT coalesce(jsonb_agg(jsonb_build_object(
    'id', rates.id, 'unit', unit, 'amount', round(amount, greatest(2, min_scale(amount)))::text,
    'effectiveFrom', effective_from, 'effectiveTo', effective_to)), '[]')
  FROM rates
  WHERE rates.party_id = settlements.party_id AND unit IN ('lb', 'ft3')
    -- A quantity that was settled without a line shows that the rate came later.
    AND (settled_rates @> jsonb_build_array(jsonb_build_object('unit', unit)) OR NOT EXISTS (
      SELECT FROM work_entries
      WHERE settlement_id = settlements.id AND CASE unit WHEN 'lb' THEN weight_lb ELSE volume_ft3 END > 0))
)
WHERE state = 'closed';
