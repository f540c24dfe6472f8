ALTER TABLE clients ADD code_prefix text CHECK (code_prefix <> '');
CREATE UNIQUE INDEX ON clients (company_id, upper(code_prefix));

-- The code that the client sent, when tracking_code differs from it. Scans find it through scan_aliases.
ALTER TABLE shipments ADD original_code text CHECK (original_code <> '');

-- Undoing an import deletes shipments, with their aliases.
ALTER TABLE import_batches ADD undone_count integer NOT NULL DEFAULT 0;
CREATE INDEX ON scan_aliases (shipment_id);
