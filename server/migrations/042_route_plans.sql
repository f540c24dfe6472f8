-- A proposal of routes, which is kept for a day. `content` is a StoredPlan.
CREATE TABLE route_plans (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  content json NOT NULL,
  PRIMARY KEY (company_id, id)
);
ALTER TABLE route_plans ALTER company_id SET (n_distinct = 1);
