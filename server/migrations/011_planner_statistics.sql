-- With one distinct value, the planner sizes an unknown company_id as the largest company instead of the
-- average one. See hideCompanyFromPlanner in server/src/db/query.ts. A new table needs the same setting.
DO $$
DECLARE
  company_table text;
BEGIN
  FOR company_table IN
    SELECT table_name
    FROM information_schema.tables
    JOIN information_schema.columns USING (table_schema, table_name)
    WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name = 'company_id'
  LOOP
    EXECUTE format('ALTER TABLE %I ALTER company_id SET (n_distinct = 1)', company_table);
  END LOOP;
END
$$;

-- No statement filters on these columns, and an import can wait for ANALYZE.
ALTER TABLE shipments
  ALTER tracking_code SET STATISTICS 0, ALTER recipient_name SET STATISTICS 0, ALTER phone SET STATISTICS 0,
  ALTER address_text SET STATISTICS 0, ALTER notes SET STATISTICS 0, ALTER lat SET STATISTICS 0,
  ALTER lng SET STATISTICS 0, ALTER weight_lb SET STATISTICS 0, ALTER volume_ft3 SET STATISTICS 0;
