-- A search ranks the matches of a code and of a name first, so each gets a column.
CREATE FUNCTION pg_temp.fold_words(text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT ' ' || lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f().''’-]', '', 'g') COLLATE natural_order) || ' '
$$;

DROP INDEX shipment_search_text_index;
ALTER TABLE shipment_search ADD codes text NOT NULL DEFAULT '', ADD name text NOT NULL DEFAULT '';
ALTER TABLE shipment_search ALTER codes DROP DEFAULT, ALTER name DROP DEFAULT;

UPDATE shipment_search
SET name = pg_temp.fold_words(recipient_name),
    codes = pg_temp.fold_words(concat_ws(' ', replace(tracking_code, ' ', ''), (
      SELECT string_agg(replace(code, ' ', ''), ' ')
      FROM boxes, unnest(ARRAY[barcode, bound_code]) AS code
      WHERE company_id = shipments.company_id AND shipment_id = shipments.id AND code <> tracking_code
    )))
FROM shipments
WHERE shipments.company_id = shipment_search.company_id AND shipments.creation_order = shipment_search.creation_order;

-- With the company in the index, a search reads no row of another company.
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE INDEX shipment_search_text_index ON shipment_search
  USING gin (company_id, codes gin_trgm_ops, name gin_trgm_ops, text gin_trgm_ops);

CREATE INDEX shipments_without_zone ON shipments (company_id, creation_order) WHERE zone_id IS NULL;
CREATE INDEX shipments_doubtful_location ON shipments (company_id, creation_order)
  WHERE precision IN ('area', 'approximate', 'none');
