-- Finds the earlier visits to an address. Open shipments are left out, so that imports and scans do not write to it.
CREATE INDEX ON shipments (company_id, fold_search_text(address_text)) WHERE NOT is_open;
