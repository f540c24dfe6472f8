-- What the proof's author recorded, and what was due on its arrival. A correction changes only the ledger.
ALTER TABLE proofs ADD payment jsonb, ADD amount_due numeric(11, 2), ADD currency text;

-- The sum of the shipment's cash entries, or NULL for zero.
ALTER TABLE shipments ADD collected_amount numeric(20, 2);

ALTER TABLE settlements ADD collection_totals jsonb NOT NULL DEFAULT '[]';

-- The ledger of money collected on delivery. Amounts are signed, and a correction is a new entry.
CREATE TABLE cash_entries (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT generate_ordered_id(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('collection', 'refund', 'deposit', 'deposit_reversal', 'deduction')),
  amount numeric(20, 2) NOT NULL CHECK (amount <> 0),
  currency text NOT NULL,
  method text CHECK (method IN ('cash', 'check', 'card', 'transfer')),
  -- NULL at the counter, where the money goes straight to the office.
  driver_id uuid,
  route_id uuid,
  client_id uuid,
  shipment_id uuid,
  proof_id uuid,
  handover_item_id uuid,
  reversed_entry_id uuid,
  -- The client's settlement that lists a collection or a refund, or the driver's that holds a deduction.
  settlement_id uuid,
  date date NOT NULL,
  at timestamptz NOT NULL,
  author_id uuid NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, author_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, route_id) REFERENCES routes,
  FOREIGN KEY (company_id, shipment_id) REFERENCES shipments,
  FOREIGN KEY (company_id, proof_id) REFERENCES proofs,
  FOREIGN KEY (company_id, handover_item_id) REFERENCES handover_items,
  FOREIGN KEY (company_id, reversed_entry_id) REFERENCES cash_entries,
  FOREIGN KEY (company_id, settlement_id) REFERENCES settlements,
  CHECK ((amount > 0) = (type IN ('collection', 'deposit_reversal'))),
  CHECK ((reversed_entry_id IS NOT NULL) = (type IN ('refund', 'deposit_reversal'))),
  CHECK (
    num_nonnulls(method, client_id, shipment_id, coalesce(proof_id, handover_item_id))
      = CASE WHEN type IN ('collection', 'refund') THEN 4 ELSE 0 END
  )
);
CREATE UNIQUE INDEX cash_entries_reversed_once ON cash_entries (reversed_entry_id) WHERE reversed_entry_id IS NOT NULL;
CREATE INDEX ON cash_entries (company_id, creation_order);
CREATE INDEX ON cash_entries (driver_id, creation_order);
CREATE INDEX ON cash_entries (author_id);
CREATE INDEX ON cash_entries (route_id);
CREATE INDEX ON cash_entries (shipment_id);
CREATE INDEX ON cash_entries (proof_id);
CREATE INDEX ON cash_entries (handover_item_id) WHERE handover_item_id IS NOT NULL;
CREATE INDEX ON cash_entries (settlement_id) WHERE settlement_id IS NOT NULL;
CREATE INDEX cash_entries_unsettled ON cash_entries (company_id, client_id, date)
  WHERE settlement_id IS NULL AND client_id IS NOT NULL;
ALTER TABLE cash_entries ALTER company_id SET (n_distinct = 1);

-- The sum of a driver's entries without the electronic payments, so that a balance costs the same at any history.
CREATE TABLE cash_balances (
  company_id uuid NOT NULL,
  driver_id uuid NOT NULL,
  currency text NOT NULL,
  amount numeric(20, 2) NOT NULL,
  PRIMARY KEY (company_id, driver_id, currency),
  FOREIGN KEY (company_id, driver_id) REFERENCES users (company_id, id)
);
ALTER TABLE cash_balances ALTER company_id SET (n_distinct = 1);
