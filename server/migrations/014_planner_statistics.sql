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
