-- Returns the same key as getAddressKey of the domain. The ICU collation makes it independent of the database's locale.
CREATE FUNCTION get_address_key(address_text text, postal_code text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN btrim(regexp_replace(
  lower(regexp_replace(normalize(address_text || ' ' || postal_code, NFD), '[\u0300-\u036f]', '', 'g') COLLATE natural_order),
  '[\s\ufeff.,;:#]+', ' ', 'g'));

-- Finds the earlier visits to an address. It replaces the index on fold_search_text.
CREATE INDEX shipments_address_key ON shipments (get_address_key(address_text, postal_code), company_id) WHERE NOT is_open;
DROP FUNCTION fold_search_text CASCADE;
