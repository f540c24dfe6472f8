CREATE TABLE handovers (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  recipient_type text NOT NULL CHECK (recipient_type IN ('customer', 'client')),
  receiver_name text NOT NULL CHECK (receiver_name <> ''),
  signature_id uuid NOT NULL,
  author_id uuid NOT NULL,
  author_name text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, signature_id) REFERENCES media,
  FOREIGN KEY (company_id, author_id) REFERENCES users (company_id, id)
);
ALTER TABLE handovers ALTER company_id SET (n_distinct = 1);

-- One shipment of a handover. The receipt reads this snapshot, and only is_voided is ever updated.
CREATE TABLE handover_items (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  handover_id uuid NOT NULL,
  shipment_id uuid NOT NULL,
  type text NOT NULL,
  tracking_code text NOT NULL,
  recipient_name text NOT NULL,
  client_name text NOT NULL,
  boxes jsonb NOT NULL,
  previous_state text NOT NULL,
  previous_hold text,
  is_voided boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, handover_id) REFERENCES handovers,
  FOREIGN KEY (company_id, shipment_id) REFERENCES shipments,
  UNIQUE (company_id, handover_id, shipment_id)
);
CREATE INDEX ON handover_items (company_id, shipment_id);
ALTER TABLE handover_items ALTER company_id SET (n_distinct = 1);

-- Work at the counter has a handover item in place of a proof and a route.
ALTER TABLE work_entries
  ALTER proof_id DROP NOT NULL,
  ALTER route_id DROP NOT NULL,
  ADD handover_item_id uuid,
  ADD FOREIGN KEY (company_id, handover_item_id) REFERENCES handover_items,
  DROP CONSTRAINT work_entries_outcome_check,
  ADD CONSTRAINT work_entries_outcome_check CHECK (outcome IN ('delivered', 'picked', 'counter')),
  ADD CONSTRAINT work_entries_source_check CHECK (
    num_nonnulls(proof_id, handover_item_id) = 1 AND (proof_id IS NULL) = (route_id IS NULL)
  );
CREATE UNIQUE INDEX work_entries_handover_once ON work_entries (handover_item_id, party_id, nullif(stop_count, 0))
  WHERE handover_item_id IS NOT NULL;
